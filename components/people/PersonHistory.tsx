import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import GiftCard from '@/components/gifts/GiftCard';
import LongList from '@/components/LongList';
import { giftsOfPerson, historyRowsOf } from '@/rules/people/history';
import { space } from '@/theme/measures';
import type { Journal } from '@/types/journal';

import HistoryHeading from './HistoryHeading';

interface PersonHistoryProps {
  journal: Journal;
  personId: string;
  /** Scrolls with the gifts, above them. */
  header: ReactElement;
}

export default function PersonHistory({ journal, personId, header }: PersonHistoryProps) {
  const { currency } = journal.settings;
  return (
    <LongList
      data={historyRowsOf(giftsOfPerson(journal.timeline, personId), currency)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) =>
        item.kind === 'heading' ? (
          <HistoryHeading
            direction={item.direction}
            totals={item.totals}
            currency={currency}
            isEmpty={item.isEmpty}
          />
        ) : (
          <View style={styles.gift}>
            <GiftCard
              gift={item.gift}
              journal={journal}
              onPress={() => router.navigate(`/gift/${item.gift.id}`)}
            />
          </View>
        )
      }
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.edge, paddingVertical: space.between },
  gift: { paddingBottom: space.between },
});
