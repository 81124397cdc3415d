import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE } from '@/components/AddButton';
import AppText from '@/components/AppText';
import LongList from '@/components/LongList';
import useDateWords from '@/hooks/useDateWords';
import type { GiftView } from '@/hooks/useGiftBrowsing';
import useGiftWords from '@/hooks/useGiftWords';
import useHasSettled from '@/hooks/useHasSettled';
import { GRID_COLUMNS, type GridRow, gridRowsOf } from '@/rules/giftGrid';
import { COLUMN_WIDTH, space } from '@/theme/measures';
import type { Gift } from '@/types/gift';
import type { Journal } from '@/types/journal';

import GiftTile from './GiftTile';

interface GiftGridProps {
  gifts: readonly Gift[];
  journal: Journal;
  /** The grid goes back to its top when this changes. */
  view: GiftView;
  header: ReactElement;
}

/** Heights at the usual text size: the bars, filters and headings, and then a tile's name. */
const LEAST_BESIDE_TILES = 270;
const LEAST_BELOW_TILE = 32;

const kindOf = (row: GridRow) => typeof row;

export default function GiftGrid({ gifts, journal, view, header }: GiftGridProps) {
  const dates = useDateWords();
  const words = useGiftWords();
  const window = useWindowDimensions();
  const hasSettled = useHasSettled(view);
  const width = Math.min(window.width, COLUMN_WIDTH);
  const size = (width - 2 * space.edge - (GRID_COLUMNS - 1) * space.gap) / GRID_COLUMNS;
  const screenful =
    GRID_COLUMNS *
    Math.ceil(Math.max(1, (window.height - LEAST_BESIDE_TILES) / (size + LEAST_BELOW_TILE)));
  // What is in sight is drawn first, so that a key or a filter answers as soon in any journal.
  const listed = hasSettled ? gifts : gifts.slice(0, screenful);
  const { people, photos } = journal;

  const list = useRef<FlashListRef<GridRow>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);

  return (
    <LongList
      ref={list}
      data={gridRowsOf(listed)}
      getItemType={kindOf}
      maintainVisibleContentPosition={{ disabled: true }}
      // A browser takes any scroll for a drag, and would drop the search field's focus.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <AppText variant="heading" level={2} style={styles.month}>
            {dates.yearMonth(item)}
          </AppText>
        ) : (
          <View style={styles.row}>
            {item.map((gift, column) => (
              // Keyed by place, so that a recycled row keeps its views.
              <GiftTile
                key={column}
                gift={gift}
                person={people.get(gift.personId)}
                words={words}
                cover={photos.get(gift.photoIds[0])}
                size={size}
              />
            ))}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
  month: { paddingHorizontal: space.edge, paddingTop: space.gap, paddingBottom: 6 },
  row: {
    flexDirection: 'row',
    gap: space.gap,
    paddingHorizontal: space.edge,
    paddingBottom: space.gap,
  },
});
