import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/contexts/AppearanceContext';
import { COLUMN_WIDTH, radius, space } from '@/theme/measures';

import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes the full height, for content that changes while it is open. */
  tall?: boolean;
  children: ReactNode;
}

export default function Sheet({ title, onClose, tall, children }: SheetProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      place="flex-end"
      panelStyle={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}
      onClose={onClose}
    >
      <View style={[styles.heading, { borderColor: palette.rule }]}>
        <AppText variant="heading" level={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="times" tone="muted" label={t('common.close')} onPress={onClose} />
      </View>
      {children}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
  },
  tall: { flexGrow: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    paddingLeft: space.edge,
    borderBottomWidth: 1,
  },
  title: { flex: 1 },
});
