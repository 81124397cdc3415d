import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/measures';

import StageButton from './StageButton';

interface PageArrowsProps {
  page: number;
  total: number;
  onTurn: (page: number) => void;
}

/** For those who cannot swipe. They go round, so neither is ever disabled under the focus. */
export default function PageArrows({ page, total, onTurn }: PageArrowsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <StageButton
        icon="chevron-left"
        label={t('photos.previous')}
        onPress={() => onTurn((page + total - 1) % total)}
      />
      <StageButton
        icon="chevron-right"
        label={t('photos.next')}
        onPress={() => onTurn((page + 1) % total)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.gap,
    pointerEvents: 'box-none',
  },
});
