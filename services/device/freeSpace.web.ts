/** A browser's estimate says nothing of where downloads go, so only a failed write can tell. */
export default function freeSpace(): number {
  return Infinity;
}
