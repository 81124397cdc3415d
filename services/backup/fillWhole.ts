import type { ByteSink, TaskWatch } from '@/types/backup';

/** Has `produce` write about `size` bytes into a file. If that fails or is cancelled, no file is left. */
export default async function fillWhole(
  sink: ByteSink,
  size: number,
  { signal, onProgress }: TaskWatch,
  produce: (write: ByteSink['write']) => Promise<void>,
): Promise<void> {
  let written = 0;
  try {
    await produce(async (bytes) => {
      await sink.write(bytes);
      written += bytes.length;
      onProgress?.(written / size);
      signal?.throwIfAborted();
    });
    await sink.close();
    signal?.throwIfAborted();
  } catch (error) {
    // If this fails too, the first error is still the one to report.
    await Promise.allSettled([sink.discard()]);
    throw error;
  }
}
