import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import DirectionFigure from '@/components/charts/DirectionFigure';
import OtherCurrencyNote from '@/components/gifts/OtherCurrencyNote';
import { moneyText } from '@/rules/money';
import type { Totals } from '@/rules/totals';
import { space } from '@/theme/measures';
import type { Direction } from '@/types/gift';

interface HistoryHeadingProps {
  direction: Direction;
  totals: Totals;
  currency: string;
  isEmpty: boolean;
}

export default function HistoryHeading({
  direction,
  totals,
  currency,
  isEmpty,
}: HistoryHeadingProps) {
  const { t } = useTranslation();
  const { count, amount } = totals[direction];
  return (
    <View style={styles.heading}>
      <DirectionFigure
        isHeading
        direction={direction}
        lead={t('gifts.count', { count })}
        figure={moneyText(amount, currency)}
      />
      <OtherCurrencyNote count={totals.otherCurrencyCount} />
      {isEmpty && (
        <Card>
          <AppText variant="secondary" tone="muted" centered>
            {t(`people.nothing.${direction}`)}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.gap, gap: space.gap },
});
