import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { moneyText } from '@/rules/money';
import type { Totals } from '@/rules/totals';
import { space } from '@/theme/measures';
import { DIRECTIONS } from '@/types/gift';

import DirectionAmount from './DirectionAmount';
import OtherCurrencyNote from './OtherCurrencyNote';

interface TotalsLineProps {
  caption: string;
  totals: Totals;
  currency: string;
}

export default function TotalsLine({ caption, totals, currency }: TotalsLineProps) {
  return (
    <View>
      <View style={styles.line}>
        <AppText variant="secondary" tone="muted" aria-live="polite" style={styles.caption}>
          {caption}
        </AppText>
        <View style={styles.line}>
          {DIRECTIONS.map((direction) => (
            <DirectionAmount
              key={direction}
              direction={direction}
              money={moneyText(totals[direction].amount, currency)}
            />
          ))}
        </View>
      </View>
      <OtherCurrencyNote count={totals.otherCurrencyCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.between },
  caption: { flexGrow: 1 },
});
