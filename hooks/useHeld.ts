import { useEffect, useRef, useState } from 'react';

/** State whose value is released when it is replaced, when the screen goes, or if it comes too late. */
export default function useHeld<Thing>(release: (thing: Thing) => unknown) {
  const [shown, setShown] = useState<Thing>();
  const slot = useRef<{ thing?: Thing }>(undefined);

  useEffect(() => {
    slot.current = {};
    return () => {
      if (slot.current?.thing) release(slot.current.thing);
      slot.current = undefined;
      setShown(undefined);
    };
  }, [release]);

  /** Returns whether the screen is still there. */
  function hold(thing: Thing | undefined): boolean {
    const dropped = slot.current ? slot.current.thing : thing;
    if (dropped) release(dropped);
    if (!slot.current) return false;
    slot.current = { thing };
    setShown(thing);
    return true;
  }

  return [shown, hold] as const;
}
