import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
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
  // FlashList's own figure is off by as much as the month has grown since the last scroll.
  const scrolled = useRef(0);
  const isMotionReduced = useReducedMotion();
  const [isLaidOut, setLaidOut] = useState(false);
  // It can grow after the first layout, when the notice about reminders arrives.
  const [monthHeight, setMonthHeight] = useState(0);
  const measureMonth = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser gives a covered screen no height, and coming back to it must not scroll.
    if (layout.height > 0) setMonthHeight(layout.height);
  };

  useEffect(() => {
    if (!choice || !isLaidOut || monthHeight === 0 || !list.current) return;

    const offset = Math.max(
      0,
      monthHeight + FIRST_LINES_HEIGHT - list.current.getWindowSize().height,
    );
    if (scrolled.current < offset || scrolled.current > monthHeight) {
      list.current.scrollToOffset({ offset, animated: !isMotionReduced });
    }
  }, [choice, isLaidOut, monthHeight, isMotionReduced]);

  return (
    <LongList
      ref={list}
      data={lines}
      keyExtractor={keyOfLine}
      getItemType={(line) => line.type}
      renderItem={({ item }) => renderLine(item)}
      ListHeaderComponent={<View onLayout={measureMonth}>{month}</View>}
      // A day's items push Upcoming down, and leave the month where it is.
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      onLoad={() => setLaidOut(true)}
    />
  );
}
