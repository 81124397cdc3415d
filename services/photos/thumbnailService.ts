import pLimit from 'p-limit';

import { thumbnailPathOf } from '@/rules/photoPaths';
import files from '@/services/device/files';
import type { FileLink } from '@/services/device/files.types';
import type { StoredPicture } from '@/types/photo';

import { writeThumbnail } from './pictureService';

/** The view that asks for a picture. */
export interface Onlooker {
  /** False once it has gone, or shows another photo. */
  isWaiting(): boolean;
  isOnScreen(): boolean;
  /** It could not show the file that it was last given. */
  foundDamage: boolean;
}

interface Order {
  photo: StoredPicture;
  onlooker: Onlooker;
  settle(isMade: boolean): void;
}

let orders: Order[] = [];

const inTurn = pLimit(1);

function settleOrders(matches: (order: Order) => boolean, isMade: boolean): void {
  orders.filter(matches).forEach((order) => order.settle(isMade));
  orders = orders.filter((order) => !matches(order));
}

/** Which one is chosen only now, as the list may have scrolled since it was asked for. */
async function makeMostNeeded(): Promise<void> {
  settleOrders(({ onlooker }) => !onlooker.isWaiting(), false);
  const next = orders.find(({ onlooker }) => onlooker.isOnScreen()) ?? orders[0];
  if (!next) return;
  const isMade = await writeThumbnail(next.photo);
  settleOrders(({ photo }) => photo.filePath === next.photo.filePath, isMade);
}

const orderThumbnail = (photo: StoredPicture, onlooker: Onlooker) =>
  new Promise<boolean>((settle) => {
    orders.push({ photo, onlooker, settle });
    void inTurn(makeMostNeeded);
  });

/** Makes the thumbnail if need be. Where none can be written, the photo itself stands in. */
export async function linkThumbnail(
  photo: StoredPicture,
  onlooker: Onlooker,
): Promise<FileLink | undefined> {
  const path = thumbnailPathOf(photo.filePath);
  const existing = onlooker.foundDamage ? undefined : await files.link(path);
  if (existing) return existing;
  const isMade = await orderThumbnail(photo, onlooker);
  return onlooker.isWaiting() ? files.link(isMade ? path : photo.filePath) : undefined;
}
