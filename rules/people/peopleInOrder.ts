import type { Language } from '@/locales/languages';
import type { Journal } from '@/types/journal';
import type { Person } from '@/types/person';
import memoizeWeakly from '@/utils/memoizeWeakly';
import partitionPoint from '@/utils/partitionPoint';

interface Sorter {
  place: (person: Person) => void;
  inOrder: (people: Journal['people']) => readonly Person[];
}

/** On Hermes each comparison is a call into the platform, so a sorter builds on its last result. */
function newSorter(language: Language): Sorter {
  const collator = new Intl.Collator(language, { numeric: true });
  const alphabetically = (a: Person, b: Person) =>
    collator.compare(a.reading || a.name, b.reading || b.name) ||
    (a.name + a.createdAt + a.id < b.name + b.createdAt + b.id ? -1 : 1);
  let sorted: Person[] = [];
  let placed = new Set<Person>();

  function place(person: Person) {
    if (placed.has(person)) return;
    const index = partitionPoint(sorted, (other) => alphabetically(other, person) < 0);
    sorted.splice(index, 0, person);
    placed.add(person);
  }

  const inOrder = memoizeWeakly((people: Journal['people']) => {
    sorted = sorted.filter((person) => people.get(person.id) === person);
    const unplaced = people.all().filter((person) => !placed.has(person));
    if (unplaced.length > sorted.length) sorted = sorted.concat(unplaced).sort(alphabetically);
    else unplaced.forEach(place);
    placed = new Set(sorted);
    return sorted.concat();
  });

  return { place, inOrder };
}

const sorters: Partial<Record<Language, Sorter>> = {};

const sorterIn = (language: Language) => (sorters[language] ??= newSorter(language));

/** Does one person's share of the sorting ahead of need. */
export const placerIn = (language: Language) => sorterIn(language).place;

/** By reading where there is one, else by name, in the language's own collation. */
export default function peopleInOrder(people: Journal['people'], language: Language) {
  return sorterIn(language).inOrder(people);
}
