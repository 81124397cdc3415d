import { type CSSProperties, type ReactNode, useEffect, useRef } from 'react';

interface StackedScreenProps {
  isOnTop: boolean;
  children: ReactNode;
}

/** Takes the keyboard's focus as it comes to the top: on a return, to where it was left. */
export default function StackedScreen({ isOnTop, children }: StackedScreenProps) {
  const screen = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  const wasClicked = useRef(false);
  useEffect(() => {
    wasClicked.current = false;
    const target = lastFocused.current?.isConnected ? lastFocused.current : screen.current;
    if (isOnTop) target?.focus({ preventScroll: true });
  }, [isOnTop]);

  return (
    <div
      ref={screen}
      tabIndex={-1}
      onFocus={({ target, currentTarget }) => {
        if (currentTarget.contains(target)) lastFocused.current = target;
      }}
      onClickCapture={(event) => {
        // Screens change at once here, so the second half of a double tap would land on the next one.
        wasClicked.current = wasClicked.current || event.detail < 2;
        if (wasClicked.current) return;
        event.preventDefault();
        event.stopPropagation();
      }}
      style={{ ...screenStyle, visibility: isOnTop ? 'inherit' : 'hidden' }}
    >
      {children}
    </div>
  );
}

const screenStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  outline: 0,
};
