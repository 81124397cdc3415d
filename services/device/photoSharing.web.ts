import type { SharePhoto } from './photoSharing.types';

const FILE_NAME = 'ribbonbook-photo.jpg';

/** A browser that cannot share files downloads the photo. */
export const sharePhoto: SharePhoto = async (uri) => {
  const response = await fetch(uri);
  const files = [new File([await response.blob()], FILE_NAME, { type: 'image/jpeg' })];
  if (!navigator.canShare?.({ files })) {
    Object.assign(document.createElement('a'), { href: uri, download: FILE_NAME }).click();
    return;
  }
  await navigator.share({ files }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
};
