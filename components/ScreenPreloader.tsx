import { useEffect } from 'react';

const PAUSE_MS = 300;

/** The parts that bring large libraries with them: forms, dragging, the camera and the calendar. */
const HEAVY_PARTS = [
  () => import('@/components/gifts/editor/GiftEditor'),
  () => import('@/components/calendar/MonthGrid'),
];

/** Loads code soon after the start, while the user reads, so that a first tap need not wait for it. */
export default function ScreenPreloader() {
  useEffect(() => {
    // A part that fails to load here is reported by the screen that needs it.
    const timers = HEAVY_PARTS.map((load, index) =>
      setTimeout(() => load().catch(() => {}), (index + 1) * PAUSE_MS),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, []);
  return null;
}
