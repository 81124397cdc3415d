import { type Gift, type Occasion, OCCASIONS } from '@/types/gift';
import type { JournalTables } from '@/types/journal';
import type { Label } from '@/types/label';
import memoizeByText from '@/utils/memoizeByText';
import memoizeWeakly from '@/utils/memoizeWeakly';

import { amountKeysOf, amountTest } from './amountTest';
import { personTest } from './findPeople';
import type { PinyinKeys } from './pinyinKeys';
import { foldField, narrowedBy, type SearchWord, searchWordsOf } from './searchWords';

export interface GiftSearchScope extends Pick<JournalTables, 'people' | 'labels'> {
  occasionName: (occasion: Occasion) => string;
  pinyinKeys?: PinyinKeys;
}

// Many gifts have one title or one person. With one copy of each, a search has less memory to read.
const foldedTitle = memoizeByText(foldField);
const sharedId = memoizeByText((id) => id);

/** Only a gift's own fields, so that renaming a person or a label leaves every entry good. */
export const searchEntryOf = memoizeWeakly((gift: Gift) => ({
  gift,
  title: foldedTitle(gift.title),
  notes: gift.notes && foldField(gift.notes),
  amountKeys: gift.amount === undefined ? '' : amountKeysOf(gift.amount, gift.currency),
  // Gifts come in many shapes and entries in one, which makes these quicker to read from here.
  currency: gift.currency,
  occasion: gift.occasion,
  personId: gift.personId && sharedId(gift.personId),
  shopLabelId: gift.shopLabelId && sharedId(gift.shopLabelId),
}));

type SearchEntry = ReturnType<typeof searchEntryOf>;

export const searchEntriesOf = memoizeWeakly((gifts: readonly Gift[]) => gifts.map(searchEntryOf));

const foldedLabelOf = memoizeWeakly((label: Label) => foldField(label.name));

const idsOf = (rows: readonly { id: string }[]) =>
  new Set<string | undefined>(rows.map((row) => row.id));

function entriesWith(
  word: SearchWord,
  isInAmount: ReturnType<typeof amountTest>,
  entries: readonly SearchEntry[],
  { people, labels, occasionName, pinyinKeys }: GiftSearchScope,
) {
  const isPerson = personTest(word, pinyinKeys);
  const labelIds = idsOf(labels.all().filter((label) => word.isInName(foldedLabelOf(label))));
  const isFoundLabel = (id: string) => labelIds.has(id);
  const peopleAsked =
    entries.length < people.all().length
      ? people.pick(entries.flatMap((entry) => entry.personId ?? []))
      : people.all();
  const personIds = idsOf(
    peopleAsked.filter(
      (person) => isPerson(person) || (labelIds.size > 0 && person.labelIds.some(isFoundLabel)),
    ),
  );
  const occasions = new Set<Occasion | undefined>(
    OCCASIONS.filter((occasion) => word.isInText(foldField(occasionName(occasion)))),
  );
  // Most of these sets are empty, and Hermes hashes the key even to ask an empty one.
  const [hasPeople, hasLabels, hasOccasions] = [personIds, labelIds, occasions].map(
    ({ size }) => size > 0,
  );
  return entries.filter(
    (entry) =>
      word.isInText(entry.title) ||
      (hasOccasions && occasions.has(entry.occasion)) ||
      (hasPeople && personIds.has(entry.personId)) ||
      (hasLabels && labelIds.has(entry.shopLabelId)) ||
      (entry.notes && word.isInText(entry.notes)) ||
      isInAmount?.(entry.amountKeys, entry.currency),
  );
}

/** The gifts in which every word is found, in the order given. A blank query gives `gifts` itself. */
export function findGifts(
  scope: GiftSearchScope,
  gifts: readonly Gift[],
  query: string,
): readonly Gift[] {
  const words = searchWordsOf(query);
  if (words.length === 0) return gifts;
  return narrowedBy(words, searchEntriesOf(gifts), (found, word, index) =>
    entriesWith(word, amountTest(words, index), found, scope),
  ).map((entry) => entry.gift);
}
