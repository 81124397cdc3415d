/** Stops waiting for work that cannot itself be stopped. */
export default function untilAborted<Result>(work: Promise<Result>, signal?: AbortSignal) {
  return new Promise<Result>((resolve, reject) => {
    work.then(resolve, reject);
    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => reject(signal.reason));
  });
}
