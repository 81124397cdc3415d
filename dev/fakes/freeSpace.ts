export const fakeDisk = { freeBytes: Infinity };

export default function freeSpace(): number {
  return fakeDisk.freeBytes;
}
