import { useRef, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import Sortable from 'react-native-sortables';

import useMouseOver from '@/hooks/useMouseOver';
import type { PhotoActions } from '@/stores/photoActions';
import { COLUMN_WIDTH, space } from '@/theme/measures';
import type { StoredPicture } from '@/types/photo';

import PhotoOptionsSheet from './PhotoOptionsSheet';
import PhotoTile from './PhotoTile';

/** A finger holds still first, as moving at once scrolls the form. A mouse just drags. */
const BY_FINGER = { dragActivationDelay: 250, dragActivationFailOffset: 8 };
const BY_MOUSE = { dragActivationDelay: 0, dragActivationFailOffset: COLUMN_WIDTH };

const GRID_ID = 'sortable-photos';

/**
 * Sortables asks for this itself, but Gesture Handler forgets it at the next render, and a finger
 * that lands on a photo could then not scroll the form in a browser.
 */
const LET_FINGERS_SCROLL = `#${GRID_ID} * { touch-action: pan-y !important }`;

interface SortablePhotosProps {
  photos: readonly StoredPicture[];
  columns: number;
  intake: PhotoActions;
}

export default function SortablePhotos({ photos, columns, intake }: SortablePhotosProps) {
  const [chosen, setChosen] = useState<StoredPicture>();
  const [isMouseOver, mouseHandlers] = useMouseOver();
  // A browser ends a drag with a click on whatever was dragged.
  const isReordering = useRef(false);

  return (
    <View id={GRID_ID} {...mouseHandlers}>
      {Platform.OS === 'web' && <style>{LET_FINGERS_SCROLL}</style>}
      <Sortable.Grid
        {...(isMouseOver ? BY_MOUSE : BY_FINGER)}
        data={[...photos]}
        columns={columns}
        columnGap={space.gap}
        rowGap={space.gap}
        enableActiveItemSnap={false}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        onOrderChange={() => (isReordering.current = true)}
        onActiveItemDropped={() => (isReordering.current = false)}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (toIndex !== fromIndex) intake.move(key, toIndex);
        }}
        renderItem={({ item, index }) => (
          <PhotoTile
            photo={item}
            number={index + 1}
            total={photos.length}
            onPress={() => {
              if (isReordering.current) return;
              Keyboard.dismiss();
              setChosen(item);
            }}
            onRemove={() => {
              if (!isReordering.current) void intake.remove(item);
            }}
          />
        )}
      />
      {chosen && (
        <PhotoOptionsSheet
          photo={chosen}
          photos={photos}
          intake={intake}
          onClose={() => setChosen(undefined)}
        />
      )}
    </View>
  );
}
