import { isMonthOnly } from '@/rules/agenda/datedItems';
import type { DueReminder } from '@/rules/reminders/soonestReminders';
import type { ReminderNotice } from '@/services/device/reminderScheduler.types';
import { i18n } from '@/services/languageService';
import type { Journal } from '@/types/journal';
import { dateWordsIn } from '@/utils/dateWords';

/** What a notification says and opens. It may show on a locked screen, so it names no amount. */
export default function reminderContent(
  { item, count, fireDay }: DueReminder,
  people: Journal['people'],
): Pick<ReminderNotice, 'title' | 'body' | 'target'> {
  const { t } = i18n;
  if (item.kind === 'birthday') {
    return {
      title: t('reminders.notice.birthday', { name: item.source.name }),
      body: t(`reminders.notice.${isMonthOnly(item) ? 'birthdayThisMonth' : 'birthdayToday'}`),
      target: { personId: item.source.id },
    };
  }

  const { id: giftId, title, personId } = item.source;
  const gift = [title, people.get(personId)?.name].filter(Boolean).join(' · ');
  if (item.kind === 'thankYou') {
    return count === 1
      ? { title: t('reminders.notice.thankYou'), body: gift, target: { giftId } }
      : {
          title: t('reminders.notice.thankYous', { count }),
          body: t('reminders.notice.seeThankYous'),
          target: { day: item.day },
        };
  }

  return {
    title:
      item.day === fireDay
        ? t('reminders.notice.planToday')
        : t('reminders.notice.plan', { day: dateWordsIn(i18n.language).day(item.day) }),
    body: gift,
    target: { giftId },
  };
}
