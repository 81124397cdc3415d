import { getDocumentAsync } from 'expo-document-picker';

import type { BackupPicker } from './backupPicker.types';
import sourceOfBlob from './sourceOfBlob';

export default {
  pick: async () => {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const asset = assets?.[0];
    if (!asset?.file) return undefined;
    return {
      ...sourceOfBlob(asset.file),
      name: asset.name,
      release: async () => URL.revokeObjectURL(asset.uri),
    };
  },
} satisfies BackupPicker;
