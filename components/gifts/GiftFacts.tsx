import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '@/components/Card';
import useDateWords from '@/hooks/useDateWords';
import useLeadTimeWords from '@/hooks/useLeadTimeWords';
import { thankYouDueOf } from '@/rules/entry/followingTheDate';
import { occasionIcons } from '@/theme/icons';
import { space } from '@/theme/measures';
import type { Gift } from '@/types/gift';
import type { Journal } from '@/types/journal';

import DetailRow from './DetailRow';
import LinkedGiftRow from './LinkedGiftRow';

interface GiftFactsProps {
  gift: Gift;
  journal: Journal;
}

export default function GiftFacts({ gift, journal }: GiftFactsProps) {
  const { t } = useTranslation();
  const dates = useDateWords();
  const leadTime = useLeadTimeWords();
  const person = journal.people.get(gift.personId);
  const shop = journal.labels.get(gift.shopLabelId);
  const answered = journal.gifts.get(gift.returnForId);
  const answers = journal.timeline.filter((other) => other.returnForId === gift.id);
  return (
    <Card style={styles.card}>
      <DetailRow
        isFirst
        label={t('editor.person.label')}
        value={person?.name ?? t('gifts.noPerson')}
        tone="muted"
        onPress={person && (() => router.navigate(`/person/${person.id}`))}
      />
      <DetailRow label={t('editor.date')} value={dates.dayWithWeekday(gift.date)} />
      {gift.occasion && (
        <DetailRow
          label={t('editor.occasion')}
          icon={occasionIcons[gift.occasion]}
          value={t(`gifts.occasion.${gift.occasion}`)}
        />
      )}
      {shop && <DetailRow label={t('editor.shop.label')} value={shop.name} />}
      {gift.status === 'planned' && gift.reminderDaysBefore !== undefined && (
        <DetailRow
          label={t('editor.reminder.label')}
          value={t('gifts.reminderAt', {
            leadTime: leadTime(gift.reminderDaysBefore),
            time: dates.time(journal.settings.reminderTime),
          })}
        />
      )}
      {gift.direction === 'received' && (
        <DetailRow
          label={t('gifts.thankYou.label')}
          tone={gift.thankYouState === 'pending' ? 'warning' : 'text'}
          value={t(`gifts.thankYou.state.${gift.thankYouState}`, {
            date: dates.day(thankYouDueOf(gift)),
          })}
        />
      )}
      {answered && <LinkedGiftRow label={t('gifts.inReturnFor')} gift={answered} />}
      {answers.map((answer) => (
        <LinkedGiftRow key={answer.id} label={t('editor.returnGiftTitle')} gift={answer} />
      ))}
      {gift.notes !== '' && <DetailRow isLong label={t('editor.notes')} value={gift.notes} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.edge, marginVertical: space.between, paddingVertical: 0 },
});
