import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/measures';
import type { Journal } from '@/types/journal';

const COUNTED = [
  ['people', 'common.tabs.people'],
  ['gifts', 'common.tabs.gifts'],
  ['photos', 'backup.summary.photos'],
] as const;

interface RecordCountsProps {
  heading: string;
  tone: Tone;
  /** Undefined for one that could not be opened. */
  journal?: Journal;
}

export default function RecordCounts({ heading, tone, journal }: RecordCountsProps) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={heading} style={styles.card}>
      <AppText variant="label" tone={tone} level={3}>
        {heading}
      </AppText>
      {journal ? (
        COUNTED.map(([table, label]) => (
          <View key={table} accessible style={styles.row}>
            <AppText>{t(label)}</AppText>
            <AppText variant="amount">
              {t('backup.summary.figure', { figure: journal[table].size })}
            </AppText>
          </View>
        ))
      ) : (
        <AppText variant="secondary">{t('backup.summary.unopened')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 132, gap: space.gap },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.gap,
  },
});
