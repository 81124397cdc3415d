import { useState } from 'react';
import type { ViewProps } from 'react-native';

/** Whether a mouse, and not a finger, is over the view that is given the handlers. */
export default function useMouseOver() {
  const [isMouseOver, setIsMouseOver] = useState(false);
  const handlers: Pick<ViewProps, 'onPointerEnter' | 'onPointerLeave'> = {
    onPointerEnter: ({ nativeEvent }) => setIsMouseOver(nativeEvent.pointerType === 'mouse'),
    onPointerLeave: () => setIsMouseOver(false),
  };
  return [isMouseOver, handlers] as const;
}
