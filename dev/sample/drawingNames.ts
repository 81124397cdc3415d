/** The pictures in `drawings/`. */
export const DRAWINGS = [
  'book',
  'bouquet',
  'cake',
  'cups',
  'fruit',
  'scarf',
  'tea',
  'toy',
  'wine',
] as const;

export const DRAWING_SIDE = 1024;

export type Drawing = (typeof DRAWINGS)[number];
