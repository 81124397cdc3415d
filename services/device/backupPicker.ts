import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { BackupPicker } from './backupPicker.types';
import { sourceOfFile } from './fileStreams';

export default {
  pick: async () => {
    // No system knows our extension, and not every Android document can be read in pieces.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return undefined;
    const copy = new File(asset.uri);
    return { ...sourceOfFile(copy), name: asset.name, release: async () => copy.delete() };
  },
} satisfies BackupPicker;
