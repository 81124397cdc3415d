import type { Language } from '@/locales/languages';
import type { Journal } from '@/types/journal';
import type { Person } from '@/types/person';
import memoizeWeakly from '@/utils/memoizeWeakly';
import partitionPoint from '@/utils/partitionPoint';

type Sorter = (people: Journal['people']) => readonly Person[];

/** On Hermes each comparison is a call into the platform, so a sorter builds on its last result. */
function sorterFor(language: Language): Sorter {
  const collator = new Intl.Collator(language, { numeric: true });
  const alphabetically = (a: Person, b: Person) =>
    collator.compare(a.reading || a.name, b.reading || b.name) ||
    (a.name + a.createdAt + a.id < b.name + b.createdAt + b.id ? -1 : 1);
  let sorted: Person[] = [];

  return memoizeWeakly((people) => {
    sorted = sorted.filter((person) => people.get(person.id) === person);
    const placed = new Set(sorted);
    const unplaced = people.all().filter((person) => !placed.has(person));
    if (unplaced.length > placed.size) {
      sorted = sorted.concat(unplaced).sort(alphabetically);
      return sorted;
    }
    for (const person of unplaced) {
      const place = partitionPoint(sorted, (other) => alphabetically(other, person) < 0);
      sorted.splice(place, 0, person);
    }
    return sorted;
  });
}

const sorters: Partial<Record<Language, Sorter>> = {};

/** By reading where there is one, else by name, in the language's own collation. */
export default function peopleInOrder(people: Journal['people'], language: Language) {
  return (sorters[language] ??= sorterFor(language))(people);
}
