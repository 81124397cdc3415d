import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import OtherCurrencyNote from '@/components/gifts/OtherCurrencyNote';
import OptionPicker from '@/components/OptionPicker';
import useChartYear from '@/hooks/useChartYear';
import useDateWords from '@/hooks/useDateWords';
import { moneyText } from '@/rules/money';
import type { Total } from '@/rules/totals';
import { space } from '@/theme/measures';
import { DIRECTIONS, type Gift } from '@/types/gift';

import DirectionFigure from './DirectionFigure';
import MonthlyChart from './MonthlyChart';

interface YearChartsProps {
  timeline: readonly Gift[];
  currency: string;
}

export default function YearCharts({ timeline, currency }: YearChartsProps) {
  const { t } = useTranslation();
  const dates = useDateWords();
  const { years, year, month, whole, months, chooseYear, chooseMonth } = useChartYear(
    timeline,
    currency,
  );
  const amountText = ({ amount }: Total) => moneyText(amount, currency);
  const countText = ({ count }: Total) => t('gifts.count', { count });

  return (
    <ScrollView contentContainerStyle={styles.cards}>
      <Card role="group" aria-label={t('charts.totals')} style={styles.totals}>
        <View style={styles.heading}>
          <AppText variant="heading" level={2}>
            {t('charts.totals')}
          </AppText>
          <OptionPicker
            label={t('gifts.year')}
            options={years.map((value) => ({ value, label: dates.year(value) }))}
            value={year}
            onChange={chooseYear}
          />
        </View>
        {DIRECTIONS.map((direction) => (
          <DirectionFigure
            key={direction}
            direction={direction}
            lead={countText(whole[direction])}
            figure={amountText(whole[direction])}
          />
        ))}
        <OtherCurrencyNote count={whole.otherCurrencyCount} />
      </Card>
      <MonthlyChart
        title={t('charts.amounts', { currency })}
        emptyText={t('charts.noAmounts', { currency, year })}
        months={months}
        month={month}
        onChooseMonth={chooseMonth}
        sizeOf={({ amount }) => Number(amount)}
        textOf={amountText}
      />
      <MonthlyChart
        title={t('charts.counts')}
        emptyText={t('charts.noGifts', { year })}
        months={months}
        month={month}
        onChooseMonth={chooseMonth}
        sizeOf={({ count }) => count}
        textOf={countText}
      />
      <AppText variant="secondary" tone="muted" centered>
        {t('charts.plansLeftOut')}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cards: { padding: space.edge, gap: space.between },
  totals: { gap: space.between },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.gap,
  },
});
