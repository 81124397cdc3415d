import { createStore } from 'zustand';

import { dayOfExifTime, isTooLarge } from '@/rules/photos';
import { localToday } from '@/services/clock';
import files from '@/services/device/files';
import type { IncomingPicture } from '@/services/device/photoLibrary.types';
import { storePicture } from '@/services/photos/pictureService';
import { discardPhotoFiles } from '@/services/storage/photoFiles';
import { MAX_PHOTOS } from '@/types/gift';
import type { StoredPicture } from '@/types/photo';
import type { Day } from '@/utils/days';
import isOutOfSpace from '@/utils/isOutOfSpace';

import { newPhotoPath } from './journalStore';

/** The editor's ordered photos. It holds only pictures whose files are on disk. */
export interface PhotoForm {
  getPhotos: () => StoredPicture[];
  setPhotos: (photos: StoredPicture[]) => void;
}

interface Refusal {
  reason: 'unreadable' | 'tooLarge' | 'noSpace';
  name?: string;
}

interface IntakeState {
  /** Pictures are on their way, and how many is not known yet. */
  isExpecting: boolean;
  /** The first is being worked on. Those that don't fit wait too, in case one is refused. */
  queue: readonly IncomingPicture[];
  refusals: readonly Refusal[];
  leftOut: number;
  libraryProblem: 'denied' | 'noSpace' | 'failed' | undefined;
  /** By photo id. */
  daysTaken: Readonly<Record<string, Day | undefined>>;
}

const NO_MESSAGES = { refusals: [], leftOut: 0, libraryProblem: undefined };
const NO_DAYS = {};

async function convert({ uri, name, bytes, readExifTime }: IncomingPicture) {
  if (isTooLarge(bytes ?? 0)) return { refusal: { reason: 'tooLarge', name } satisfies Refusal };
  try {
    const photo = await storePicture(uri, newPhotoPath());
    const exifTime = await readExifTime?.().catch(() => undefined);
    return { photo, day: dayOfExifTime(exifTime, localToday()) };
  } catch (error) {
    const reason = isOutOfSpace(error) ? 'noSpace' : 'unreadable';
    return { refusal: { reason, name } satisfies Refusal };
  }
}

/** Turns one editor's incoming pictures into photos, in order, while the user goes on typing. */
export function createPhotoIntake(form: PhotoForm) {
  const store = createStore<IntakeState>(() => ({
    isExpecting: false,
    queue: [],
    daysTaken: NO_DAYS,
    ...NO_MESSAGES,
  }));
  const { getState, setState } = store;
  let working: Promise<void> | undefined;
  let expected: Promise<void> | undefined;
  let refusedSoFar = 0;
  let isOpen = true;

  const freePlaces = () => MAX_PHOTOS - form.getPhotos().length;

  function withdraw(...pictures: IncomingPicture[]): void {
    pictures.forEach(({ uri }) => files.dropTemporary(uri));
    setState(({ queue }) => ({ queue: queue.filter((picture) => !pictures.includes(picture)) }));
  }

  async function takeIn(picture: IncomingPicture): Promise<void> {
    const { photo, day, refusal } = await convert(picture);
    if (!getState().queue.includes(picture))
      return discardPhotoFiles(photo ? [photo.filePath] : []);
    withdraw(picture);
    if (refusal) {
      refusedSoFar++;
      return setState(({ refusals }) => ({ refusals: [...refusals, refusal] }));
    }
    form.setPhotos([...form.getPhotos(), photo]);
    setState(({ daysTaken }) => ({ daysTaken: { ...daysTaken, [photo.id]: day } }));
  }

  function nextThatFits(): IncomingPicture | undefined {
    const { queue, leftOut } = getState();
    if (queue.length === 0 || freePlaces() > 0) return queue[0];
    setState({ leftOut: leftOut + queue.length });
    withdraw(...queue);
    return undefined;
  }

  function work(): void {
    const next = nextThatFits();
    working = next && takeIn(next).finally(work);
  }

  return {
    store,
    withdraw,
    room: () => Math.max(0, freePlaces() - getState().queue.length),
    add(pictures: readonly IncomingPicture[]): void {
      if (!isOpen) return withdraw(...pictures);
      setState(({ queue }) => ({ queue: [...queue, ...pictures] }));
      if (!working) work();
    },
    /** Stays busy until a delivery has added its pictures. It resolves false if it failed. */
    expect(delivery: Promise<boolean>): Promise<void> {
      setState({ isExpecting: true });
      expected = delivery.then((isDelivered) => {
        if (!isDelivered) refusedSoFar++;
        expected = undefined;
        setState({ isExpecting: false });
      });
      return expected;
    },
    /** Resolves false if a picture was refused meanwhile, or the editor has gone. */
    async whenIdle(): Promise<boolean> {
      const refusedBefore = refusedSoFar;
      while (expected ?? working) await (expected ?? working);
      return isOpen && refusedSoFar === refusedBefore;
    },
    clearMessages: () => setState(NO_MESSAGES),
    forgetDays: () => setState({ daysTaken: NO_DAYS }),
    /** Returns the function that closes it, after which whatever arrives is deleted. */
    open(): () => void {
      isOpen = true;
      return () => {
        isOpen = false;
        withdraw(...getState().queue);
      };
    },
  };
}
