import type { JournalLock } from './journalLock.types';

/** A phone runs one copy of the app, so the journal is always free. */
const journalLock: JournalLock = { hold: async () => {} };

export default journalLock;
