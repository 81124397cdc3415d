import { serveFolder } from './lib/serveFolder';
import { PREVIEW_PORT, WEB_FOLDER } from './lib/webBuild';

void serveFolder(WEB_FOLDER, PREVIEW_PORT).then(({ url }) =>
  console.log(`Serving ${WEB_FOLDER} at ${url}`),
);
