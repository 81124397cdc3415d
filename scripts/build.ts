import { addServiceWorker } from './lib/addServiceWorker';
import { runOrExit } from './lib/run';
import { WEB_FOLDER } from './lib/webBuild';

runOrExit('expo', [
  'export',
  '--platform',
  'web',
  '--output-dir',
  WEB_FOLDER,
  ...process.argv.slice(2),
]);

void addServiceWorker(WEB_FOLDER);
