import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import ListCell from './ListCell';

/** Each row drawn ahead delays a screen's opening, and is drawn again for every key of a search. */
const DRAWN_AHEAD = 100;

/** FlashList fills its first screen a few rows at a time, and lays out the screen after each. */
const FIRST_DRAWING = { initialDrawBatchSize: 8 };

type LongListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

export default function LongList<Item>(list: LongListProps<Item>) {
  return (
    <FlashList
      drawDistance={DRAWN_AHEAD}
      overrideProps={FIRST_DRAWING}
      CellRendererComponent={ListCell}
      {...list}
    />
  );
}
