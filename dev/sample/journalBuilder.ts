import { journalOf, startingSettings } from '@/rules/journal';
import { photoPathIn } from '@/rules/photoPaths';
import type { Gift } from '@/types/gift';
import type { Journal } from '@/types/journal';
import type { Label, LabelKind } from '@/types/label';
import type { Birthday, Person } from '@/types/person';
import type { Photo } from '@/types/photo';
import { type Day, monthOf, shiftDay, yearNumberOf } from '@/utils/days';

import { type Drawing, DRAWING_SIDE } from './drawingNames';
import type { SeededRandom } from './seededRandom';
import { SAMPLE_STORE_ID } from './storeEntries';

export interface GeneratedJournal {
  journal: Journal;
  /** The picture that belongs at each photo's path. */
  drawings: ReadonlyMap<string, Drawing>;
}

export type GiftFields = Pick<Gift, 'title' | 'direction' | 'date'> & Partial<Gift>;

export function birthdayOn(day: Day, birthdayPrecision: Birthday['birthdayPrecision']): Birthday {
  const month = { birthMonth: monthOf(day) };
  const monthDay = { ...month, birthDay: Number(day.slice(8)) };
  const full = { ...monthDay, birthYear: yearNumberOf(day) };
  return { birthdayPrecision, ...{ none: {}, month, monthDay, full }[birthdayPrecision] };
}

/** Collects records, and fills in their ids, timestamps and unremarkable fields. */
export default function journalBuilder(random: SeededRandom, today: Day, currency: string) {
  const people: Person[] = [];
  const gifts: Gift[] = [];
  const photos: Photo[] = [];
  const labels: Label[] = [];
  const lastEntryDay = shiftDay(today, -2);

  /** Later for each record of a day, and in the past in every time zone. */
  function enteredOn(day: Day) {
    const midnight = Date.parse(day < lastEntryDay ? day : lastEntryDay);
    const createdAt = new Date(midnight + (people.length + gifts.length) * 1000).toISOString();
    return { id: random.uuid(), createdAt, updatedAt: createdAt };
  }

  function addLabel(kind: LabelKind, name: string): string {
    const sortOrder = labels.filter((label) => label.kind === kind).length;
    const id = random.uuid();
    labels.push({ id, kind, name, sortOrder });
    return id;
  }

  function addPerson(since: Day, fields: Pick<Person, 'name'> & Partial<Person>): Person {
    const person: Person = {
      ...enteredOn(since),
      birthdayPrecision: 'none',
      labelIds: [],
      notes: '',
      birthdayReminder: false,
      ...fields,
    };
    people.push(person);
    return person;
  }

  const drawings = new Map<string, Drawing>();

  function addGift(fields: GiftFields, pictures: readonly Drawing[] = []): Gift {
    const entry = enteredOn(fields.date);
    const photoIds = pictures.map((drawing) => {
      const id = random.uuid();
      const filePath = photoPathIn(SAMPLE_STORE_ID, id);
      const size = { width: DRAWING_SIDE, height: DRAWING_SIDE };
      photos.push({ id, filePath, ...size, giftId: entry.id, createdAt: entry.createdAt });
      drawings.set(filePath, drawing);
      return id;
    });
    const gift: Gift = {
      ...entry,
      status: fields.date > today ? 'planned' : 'done',
      currency,
      notes: '',
      thankYouState: 'none',
      photoIds,
      ...fields,
    };
    gifts.push(gift);
    return gift;
  }

  function finish(): GeneratedJournal {
    const lastBackupAt = new Date(Date.parse(lastEntryDay)).toISOString();
    const settings = { ...startingSettings(currency), lastBackupAt };
    return { journal: journalOf({ people, gifts, photos, labels }, settings), drawings };
  }

  return { addLabel, addPerson, addGift, finish };
}
