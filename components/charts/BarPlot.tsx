import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import AppText from '@/components/AppText';
import { usePalette } from '@/contexts/AppearanceContext';
import { axisTicksUpTo } from '@/rules/charts';
import { space } from '@/theme/measures';

import { type Bar, PLOT_HEIGHT } from './barGeometry';
import StackedBar from './StackedBar';
import ValueAxis from './ValueAxis';

interface BarPlotProps {
  bars: readonly Bar[];
  emptyText: string;
  month: number;
  onChooseMonth: (month: number) => void;
}

export default function BarPlot({ bars, emptyText, month, onChooseMonth }: BarPlotProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const ticks = axisTicksUpTo(Math.max(...bars.map((bar) => bar.given + bar.received)));
  const axisTop = Math.max(...ticks);
  const isEmpty = axisTop === 0;
  const monthMarks = t('charts.monthMarks').split(' ');

  return (
    <View style={styles.chart}>
      <ValueAxis ticks={ticks} />
      <View style={styles.plot}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height={PLOT_HEIGHT + 1}>
            {ticks.map((tick) => {
              const y = Math.round(PLOT_HEIGHT * (isEmpty ? 1 : 1 - tick / axisTop)) + 0.5;
              const stroke = tick === 0 ? palette.outline : palette.rule;
              return <Line key={tick} x1={0} x2="100%" y1={y} y2={y} stroke={stroke} />;
            })}
          </Svg>
        </View>
        {isEmpty && (
          <View style={styles.empty}>
            <AppText variant="secondary" tone="muted" centered maxFontSizeMultiplier={1.5}>
              {emptyText}
            </AppText>
          </View>
        )}
        {bars.map((bar, index) => (
          <StackedBar
            key={index}
            bar={bar}
            axisTop={axisTop}
            mark={monthMarks[index]}
            isChosen={index + 1 === month}
            onPress={() => onChooseMonth(index + 1)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6, paddingTop: space.gap },
  plot: { flex: 1, flexDirection: 'row' },
  empty: { position: 'absolute', width: '100%', height: PLOT_HEIGHT, justifyContent: 'center' },
});
