import type { Drawing } from '../drawingNames';

export type CastMember =
  | 'mother'
  | 'father'
  | 'sister'
  | 'grandmother'
  | 'nephew'
  | 'uncle'
  | 'bestFriend'
  | 'classmate'
  | 'traveller'
  | 'teacher'
  | 'manager'
  | 'colleague'
  | 'classmatesNamesake'
  | 'neighbour';

export type CashOccasion = 'wedding' | 'baby' | 'newYear' | 'condolence';

export type Name = [name: string, reading?: string];

/** What the generated journals say in one language. */
export interface SampleWording {
  currency: string;
  relationships: Record<'family' | 'relatives' | 'friends' | 'colleagues' | 'neighbours', string>;
  organizations: Record<'company' | 'university', string>;
  shops: Record<'department' | 'florist' | 'bakery' | 'bookshop', string>;
  cast: Record<CastMember, Name>;
  /** Titles that fit each picture. */
  things: Record<Drawing, string[]>;
  prices: string[];
  cash: Record<CashOccasion, [title: string, ...amounts: string[]]>;
  notes: Record<'given' | 'received' | 'person', string[]>;
  familyNames: Name[];
  givenNames: Name[];
  fullName: (family: string, given: string) => string;
}

/** Names from a list such as `佐藤/さとう 鈴木/すずき`. */
export const namesIn = (list: string) => list.split(/\s+/).map((name) => name.split('/') as Name);
