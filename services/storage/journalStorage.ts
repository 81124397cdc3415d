import { journalOf } from '@/rules/journal';
import { PHOTOS_FOLDER } from '@/rules/photoPaths';
import files from '@/services/device/files';
import { newId } from '@/services/device/ids';
import keyValue from '@/services/device/keyValue';
import type { Journal } from '@/types/journal';
import type { Settings } from '@/types/settings';

import {
  decodeJournal,
  decodeRoot,
  emptyRoot,
  encodeCommit,
  NewerStoreError,
  ROOT_KEY,
  shardKeyPrefix,
  shardKeysOf,
  type StoreRoot,
} from './storeFormat';

export type StoreProblem = 'unreadable' | 'newer' | 'missing';

export interface JournalStorage {
  readonly storeId: string;
  /** Stores the journal whole or not at all, writing only what differs from the last one stored. */
  save(journal: Journal): Promise<void>;
  /** Removes the shards that failed or interrupted commits left behind. */
  sweep(): Promise<void>;
}

/** A write that reports failure may still have landed, and then the journal has changed. */
async function commitRoot(rootText: string): Promise<void> {
  try {
    await keyValue.write(ROOT_KEY, rootText);
  } catch (error) {
    if ((await keyValue.read(ROOT_KEY)) !== rootText) throw error;
  }
}

function storageHolding(storedRoot: StoreRoot, storedJournal: Journal): JournalStorage {
  let stored = { root: storedRoot, journal: storedJournal };
  return {
    storeId: storedRoot.storeId,
    save: async (journal) => {
      const tag = newId().slice(-12);
      const { root, freshShards, staleKeys } = encodeCommit(
        stored.root,
        stored.journal,
        journal,
        tag,
      );
      await keyValue.writeMany(freshShards);
      await commitRoot(JSON.stringify(root));
      stored = { root, journal };
      keyValue.remove(staleKeys).catch(leaveToSweep);
    },
    sweep: async () => {
      const named = new Set(shardKeysOf(stored.root));
      const prefix = shardKeyPrefix(stored.root);
      const keys = await keyValue.keys();
      await keyValue.remove(keys.filter((key) => key.startsWith(prefix) && !named.has(key)));
    },
  };
}

/** What could not be removed now does no harm, and is swept at a later start. */
export function leaveToSweep(): void {}

/** Android deletes a database that it fails to open, so no root does not mean a fresh install. */
async function hasTracesOfJournal(): Promise<boolean> {
  const [keys, photos] = await Promise.all([keyValue.keys(), files.list(PHOTOS_FOLDER)]);
  return photos.length > 0 || keys.some((key) => key.startsWith(ROOT_KEY));
}

interface OpenedStorage {
  storage: JournalStorage;
  journal: Journal;
  /** With a problem, `storage` is a new and empty store, whose first save replaces the old one. */
  problem?: StoreProblem;
}

export async function openStorage(firstSettings: Settings): Promise<OpenedStorage> {
  const blank = journalOf({}, firstSettings);
  const fresh = {
    storage: storageHolding(emptyRoot(newId(), firstSettings), blank),
    journal: blank,
  };
  try {
    const rootText = await keyValue.read(ROOT_KEY);
    if (rootText === null) {
      if (await hasTracesOfJournal()) return { ...fresh, problem: 'missing' };
      await fresh.storage.save(blank);
      return fresh;
    }
    const root = decodeRoot(rootText);
    const journal = decodeJournal(root, await keyValue.readMany(shardKeysOf(root)));
    return { storage: storageHolding(root, journal), journal };
  } catch (error) {
    return { ...fresh, problem: error instanceof NewerStoreError ? 'newer' : 'unreadable' };
  }
}
