import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import useLanguage from '@/hooks/useLanguage';
import { typeScale } from '@/theme/measures';

import { AXIS_TEXT, PLOT_HEIGHT } from './barGeometry';

const UNITS = ['first', 'second', 'third', 'fourth'] as const;
const { lineHeight } = typeScale.caption;

export default function ValueAxis({ ticks }: { ticks: readonly number[] }) {
  const { t } = useTranslation();
  // English names large numbers by thousands, and the other three by ten thousands.
  const unitStep = useLanguage() === 'en' ? 1000 : 10_000;

  const shortened = (tick: number) => {
    const reached = UNITS.filter((_, index) => tick >= unitStep ** (index + 1));
    const figure = tick / unitStep ** reached.length;
    return t(`charts.inUnit.${reached.at(-1) ?? 'none'}`, { figure });
  };

  return (
    <View aria-hidden style={styles.axis}>
      {ticks.map((tick) => (
        <AppText key={tick} {...AXIS_TEXT}>
          {shortened(tick)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    height: PLOT_HEIGHT + lineHeight,
    marginTop: -lineHeight / 2,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});
