import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Chip from '@/components/Chip';
import Icon from '@/components/Icon';
import { usePalette } from '@/contexts/AppearanceContext';
import useDateWords from '@/hooks/useDateWords';
import { tintOf } from '@/theme/colors';
import { radius, space } from '@/theme/measures';
import type { Person } from '@/types/person';
import { monthOf, type YearMonth } from '@/utils/days';

interface MonthBirthdaysBannerProps {
  month: YearMonth;
  /** Those whose birthday is known only by its month. */
  people: readonly Person[];
}

export default function MonthBirthdaysBanner({ month, people }: MonthBirthdaysBannerProps) {
  const { t } = useTranslation();
  const dates = useDateWords();
  const palette = usePalette();
  if (people.length === 0) return null;
  const title = t('calendar.monthBirthdays', {
    count: people.length,
    month: dates.month(monthOf(month)),
  });
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.banner, { backgroundColor: tintOf(palette, 'birthday') }]}
    >
      <View style={styles.heading}>
        <Icon name="birthday-cake" size={14} tone="birthday" />
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
      </View>
      <FlatList
        key={month}
        horizontal
        data={people}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.names}
        renderItem={({ item }) => (
          <View>
            <Chip label={item.name} onPress={() => router.push(`/person/${item.id}`)} />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: space.edge,
    marginBottom: space.between,
    paddingTop: space.gap,
    paddingBottom: space.tight,
    borderRadius: radius.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.between,
  },
  title: { flex: 1 },
  names: { gap: space.gap, paddingHorizontal: space.between },
});
