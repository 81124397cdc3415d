import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import Touchable from '@/components/Touchable';
import { usePalette } from '@/contexts/AppearanceContext';
import { space } from '@/theme/measures';

const ROW_HEIGHT = 52;

interface LabelRowProps {
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onRename: () => void;
  onMove: (places: number) => void;
  onDelete: () => void;
}

export default function LabelRow({
  name,
  isFirst,
  isLast,
  onRename,
  onMove,
  onDelete,
}: LabelRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.row, { backgroundColor: palette.surface, borderColor: palette.rule }]}>
      <Sortable.Handle style={styles.handle}>
        <Icon name="bars" />
      </Sortable.Handle>
      <Touchable
        role="button"
        aria-label={t('labels.rename', { name })}
        onPress={onRename}
        style={styles.rename}
      >
        <AppText style={styles.name}>{name}</AppText>
        <Icon name="pencil" size={13} />
      </Touchable>
      <IconButton
        icon="chevron-up"
        size={14}
        label={t('labels.moveUp', { name })}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="chevron-down"
        size={14}
        label={t('labels.moveDown', { name })}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
      <IconButton
        icon="trash-o"
        tone="danger"
        label={t('labels.delete', { name })}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.tight,
    borderBottomWidth: 1,
  },
  handle: { width: ROW_HEIGHT, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  rename: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.gap,
  },
  name: { flexShrink: 1, minWidth: 0 },
});
