import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import OptionPicker from '@/components/OptionPicker';
import SearchField from '@/components/SearchField';
import useDateWords from '@/hooks/useDateWords';
import type { GiftView } from '@/hooks/useGiftBrowsing';
import { GIFT_FILTERS } from '@/rules/giftGrid';
import { space } from '@/theme/measures';

const FILTER_WORDS = {
  all: 'gifts.all',
  given: 'gifts.direction.given',
  received: 'gifts.direction.received',
  planned: 'gifts.status.planned',
} as const;

interface GiftFiltersProps {
  view: GiftView;
  years: readonly number[];
  onChange: (change: Partial<GiftView>) => void;
}

export default function GiftFilters({ view, years, onChange }: GiftFiltersProps) {
  const { t } = useTranslation();
  const dates = useDateWords();
  return (
    <View style={styles.filters}>
      <View style={styles.row}>
        <View style={styles.search}>
          <SearchField
            label={t('gifts.search')}
            value={view.query}
            onChangeText={(query) => onChange({ query })}
          />
        </View>
        <OptionPicker
          label={t('gifts.year')}
          options={[
            { value: undefined, label: t('gifts.allYears') },
            ...years.map((year) => ({ value: year, label: dates.year(year) })),
          ]}
          value={view.year}
          onChange={(year) => onChange({ year })}
        />
      </View>
      <ChipRow role="radiogroup" label={t('gifts.show')}>
        {GIFT_FILTERS.map((filter) => (
          <Chip
            key={filter}
            role="radio"
            grow
            label={t(FILTER_WORDS[filter])}
            selected={filter === view.filter}
            onPress={() => onChange({ filter })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.tight, paddingHorizontal: space.edge, paddingTop: 10, paddingBottom: 2 },
  row: { flexDirection: 'row', gap: space.gap },
  search: { flex: 1 },
});
