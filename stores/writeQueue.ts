import pLimit from 'p-limit';

/** Runs writes one at a time, in the order asked, so that each sees the one before it. */
export const inWriteQueue = pLimit(1);
