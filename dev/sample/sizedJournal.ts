import { DIRECTIONS, type Gift, OCCASIONS } from '@/types/gift';
import type { LabelKind } from '@/types/label';
import { birthdaySchema } from '@/types/person';
import { type Day, shiftDay } from '@/utils/days';

import { DRAWINGS } from './drawingNames';
import journalBuilder, {
  birthdayOn,
  type GeneratedJournal,
  type GiftFields,
} from './journalBuilder';
import seededRandom from './seededRandom';
import { SAMPLE_WORDING } from './wording';
import type { SampleWording } from './wording/types';

export interface JournalSize {
  gifts: number;
  people: number;
  photos: number;
}

export const JOURNAL_SIZES = {
  small: { gifts: 100, people: 20, photos: 50 },
  usual: { gifts: 1000, people: 200, photos: 200 },
  tenTimes: { gifts: 10_000, people: 2000, photos: 2000 },
} satisfies Record<string, JournalSize>;

export type SizeName = keyof typeof JOURNAL_SIZES;

/** Every size spans the same five years, so a larger journal has fuller months. */
const DAYS_COVERED = 5 * 365;
const WORDINGS = Object.values(SAMPLE_WORDING);
const HOME = SAMPLE_WORDING.ja;

/** A journal of exactly this size, with names and notes in all four scripts, mostly in yen. */
export function sizedJournal(
  size: JournalSize,
  { seed, today }: { seed: number; today: Day },
): GeneratedJournal {
  const random = seededRandom(seed);
  const { below, oneOf, percent } = random;
  const builder = journalBuilder(random, today, HOME.currency);

  const labelsOf = (kind: LabelKind, names: (words: SampleWording) => Record<string, string>) =>
    WORDINGS.flatMap((words) => Object.values(names(words))).map((name) =>
      builder.addLabel(kind, name),
    );
  const relationships = labelsOf('relationship', (words) => words.relationships);
  const organizations = labelsOf('organization', (words) => words.organizations);
  const shops = labelsOf('shop', (words) => words.shops);

  const notesFrom = (sentences: string[]) =>
    Array.from({ length: percent(50) ? 1 + below(3) : 0 }, () => oneOf(sentences)).join(' ');

  const people = Array.from({ length: size.people }, (_, index) => {
    const words = WORDINGS[index % WORDINGS.length] ?? HOME;
    const [family, familyReading] = oneOf(words.familyNames);
    const [given, givenReading] = oneOf(words.givenNames);
    const precision = oneOf(birthdaySchema.shape.birthdayPrecision.options);
    const { id } = builder.addPerson(shiftDay(today, -DAYS_COVERED), {
      name: words.fullName(family, given),
      reading: familyReading && givenReading && words.fullName(familyReading, givenReading),
      ...birthdayOn(shiftDay(today, -1 - below(80 * 365)), precision),
      birthdayReminder: precision !== 'none' && percent(30),
      labelIds: percent(40) ? [oneOf(relationships), oneOf(organizations)] : [oneOf(relationships)],
      notes: notesFrom(words.notes.person),
    });
    return { id, words };
  });

  function stateOf(direction: Gift['direction'], date: Day): Partial<Gift> {
    if (date > today) return { reminderDaysBefore: percent(70) ? below(8) : undefined };
    if (direction === 'given' || percent(60)) return {};
    const thankYouDue = shiftDay(date, 7);
    return { thankYouState: thankYouDue >= today || percent(1) ? 'pending' : 'sent', thankYouDue };
  }

  let photosLeft = size.photos;
  let previous: Gift | undefined;
  for (let giftsLeft = size.gifts; giftsLeft > 0; giftsLeft--) {
    const { id: personId, words } = oneOf(people);
    const drawing = oneOf(DRAWINGS);
    const hasPhotos = below(giftsLeft) < photosLeft;
    const pictures = [drawing, oneOf(DRAWINGS)].slice(
      0,
      hasPhotos ? Math.min(photosLeft, percent(15) ? 2 : 1) : 0,
    );
    const { currency, prices, cash } = percent(90) ? HOME : words;
    const cashOccasion =
      !hasPhotos && percent(50) && oneOf(['wedding', 'baby', 'newYear', 'condolence'] as const);
    const isPlan = percent(2);
    const exchange =
      previous?.direction === 'received' && percent(10)
        ? {
            direction: 'given' as const,
            date: shiftDay(previous.date, 21),
            personId: previous.personId,
            returnForId: previous.id,
          }
        : {
            direction: isPlan ? ('given' as const) : oneOf(DIRECTIONS),
            date: shiftDay(today, isPlan ? 1 + below(120) : -below(DAYS_COVERED)),
            personId: percent(98) ? personId : undefined,
          };
    const fields: GiftFields = {
      ...exchange,
      ...stateOf(exchange.direction, exchange.date),
      title: cashOccasion ? words.cash[cashOccasion][0] : oneOf(words.things[drawing]),
      occasion: cashOccasion || oneOf([...OCCASIONS, undefined]),
      amount: oneOf(
        cashOccasion ? cash[cashOccasion].slice(1) : [...prices, `${1 + below(999)}0`, undefined],
      ),
      currency,
      shopLabelId: !cashOccasion && percent(50) ? oneOf(shops) : undefined,
      notes: notesFrom(words.notes[exchange.direction]),
    };
    previous = builder.addGift(fields, pictures);
    photosLeft -= pictures.length;
  }
  return builder.finish();
}
