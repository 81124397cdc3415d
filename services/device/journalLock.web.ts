import type { JournalLock } from './journalLock.types';

const LOCK_NAME = 'ribbonbook-journal';

/** A reloading page lets go of its lock a moment after the new page has started. */
const PATIENCE_MS = 400;

let held: Promise<void> | undefined;

function holdUntilPageCloses(onWaiting: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const waiting = setTimeout(onWaiting, PATIENCE_MS);
    navigator.locks
      .request(LOCK_NAME, () => {
        clearTimeout(waiting);
        resolve();
        // Without this, a browser short of space may clear the journal.
        void navigator.storage.persist();
        return new Promise(() => {});
      })
      .catch(reject);
  });
}

export default {
  hold: (onWaiting) => (held ??= holdUntilPageCloses(onWaiting)),
} satisfies JournalLock;
