import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupOutbox } from './backupOutbox.types';
import { sinkIntoFile, sourceOfFile } from './fileStreams';

/** With any other type, Android adds that type's extension to the name. */
const BINARY_TYPE = 'application/octet-stream';

/** Android's code, then iOS's. */
const CANCELLED_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

const outboxFolder = () => new Directory(Paths.cache, 'backup');

function undefinedIfCancelled(error: { code?: unknown }): undefined {
  if (!CANCELLED_CODES.includes(error.code)) throw error;
}

const backupOutbox: BackupOutbox = {
  handsOverBy: 'share',
  empty: async () => {
    const folder = outboxFolder();
    if (folder.exists) folder.delete();
  },
  create: async (name) => {
    const file = new File(outboxFolder(), name);
    file.create({ intermediates: true });
    return {
      ...sinkIntoFile(file),
      contents: () => sourceOfFile(file),
      // Given a type, iOS adds that type's extension to the name.
      handOver: () => shareAsync(file.uri),
    };
  },
  pickFolder: async () => {
    const folder = await Directory.pickDirectoryAsync().catch(undefinedIfCancelled);
    return (
      folder && {
        names: folder.list().map(({ name }) => name),
        create: async (name) => sinkIntoFile(folder.createFile(name, BINARY_TYPE)),
      }
    );
  },
};

export default backupOutbox;
