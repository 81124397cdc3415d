import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import useDateWords from '@/hooks/useDateWords';
import { space } from '@/theme/measures';

/** Hidden from screen readers, as each day's name holds its weekday. */
export default function WeekdayRow({ firstDay }: { firstDay: number }) {
  const dates = useDateWords();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: 7 }, (_, column) => (
        <AppText
          key={column}
          variant="caption"
          tone="muted"
          centered
          maxFontSizeMultiplier={1.6}
          style={styles.weekday}
        >
          {dates.weekday((firstDay + column) % 7)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: space.tight },
  weekday: { flex: 1 },
});
