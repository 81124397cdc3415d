/**
 * How a write goes wrong: it is refused, it stores half and fails, it stores everything and still
 * reports failure, or the app is killed there, so that no later write happens either.
 */
export const FAULT_KINDS = ['refused', 'partial', 'landed', 'killed'] as const;

type FaultKind = (typeof FAULT_KINDS)[number];

let planned: { at: number; kind: FaultKind } | undefined;
let writes = 0;

/** Counts the writes of all the fake stores, and makes a chosen one fail. */
export const faults = {
  failWrite(at: number, kind: FaultKind = 'refused') {
    planned = { at, kind };
    writes = 0;
  },
  clear() {
    planned = undefined;
    writes = 0;
  },
  writeCount: () => writes,
};

/** `writeHalf` is for writes that are not atomic. */
export async function faultyWrite(write: () => void, writeHalf?: () => void): Promise<void> {
  const index = writes++;
  const isHit = planned && (planned.kind === 'killed' ? index >= planned.at : index === planned.at);
  if (!isHit) return write();
  if (planned?.kind === 'landed') write();
  if (planned?.kind === 'partial') writeHalf?.();
  throw new Error('database or disk is full');
}
