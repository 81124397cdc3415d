/** Mulberry32: the same seed gives the same numbers on every engine. */
export default function seededRandom(seed: number) {
  let state = seed;
  function nextWord(): number {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return (mixed ^ (mixed >>> 14)) >>> 0;
  }
  const below = (limit: number) => nextWord() % limit;
  const hex = (length: number) => nextWord().toString(16).padStart(8, '0').slice(0, length);
  return {
    below,
    percent: (chance: number) => below(100) < chance,
    oneOf: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
    uuid: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(4)}${hex(8)}`,
  };
}

export type SeededRandom = ReturnType<typeof seededRandom>;
