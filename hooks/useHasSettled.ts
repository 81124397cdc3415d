import { useEffect, useState } from 'react';

/** Time enough to paint, and too little to start scrolling. */
const SETTLING_MS = 80;

/** False for a moment at first, and after each change of `value`. */
export default function useHasSettled(value: object): boolean {
  // Not useDeferredValue: React may drop such a render, and FlashList changes its state in one.
  const [settled, setSettled] = useState<object>();
  useEffect(() => {
    if (settled === value) return;
    const timer = setTimeout(() => setSettled(value), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [settled, value]);
  return settled === value;
}
