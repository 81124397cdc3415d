import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves a web build on loopback, with every route falling back to the app. Port 0 is any port. */
export async function serveFolder(folder: string, port = 0) {
  if (!existsSync(`${folder}/index.html`)) {
    throw new Error(`There is no web build in ${folder}. Run "npm run build" first.`);
  }
  // `dev` looks files up on each request, so a rebuild needs no restart.
  const server = createServer(sirv(folder, { single: true, dev: true, etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { server, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}
