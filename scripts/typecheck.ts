import { runOrExit } from './lib/run';

// This is how Expo writes the types of the routes without starting its server.
runOrExit('expo', ['customize', 'tsconfig.json']);
runOrExit('tsc', ['--noEmit']);
