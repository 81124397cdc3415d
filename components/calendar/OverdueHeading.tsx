import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { space, TOUCH_TARGET } from '@/theme/measures';

interface OverdueHeadingProps {
  count: number;
  isOpen: boolean;
  onPress: () => void;
}

/** Folds away, so that 150 late thank-yous need not hide next week's birthday. */
export default function OverdueHeading({ count, isOpen, onPress }: OverdueHeadingProps) {
  const { t } = useTranslation();
  const tally = t('calendar.overdueCount', { count });
  return (
    <Touchable
      role="button"
      aria-label={t('calendar.overdue') + t('common.listSeparator') + tally}
      aria-expanded={isOpen}
      onPress={onPress}
      style={styles.row}
    >
      <AppText variant="label" tone="danger">
        {t('calendar.overdue')}
      </AppText>
      <AppText variant="secondary" tone="muted" style={styles.tally}>
        {tally}
      </AppText>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={12} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.edge,
  },
  tally: { flex: 1 },
});
