import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import IconButton from '@/components/IconButton';
import useDateWords from '@/hooks/useDateWords';
import { space } from '@/theme/measures';
import type { Day } from '@/utils/days';

interface DayHeadingProps {
  day: Day;
  isEmpty: boolean;
  onClose: () => void;
}

export default function DayHeading({ day, isEmpty, onClose }: DayHeadingProps) {
  const { t } = useTranslation();
  const dates = useDateWords();
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <AppText variant="heading" level={2} style={styles.title}>
          {dates.dayWithWeekday(day)}
        </AppText>
        <IconButton
          icon="times"
          size={16}
          tone="muted"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      {isEmpty && (
        <AppText tone="muted" style={styles.empty}>
          {t('calendar.emptyDay')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.tight, paddingLeft: space.edge },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  empty: { paddingRight: space.edge, paddingBottom: space.between },
});
