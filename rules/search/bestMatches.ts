import type { Person } from '@/types/person';
import { tidyText } from '@/utils/text';

import { foldedNamesOf } from './findPeople';
import { FIELD_BREAK, foldField } from './searchWords';

/**
 * The people to suggest for a typed name: everyone who has that name, even past `limit`, then
 * those whose name or reading starts with it, then the rest. Ties keep the order of `matches`.
 */
export function bestMatches(matches: readonly Person[], query: string, limit: number): Person[] {
  const typedName = tidyText(query);
  const fieldStart = FIELD_BREAK + foldField(query);
  const wholeField = fieldStart + FIELD_BREAK;
  const speltAlike: Person[] = [];
  const foldedAlike: Person[] = [];
  const starting: Person[] = [];
  const rest: Person[] = [];
  for (const person of matches) {
    const fields = FIELD_BREAK + foldedNamesOf(person) + FIELD_BREAK;
    if (person.name === typedName) speltAlike.push(person);
    else if (fields.startsWith(wholeField)) foldedAlike.push(person);
    else if (fields.includes(fieldStart)) starting.push(person);
    else rest.push(person);
  }
  const exact = speltAlike.concat(foldedAlike);
  return exact.concat(starting, rest).slice(0, Math.max(limit, exact.length));
}
