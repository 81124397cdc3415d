import type { Language } from '@/locales/languages';
import type { Gift } from '@/types/gift';
import type { LabelKind } from '@/types/label';
import { type Day, dayOf, monthOf, shiftDay, yearNumberOf } from '@/utils/days';

import journalBuilder, { birthdayOn, type GeneratedJournal } from './journalBuilder';
import seededRandom from './seededRandom';
import * as story from './story';
import { SAMPLE_WORDING } from './wording';
import type { CastMember } from './wording/types';

const SEED = 7;
const YEARS = [0, 1, 2];

/** Days past the 28th are moved to it, so that the day is in every year. */
const yearsBefore = (day: Day, years: number) =>
  dayOf(yearNumberOf(day) - years, monthOf(day), Math.min(28, Number(day.slice(8))));

/** About 60 gifts from three years of one person's life, up to and a little past `today`. */
export function sampleJournal(language: Language, today: Day): GeneratedJournal {
  const words = SAMPLE_WORDING[language];
  const random = seededRandom(SEED);
  const builder = journalBuilder(random, today, words.currency);
  const inDays = (days: number) => shiftDay(today, days);

  const labelsOf = (kind: LabelKind, names: Record<string, string>) =>
    Object.entries(names).map(([key, name]) => [key, builder.addLabel(kind, name)] as const);
  const labelIds = new Map([
    ...labelsOf('relationship', words.relationships),
    ...labelsOf('organization', words.organizations),
    ...labelsOf('shop', words.shops),
  ]);

  const personIds = new Map(
    (Object.keys(story.ROLES) as CastMember[]).map((who, index) => {
      const [name, reading] = words.cast[who];
      const [precision = 'none', days = 0, age = 0] = story.ROLES[who].birthday ?? [];
      const { id } = builder.addPerson(yearsBefore(today, YEARS.length), {
        name,
        reading,
        ...birthdayOn(yearsBefore(inDays(days), age), precision),
        birthdayReminder: precision === 'full',
        labelIds: story.ROLES[who].labels.flatMap((key) => labelIds.get(key) ?? []),
        notes: words.notes.person[index] ?? '',
      });
      return [who, id];
    }),
  );

  function describe({ occasion, pictures }: story.Present) {
    if (pictures) {
      return { title: random.oneOf(words.things[pictures[0]]), amount: random.oneOf(words.prices) };
    }
    const [title, ...amounts] = words.cash[occasion];
    return { title, amount: random.oneOf(amounts) };
  }

  function thanksFor(date: Day): Partial<Gift> {
    const thankYouDue = shiftDay(date, 7);
    return { thankYouState: thankYouDue < today ? 'sent' : 'pending', thankYouDue };
  }

  function add(date: Day, ...[direction, who, present, more]: story.Exchange): Gift {
    const { occasion, pictures } = present;
    const shopLabelId = pictures && labelIds.get(story.SHOP_FOR[pictures[0]] ?? 'department');
    const fields = {
      ...describe(present),
      date,
      direction,
      occasion,
      personId: personIds.get(who),
      notes:
        pictures && date <= today && !more && random.percent(60)
          ? random.oneOf(words.notes[direction])
          : '',
      reminderDaysBefore: date > today ? 3 : undefined,
      ...(direction === 'given' ? { shopLabelId } : thanksFor(date)),
    };
    return builder.addGift({ ...fields, ...more }, pictures);
  }

  for (const [who, drawings] of story.BIRTHDAY_PRESENTS) {
    const birthday = inDays(story.ROLES[who].birthday?.[1] ?? 0);
    drawings.forEach((drawing, years) =>
      add(yearsBefore(birthday, years), 'given', who, story.thing('birthday', drawing)),
    );
  }
  for (const [who, drawings] of story.OWN_PRESENTS) {
    const birthday = inDays(story.OWN_BIRTHDAY);
    drawings.forEach((drawing, years) =>
      add(yearsBefore(birthday, years), 'received', who, story.thing('birthday', drawing)),
    );
  }
  for (const years of YEARS) {
    const newYear = dayOf(yearNumberOf(today) - years, 1, 1);
    add(newYear, 'given', 'nephew', story.money('newYear'));
    add(shiftDay(newYear, -12), 'received', 'uncle', story.thing('holiday', 'fruit'));
    add(
      shiftDay(newYear, -8),
      'given',
      'grandmother',
      story.thing('holiday', years === 1 ? 'bouquet' : 'scarf'),
    );
  }
  for (const [who, returnGift] of story.WEDDING_GUESTS) {
    const { id, date } = add(inDays(story.WEDDING_DAY), 'received', who, story.money('wedding'));
    if (returnGift)
      add(shiftDay(date, 24), 'given', who, story.thing('thanks', returnGift), { returnForId: id });
  }
  for (const [days, ...exchange] of story.ONE_OFFS) add(inDays(days), ...exchange);

  return builder.finish();
}
