import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import useDateWords from '@/hooks/useDateWords';
import { space } from '@/theme/measures';
import type { YearMonth } from '@/utils/days';
import shiftMonth from '@/utils/shiftMonth';

interface MonthBarProps {
  month: YearMonth;
  onShowMonth: (month: YearMonth) => void;
  onToday: () => void;
}

export default function MonthBar({ month, onShowMonth, onToday }: MonthBarProps) {
  const { t } = useTranslation();
  const dates = useDateWords();

  const turn = (months: number) => {
    const next = shiftMonth(month, months);
    onShowMonth(next);
    AccessibilityInfo.announceForAccessibility(dates.yearMonth(next));
  };

  return (
    <View style={styles.bar}>
      <AppText variant="heading" level={2} aria-live="polite" style={styles.month}>
        {dates.yearMonth(month)}
      </AppText>
      <View style={styles.buttons}>
        <IconButton
          icon="chevron-left"
          size={16}
          label={t('calendar.previousMonth')}
          onPress={() => turn(-1)}
        />
        <Button look="plain" label={t('calendar.today')} onPress={onToday} />
        <IconButton
          icon="chevron-right"
          size={16}
          label={t('calendar.nextMonth')}
          onPress={() => turn(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    // A long name wraps below the buttons, which stay where the thumb left them.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: space.tight,
    paddingLeft: space.edge,
  },
  month: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center' },
});
