import { shareAsync } from 'expo-sharing';

import type { SharePhoto } from './photoSharing.types';

/** Both systems take the type from the file's extension. */
export const sharePhoto: SharePhoto = (uri) => shareAsync(uri);
