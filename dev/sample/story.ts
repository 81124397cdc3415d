import type { Direction, Gift, Occasion } from '@/types/gift';
import type { Birthday } from '@/types/person';

import type { Drawing } from './drawingNames';
import type { CashOccasion, CastMember, SampleWording } from './wording/types';

interface Role {
  labels: (keyof SampleWording['relationships'] | keyof SampleWording['organizations'])[];
  /** Its next or last occurrence, in days from today. */
  birthday?: [precision: Birthday['birthdayPrecision'], days: number, age?: number];
}

export const ROLES: Record<CastMember, Role> = {
  mother: { labels: ['family'], birthday: ['full', 9, 60] },
  father: { labels: ['family'], birthday: ['full', -40, 64] },
  sister: { labels: ['family'], birthday: ['full', -11, 36] },
  grandmother: { labels: ['family'], birthday: ['monthDay', 130] },
  nephew: { labels: ['relatives'], birthday: ['full', 11, 8] },
  uncle: { labels: ['relatives'] },
  bestFriend: { labels: ['friends', 'university'], birthday: ['monthDay', -150] },
  classmate: { labels: ['friends', 'university'], birthday: ['monthDay', 47] },
  traveller: { labels: ['friends'] },
  teacher: { labels: ['university'], birthday: ['month', 100] },
  manager: { labels: ['colleagues', 'company'] },
  colleague: { labels: ['colleagues', 'company'], birthday: ['month', 0] },
  classmatesNamesake: { labels: ['colleagues', 'company'] },
  neighbour: { labels: ['neighbours'] },
};

export const SHOP_FOR: Partial<Record<Drawing, keyof SampleWording['shops']>> = {
  book: 'bookshop',
  bouquet: 'florist',
  cake: 'bakery',
};

/** A thing with its pictures, the cover first, or money. */
export type Present =
  | { occasion: Occasion; pictures: [Drawing, ...Drawing[]] }
  | { occasion: CashOccasion; pictures?: undefined };

export type Exchange = [
  direction: Direction,
  who: CastMember,
  present: Present,
  more?: Partial<Gift>,
];

export const thing = (occasion: Occasion, ...pictures: [Drawing, ...Drawing[]]): Present => ({
  occasion,
  pictures,
});
export const money = (occasion: CashOccasion): Present => ({ occasion });

/** What each was given on their birthdays, the latest first. */
export const BIRTHDAY_PRESENTS: [CastMember, Drawing[]][] = [
  ['mother', ['bouquet', 'tea', 'scarf', 'cups']],
  ['nephew', ['toy', 'cake', 'book']],
  ['father', ['wine', 'book', 'scarf']],
  ['sister', ['cups', 'bouquet', 'cake']],
  ['bestFriend', ['cake', 'tea', 'bouquet']],
];

/** The keeper's own birthday, in days from today, and what came on it in each year. */
export const OWN_BIRTHDAY = -3;
export const OWN_PRESENTS: [CastMember, Drawing[]][] = [
  ['grandmother', ['scarf', 'fruit']],
  ['sister', ['cake', 'book', 'cups']],
  ['bestFriend', ['tea', 'wine', 'book']],
];

export const WEDDING_DAY = -235;
export const WEDDING_GUESTS: [CastMember, returnGift?: Drawing][] = [
  ['grandmother', 'tea'],
  ['uncle', 'wine'],
  ['manager', 'cups'],
  ['teacher'],
  ['sister'],
  ['bestFriend'],
  ['classmate'],
  ['classmatesNamesake'],
  ['traveller'],
];

export const ONE_OFFS: [days: number, ...Exchange][] = [
  [10, 'given', 'classmate', money('wedding')],
  [-1, 'received', 'neighbour', thing('thanks', 'fruit')],
  [-2, 'given', 'colleague', money('baby')],
  [-5, 'given', 'teacher', thing('thanks', 'book', 'bouquet')],
  [-8, 'given', 'manager', thing('celebration', 'wine'), { status: 'planned' }],
  [-27, 'given', 'traveller', thing('celebration', 'tea', 'cups', 'cake')],
  [-66, 'received', 'traveller', thing('souvenir', 'cups'), { amount: undefined }],
  [
    -96,
    'given',
    'father',
    thing('souvenir', 'wine'),
    { amount: '42.5', currency: 'EUR', shopLabelId: undefined },
  ],
  [-125, 'given', 'neighbour', money('condolence')],
  [-180, 'received', 'colleague', thing('thanks', 'bouquet')],
  [-290, 'given', 'grandmother', thing('other', 'fruit')],
  [-320, 'given', 'classmatesNamesake', thing('baby', 'toy')],
  [-470, 'given', 'bestFriend', money('wedding')],
  [-650, 'received', 'manager', thing('celebration', 'bouquet')],
  [-960, 'given', 'traveller', money('wedding')],
];
