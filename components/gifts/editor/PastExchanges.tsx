import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import DirectionAmount from '@/components/gifts/DirectionAmount';
import TotalsLine from '@/components/gifts/TotalsLine';
import LabelBadges from '@/components/labels/LabelBadges';
import { usePalette } from '@/contexts/AppearanceContext';
import useEntryField from '@/hooks/editor/useEntryField';
import useDateWords from '@/hooks/useDateWords';
import { labelsOfPerson } from '@/rules/labelChoices';
import { moneyText } from '@/rules/money';
import { giftsOfPerson } from '@/rules/people/history';
import { totalsOf } from '@/rules/totals';
import { radius, space } from '@/theme/measures';
import { DIRECTIONS } from '@/types/gift';
import type { Journal } from '@/types/journal';
import type { Person } from '@/types/person';

interface PastExchangesProps {
  journal: Journal;
  person: Person;
}

/** The last gift each way and the totals: what people look at to decide an amount. */
export default function PastExchanges({ journal, person }: PastExchangesProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const dates = useDateWords();
  const [giftId] = useEntryField('giftId');
  const [currency] = useEntryField('currency');
  const past = giftsOfPerson(journal.timeline, person.id).filter(
    (gift) => gift.status === 'done' && gift.id !== giftId,
  );
  const latest = DIRECTIONS.flatMap(
    (direction) => past.find((gift) => gift.direction === direction) ?? [],
  );
  return (
    <View
      role="group"
      aria-label={t('editor.past.label')}
      style={[styles.panel, { backgroundColor: palette.page }]}
    >
      <LabelBadges labels={labelsOfPerson(journal.labels, person)} />
      {latest.map(({ id, direction, title, date, amount, currency: itsCurrency }) => (
        <View key={id} style={styles.exchange}>
          <View style={styles.about}>
            <AppText variant="secondary" numberOfLines={2}>
              {t(`editor.past.${direction}`, { title })}
            </AppText>
            <AppText variant="caption" tone="muted">
              {dates.day(date)}
            </AppText>
          </View>
          {amount !== undefined && (
            <DirectionAmount direction={direction} money={moneyText(amount, itsCurrency)} />
          )}
        </View>
      ))}
      {past.length > 0 ? (
        <TotalsLine
          caption={t('editor.past.inAll')}
          totals={totalsOf(past, currency)}
          currency={currency}
        />
      ) : (
        <AppText variant="secondary" tone="muted">
          {t('editor.past.none')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, marginTop: space.tight, padding: space.between, borderRadius: radius.card },
  exchange: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 8 },
  about: { flexGrow: 1, flexBasis: 130 },
});
