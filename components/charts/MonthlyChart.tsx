import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import IconButton from '@/components/IconButton';
import { usePalette } from '@/contexts/AppearanceContext';
import useDateWords from '@/hooks/useDateWords';
import type { Total, Totals } from '@/rules/totals';
import { space } from '@/theme/measures';
import { DIRECTIONS } from '@/types/gift';

import BarPlot from './BarPlot';
import DirectionFigure from './DirectionFigure';

interface MonthlyChartProps {
  title: string;
  emptyText: string;
  months: readonly Totals[];
  month: number;
  onChooseMonth: (month: number) => void;
  /** Only sizes a bar. Every figure that is read comes from `textOf`, and is exact. */
  sizeOf: (total: Total) => number;
  textOf: (total: Total) => string;
}

/** Twelve bars, over a legend that spells out one month. */
export default function MonthlyChart({
  title,
  emptyText,
  months,
  month,
  onChooseMonth,
  sizeOf,
  textOf,
}: MonthlyChartProps) {
  const { t } = useTranslation();
  const dates = useDateWords();
  const palette = usePalette();
  const spelledOut = months[month - 1];
  const bars = months.map(({ given, received }, index) => ({
    given: sizeOf(given),
    received: sizeOf(received),
    description: t('charts.monthFigures', {
      month: dates.month(index + 1),
      given: textOf(given),
      received: textOf(received),
    }),
  }));

  const stepTo = (next: number) => {
    onChooseMonth(next);
    AccessibilityInfo.announceForAccessibility(bars[next - 1]?.description ?? '');
  };

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <AppText variant="heading" level={2}>
        {title}
      </AppText>
      <BarPlot bars={bars} emptyText={emptyText} month={month} onChooseMonth={onChooseMonth} />
      <View role="status" style={[styles.legend, { borderColor: palette.rule }]}>
        <View style={styles.stepper}>
          <AppText strong style={styles.month}>
            {dates.month(month)}
          </AppText>
          <IconButton
            icon="chevron-left"
            size={14}
            label={t('charts.previousMonth')}
            disabled={month === 1}
            onPress={() => stepTo(month - 1)}
          />
          <IconButton
            icon="chevron-right"
            size={14}
            label={t('charts.nextMonth')}
            disabled={month === months.length}
            onPress={() => stepTo(month + 1)}
          />
        </View>
        {spelledOut &&
          DIRECTIONS.map((direction) => (
            <DirectionFigure
              key={direction}
              direction={direction}
              figure={textOf(spelledOut[direction])}
            />
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.between },
  legend: { gap: space.gap, borderTopWidth: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.between,
    marginBottom: -space.gap,
  },
  month: { flex: 1 },
});
