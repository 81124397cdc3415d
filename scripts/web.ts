import { spawn } from 'node:child_process';

import { OFFLINE_EXPO, scriptOf } from './lib/run';

const given = process.argv.slice(2);
const port = process.env.PORT ? ['--port', process.env.PORT] : [];
const options = ['--web', '--localhost', ...port, ...given.filter((arg) => arg !== '--demo')];

const server = spawn(process.execPath, [scriptOf('expo'), 'start', ...options], {
  stdio: 'inherit',
  env: {
    ...process.env,
    ...OFFLINE_EXPO,
    ...(given.includes('--demo') && { RIBBONBOOK_DEMO: '1' }),
  },
});

server.on('exit', (code) => process.exit(code ?? 0));
process.on('SIGINT', () => server.kill('SIGINT'));
process.on('SIGTERM', () => server.kill('SIGTERM'));
