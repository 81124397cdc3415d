/** Long enough for the screen that asked, or the save that changed the journal, to be drawn first. */
const START_DELAY_MS = 150;
const SLICE_MS = 6;

/** Takes steps a few milliseconds at a time, so that taps get through. Returns a function that stops it. */
export default function runInSlices(steps: Iterator<unknown>, onDone?: () => void): () => void {
  let timer = setTimeout(function runSlice() {
    const deadline = Date.now() + SLICE_MS;
    while (!steps.next().done) {
      if (Date.now() < deadline) continue;
      timer = setTimeout(runSlice, 0);
      return;
    }
    onDone?.();
  }, START_DELAY_MS);
  return () => clearTimeout(timer);
}
