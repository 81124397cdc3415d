export const PHOTOS_FOLDER = 'photos';

/** Each store keeps its photos apart, so that a new store never sweeps up those of a lost one. */
export const photoFolderOf = (storeId: string) => `${PHOTOS_FOLDER}/${storeId}`;

export const photoPathIn = (storeId: string, fileId: string) =>
  `${photoFolderOf(storeId)}/${fileId}.jpg`;

export const thumbnailPathOf = (photoPath: string) => photoPath.replace(/\.jpg$/, '.thumb.jpg');
