import { type Direction, DIRECTIONS } from '@/types/gift';

export const PLOT_HEIGHT = 150;

/** The axes are a guide with little room. The legend has the exact figures, at any text size. */
export const AXIS_TEXT = {
  variant: 'caption',
  tone: 'muted',
  maxFontSizeMultiplier: 1.15,
} as const;

/** So that a small gift still shows beside a huge one. */
const THINNEST_SEGMENT = 2;

export interface Bar extends Record<Direction, number> {
  description: string;
}

/** A bar's segments, given below received, measured down from the top of the plot. */
export function segmentsOf(bar: Bar, axisTop: number) {
  const drawn = DIRECTIONS.filter((direction) => bar[direction] > 0);
  let top = PLOT_HEIGHT;
  return drawn.map((direction, index) => {
    const room = top - THINNEST_SEGMENT * (drawn.length - 1 - index);
    const toScale = (bar[direction] / axisTop) * PLOT_HEIGHT;
    const height = Math.min(room, Math.max(THINNEST_SEGMENT, toScale));
    top -= height;
    return { direction, top, height };
  });
}
