import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Icon from '@/components/Icon';
import { usePalette } from '@/contexts/AppearanceContext';
import { tintOf } from '@/theme/colors';
import { radius } from '@/theme/measures';

import RemovePhotoButton from './RemovePhotoButton';

interface PendingTileProps {
  number: number;
  /** It is being worked on, and no longer waiting its turn. */
  isStarted: boolean;
  onRemove: () => void;
}

export default function PendingTile({ number, isStarted, onRemove }: PendingTileProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.fill}>
      <View
        accessible
        role="progressbar"
        aria-label={t(isStarted ? 'photos.adding' : 'photos.waiting', { number })}
        style={[styles.tile, { backgroundColor: tintOf(palette, isStarted ? 'primary' : 'muted') }]}
      >
        {isStarted ? (
          <ActivityIndicator aria-hidden color={palette.primary} />
        ) : (
          <Icon name="clock-o" size={20} />
        )}
      </View>
      <RemovePhotoButton number={number} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});
