import { foldedNamesOf } from '@/rules/search/findPeople';
import type { GiftEntry } from '@/types/giftEntry';
import type { Journal } from '@/types/journal';
import type { Person } from '@/types/person';
import foldText from '@/utils/foldText';
import { tidyText } from '@/utils/text';

export type PersonMeant =
  { kind: 'known'; person: Person } | { kind: 'nobody' | 'new' | 'namesakes'; person?: undefined };

const SPACE_BESIDE_CJK = / ?([\u3040-\u9fff\uac00-\ud7a3]) ?/g;

/**
 * Case, width and the optional space in 佐藤 芽衣 come from the keyboard and not from the name.
 * Accents and the choice of kana, which search ignores, can tell two people apart.
 */
const spelling = (name: string) =>
  name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replace(SPACE_BESIDE_CJK, '$1');

function peopleNamed(people: Journal['people'], name: string): Person[] {
  const folded = foldText(name);
  const spelt = spelling(name);
  return people
    .all()
    .filter(
      (person) => foldedNamesOf(person).startsWith(folded) && spelling(person.name) === spelt,
    );
}

/** Who an entry's Person field stands for. A partial match is never taken unasked. */
export default function personMeant(
  people: Journal['people'],
  { personName, personChoice }: Pick<GiftEntry, 'personName' | 'personChoice'>,
): PersonMeant {
  const chosen = people.get(personChoice ?? undefined);
  if (chosen) return { kind: 'known', person: chosen };
  const name = tidyText(personName);
  if (name === '') return { kind: 'nobody' };
  const [person, namesake] = personChoice === null ? peopleNamed(people, name) : [];
  if (namesake) return { kind: 'namesakes' };
  return person ? { kind: 'known', person } : { kind: 'new' };
}
