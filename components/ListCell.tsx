import { type Ref, useLayoutEffect, useRef } from 'react';
import { type HostInstance, View, type ViewProps } from 'react-native';

interface ListCellProps extends Pick<ViewProps, 'style' | 'onLayout' | 'children'> {
  ref?: Ref<HostInstance>;
}

/**
 * The cell of a FlashList that can get shorter. A browser reports a layout late, to the handler
 * of an earlier render, and that one throws if its row has left the list since.
 */
export default function ListCell({ ref, style, onLayout, children }: ListCellProps) {
  const latestOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    latestOnLayout.current = onLayout;
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => latestOnLayout.current?.(event)}>
      {children}
    </View>
  );
}
