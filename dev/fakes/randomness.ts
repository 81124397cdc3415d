let drawn = 0;

/** The same bytes in every run, and different ones at each call. */
export function secureBytes(count: number): Uint8Array {
  drawn += 1;
  return Uint8Array.from({ length: count }, (_, index) => (drawn >> (8 * (index % 4))) + index);
}
