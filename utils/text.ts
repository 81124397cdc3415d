/** The form in which typed text is stored. */
export const tidyText = (text: string) => text.trim().normalize('NFC');

/** Counts characters, not UTF-16 units, and only where the two could give different answers. */
export const isLongerThan = (text: string, limit: number) =>
  text.length > limit && (text.length > 2 * limit || Array.from(text).length > limit);
