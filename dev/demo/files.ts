import deviceFiles from '@/services/device/files';
import type { FileStore } from '@/services/device/files.types';

import { inDemo, outOfDemo } from './demoPrefix';

export default {
  list: async (folder) => (await deviceFiles.list(inDemo(folder))).flatMap(outOfDemo),
  size: (path) => deviceFiles.size(inDemo(path)),
  readBase64: (path) => deviceFiles.readBase64(inDemo(path)),
  writeBase64: (path, base64) => deviceFiles.writeBase64(inDemo(path), base64),
  remove: (path) => deviceFiles.remove(inDemo(path)),
  link: (path) => deviceFiles.link(inDemo(path)),
  adopt: (temporaryUri, path) => deviceFiles.adopt(temporaryUri, inDemo(path)),
  dropTemporary: (uri) => deviceFiles.dropTemporary(uri),
} satisfies FileStore;
