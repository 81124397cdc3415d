import { useEffect } from 'react';

const FIRST_PAUSE_MS = 300;
const PAUSE_MS = 100;

interface ScreenPreloaderProps {
  /** The likeliest first. */
  screens: readonly (() => Promise<unknown>)[];
}

/** Loads code soon after the start, while the user reads, so that a first tap need not wait for it. */
export default function ScreenPreloader({ screens }: ScreenPreloaderProps) {
  useEffect(() => {
    // A screen that fails to load here is reported when it is opened.
    const timers = screens.map((load, index) =>
      setTimeout(() => load().catch(() => {}), FIRST_PAUSE_MS + index * PAUSE_MS),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [screens]);
  return null;
}
