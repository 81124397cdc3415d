/** IndexedDB, SQLite and the two phones' file systems each have their own words for it. */
export default function isOutOfSpace(error: unknown): boolean {
  return /quota|\bfull\b|SQLITE_FULL|ENOSPC|no space|enough space|out of space/i.test(
    String(error),
  );
}
