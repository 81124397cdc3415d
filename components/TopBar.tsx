import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/contexts/AppearanceContext';
import { space } from '@/theme/measures';

import AppText from './AppText';
import IconButton from './IconButton';

export interface TopBarProps {
  title: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export default function TopBar({ title, onBack, actions }: TopBarProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: top, backgroundColor: palette.surface, borderColor: palette.rule },
      ]}
    >
      <View style={[styles.row, !onBack && styles.withoutBack]}>
        {onBack && (
          <IconButton icon="chevron-left" size={18} label={t('common.back')} onPress={onBack} />
        )}
        <AppText variant="title" level={1} numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingRight: space.tight },
  withoutBack: { paddingLeft: space.edge },
  title: { flex: 1 },
});
