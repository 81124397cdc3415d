import { type Gift, type Occasion, OCCASIONS } from '@/types/gift';
import type { JournalTables } from '@/types/journal';
import type { Label } from '@/types/label';
import memoizeWeakly from '@/utils/memoizeWeakly';

import { amountKeysOf, amountTest } from './amountTest';
import { personTest } from './findPeople';
import type { PinyinKeys } from './pinyinKeys';
import { foldField, foldFields, narrowedBy, type SearchWord, searchWordsOf } from './searchWords';

export interface GiftSearchScope extends Pick<JournalTables, 'people' | 'labels'> {
  occasionName: (occasion: Occasion) => string;
  pinyinKeys?: PinyinKeys;
}

/** Only a gift's own fields, so that renaming a person or a label leaves every entry good. */
export const searchEntryOf = memoizeWeakly(({ title, notes, amount, currency }: Gift) => ({
  text: foldFields(title, notes),
  amountKeys: amount === undefined ? '' : amountKeysOf(amount, currency),
}));

const foldedLabelOf = memoizeWeakly((label: Label) => foldField(label.name));

const idsOf = (rows: readonly { id: string }[]) =>
  new Set<string | undefined>(rows.map((row) => row.id));

function giftsWith(
  word: SearchWord,
  isInAmount: ReturnType<typeof amountTest>,
  gifts: readonly Gift[],
  { people, labels, occasionName, pinyinKeys }: GiftSearchScope,
) {
  const isPerson = personTest(word, pinyinKeys);
  const labelIds = idsOf(labels.all().filter((label) => word.isInName(foldedLabelOf(label))));
  const isFoundLabel = (id: string) => labelIds.has(id);
  const peopleAsked =
    gifts.length < people.all().length
      ? people.pick(gifts.flatMap((gift) => gift.personId ?? []))
      : people.all();
  const personIds = idsOf(
    peopleAsked.filter((person) => isPerson(person) || person.labelIds.some(isFoundLabel)),
  );
  const occasions = new Set<Occasion | undefined>(
    OCCASIONS.filter((occasion) => word.isInText(foldField(occasionName(occasion)))),
  );
  // Most of these sets are empty, and Hermes hashes the key even to ask an empty one.
  const [hasPeople, hasLabels, hasOccasions] = [personIds, labelIds, occasions].map(
    ({ size }) => size > 0,
  );
  return gifts.filter((gift) => {
    const { text, amountKeys } = searchEntryOf(gift);
    return (
      word.isInText(text) ||
      (hasOccasions && occasions.has(gift.occasion)) ||
      (hasPeople && personIds.has(gift.personId)) ||
      (hasLabels && labelIds.has(gift.shopLabelId)) ||
      isInAmount(amountKeys, gift.currency)
    );
  });
}

/** The gifts in which every word is found, in the order given. A blank query gives `gifts` itself. */
export function findGifts(scope: GiftSearchScope, gifts: readonly Gift[], query: string) {
  const words = searchWordsOf(query);
  return narrowedBy(words, gifts, (found, word, index) =>
    giftsWith(word, amountTest(words, index), found, scope),
  );
}
