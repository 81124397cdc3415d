export interface JournalLock {
  /** Resolves once no other copy of the app can write. Calls `onWaiting` if it has to wait. */
  hold(onWaiting: () => void): Promise<void>;
}
