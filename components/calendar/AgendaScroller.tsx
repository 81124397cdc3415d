import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import LongList from '@/components/LongList';
import { type AgendaLine, keyOfLine } from '@/rules/agenda/agendaLines';

/** About a heading and one card. */
const FIRST_LINES_HEIGHT = 150;

interface AgendaScrollerProps {
  month: ReactElement;
  lines: readonly AgendaLine[];
  renderLine: (line: AgendaLine) => ReactElement;
  /** Each new choice of a day brings the first lines into sight. */
  choice?: object;
}

/** The month and all that is under it, as one list that draws only what is in sight. */
export default function AgendaScroller({ month, lines, renderLine, choice }: AgendaScrollerProps) {
  const list = useRef<FlashListRef<AgendaLine>>(null);
  const isMotionReduced = useReducedMotion();
  const [isLaidOut, setLaidOut] = useState(false);

  useEffect(() => {
    if (!choice || !isLaidOut || !list.current) return;
    const linesTop = list.current.getFirstItemOffset();
    const scrolled = list.current.getAbsoluteLastScrollOffset();
    const offset = Math.max(0, linesTop + FIRST_LINES_HEIGHT - list.current.getWindowSize().height);
    if (scrolled < offset || scrolled > linesTop) {
      list.current.scrollToOffset({ offset, animated: !isMotionReduced });
    }
  }, [choice, isLaidOut, isMotionReduced]);

  return (
    <LongList
      ref={list}
      data={lines}
      keyExtractor={keyOfLine}
      getItemType={(line) => line.type}
      renderItem={({ item }) => renderLine(item)}
      ListHeaderComponent={month}
      // A day's items push Upcoming down, and leave the month where it is.
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={() => setLaidOut(true)}
    />
  );
}
