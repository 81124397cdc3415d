import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE } from '@/components/AddButton';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import LongList from '@/components/LongList';
import RemindersOffBanner from '@/components/reminders/RemindersOffBanner';
import SearchField from '@/components/SearchField';
import usePeopleList from '@/hooks/usePeopleList';
import { doneGiftCountOf } from '@/rules/people/history';
import { space } from '@/theme/measures';
import type { Journal } from '@/types/journal';
import type { Person } from '@/types/person';

import LabelFilter from './LabelFilter';
import PersonCard from './PersonCard';

export default function PeopleList({ journal }: { journal: Journal }) {
  const { t } = useTranslation();
  const { people, query, setQuery, labelId, setLabelId } = usePeopleList(journal);
  const list = useRef<FlashListRef<Person>>(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, labelId]);

  const showEveryone = () => {
    setQuery('');
    setLabelId(undefined);
  };

  return (
    <>
      <View style={styles.filters}>
        <SearchField label={t('people.search')} value={query} onChangeText={setQuery} />
        <LabelFilter labels={journal.labels} labelId={labelId} onChange={setLabelId} />
      </View>
      {people.length === 0 ? (
        <EmptyState icon="search" title={t('people.noMatch.title')} hint={t('people.noMatch.hint')}>
          <Button look="outlined" label={t('people.noMatch.reset')} onPress={showEveryone} />
        </EmptyState>
      ) : (
        <LongList
          ref={list}
          data={people}
          keyExtractor={(person) => person.id}
          renderItem={({ item }) => (
            <PersonCard
              person={item}
              labels={journal.labels}
              giftCount={doneGiftCountOf(journal.timeline, item.id)}
            />
          )}
          ListHeaderComponent={
            <View style={styles.summary}>
              {people.some((person) => person.birthdayReminder) && <RemindersOffBanner />}
              <AppText variant="secondary" tone="muted" aria-live="polite">
                {t('people.count', { count: people.length })}
              </AppText>
            </View>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          // A browser takes any scroll for a drag, also the one that a new search causes.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          contentContainerStyle={styles.cards}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.edge, paddingTop: space.between, gap: space.gap },
  summary: { paddingVertical: space.gap, gap: space.gap },
  cards: { paddingHorizontal: space.edge, paddingBottom: ADD_BUTTON_CLEARANCE },
});
