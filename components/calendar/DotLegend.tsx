import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { ITEM_KINDS } from '@/rules/agenda/datedItems';
import { space } from '@/theme/measures';

import KindDot from './KindDot';

/** Hidden from screen readers, as each day's name says what is on it. */
export default function DotLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {ITEM_KINDS.map((kind) => (
        <View key={kind} style={styles.entry}>
          <KindDot kind={kind} />
          <AppText variant="caption" tone="muted">
            {t(`calendar.kind.${kind}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.between,
    rowGap: space.tight,
    padding: space.gap,
    paddingBottom: space.between,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
});
