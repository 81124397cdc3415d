import { withPhotoMoved } from '@/rules/photos';
import photoLibrary from '@/services/device/photoLibrary';
import type { IncomingPicture } from '@/services/device/photoLibrary.types';
import { discardPhotoFiles } from '@/services/storage/photoFiles';
import type { StoredPicture } from '@/types/photo';
import isOutOfSpace from '@/utils/isOutOfSpace';

import { currentJournal } from './journalStore';
import { createPhotoIntake, type PhotoForm } from './photoIntake';
import { inWriteQueue } from './writeQueue';

export interface PhotoEditor extends PhotoForm {
  /** Saves the draft, as the system may end the app while its picker is open. */
  beforeLeavingApp: () => Promise<void>;
}

function libraryProblemIn(error: unknown) {
  if (isOutOfSpace(error)) return 'noSpace';
  return /permission/i.test(String(error)) ? 'denied' : 'failed';
}

/** All that one editor can do with its photos. */
export function createPhotoActions(editor: PhotoEditor) {
  const intake = createPhotoIntake(editor);

  async function deliver(choice: Promise<IncomingPicture[]>): Promise<boolean> {
    try {
      const pictures = await choice;
      if (pictures.length > 0) intake.clearMessages();
      intake.add(pictures);
      return true;
    } catch (error) {
      intake.store.setState({ libraryProblem: libraryProblemIn(error) });
      return false;
    }
  }

  async function takeChoice(openLibrary: () => Promise<IncomingPicture[]>): Promise<void> {
    // A second tap must not open a second picker: on iOS the first would then never answer.
    if (intake.store.getState().isExpecting) return;
    const delivery = deliver(openLibrary());
    await (photoLibrary.handsOverLate ? intake.expect(delivery) : delivery);
  }

  // A draft that cannot be written is no reason to keep the library shut.
  const trySavingDraft = () => editor.beforeLeavingApp().catch(() => {});

  return {
    ...intake,
    choose: () => takeChoice(() => photoLibrary.choose(intake.room(), trySavingDraft)),
    recoverChoice: () => takeChoice(() => photoLibrary.recoverChoice()),
    move: (photoId: string, toIndex: number) =>
      editor.setPhotos(withPhotoMoved(editor.getPhotos(), photoId, toIndex)),
    /** A saved photo's files stay until the commit that drops it. */
    remove({ id, filePath }: StoredPicture): Promise<void> {
      editor.setPhotos(editor.getPhotos().filter((photo) => photo.id !== id));
      // In the queue, because a save that is under way may be about to name it.
      return inWriteQueue(async () => {
        if (!currentJournal().photos.get(id)) await discardPhotoFiles([filePath]);
      });
    },
    reset(): void {
      intake.clearMessages();
      intake.forgetDays();
    },
  };
}

export type PhotoActions = ReturnType<typeof createPhotoActions>;
