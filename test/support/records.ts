import { journalOf, startingSettings } from '@/rules/journal';
import { photoPathIn } from '@/rules/photoPaths';
import { SAMPLE_STORE_ID } from '@/dev/sample/storeEntries';

let made = 0;

/** Each record is entered a second after the last, so gifts of one day list last made first. */
function fresh() {
  made += 1;
  return {
    id: `${(Math.imul(made, 0x9e3779b1) >>> 0).toString(16).padStart(8, '0')}-0000-4000-8000-${String(made).padStart(12, '0')}`,
    createdAt: new Date(Date.UTC(2024, 0, 1, 0, 0, made)).toISOString(),
  };
}

export const anId = () => fresh().id;

export function aGift(fields = {}) {
  const { id, createdAt } = fresh();
  return {
    id,
    title: 'Tea set',
    direction: 'given',
    status: 'done',
    date: '2024-05-12',
    currency: 'JPY',
    notes: '',
    thankYouState: 'none',
    photoIds: [],
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

export function aPerson(fields = {}) {
  const { id, createdAt } = fresh();
  return {
    id,
    name: 'Aiko Tanaka',
    birthdayPrecision: 'none',
    labelIds: [],
    notes: '',
    birthdayReminder: false,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

export const aLabel = (fields = {}) => ({
  id: anId(),
  kind: 'relationship',
  name: 'Family',
  sortOrder: made,
  ...fields,
});

export function aPhoto(fields = {}) {
  const { id, createdAt } = { ...fresh(), ...fields };
  const filePath = photoPathIn(SAMPLE_STORE_ID, id);
  return { id, giftId: anId(), filePath, width: 800, height: 600, createdAt, ...fields };
}

/** Takes `gifts`, `people`, `photos`, `labels` and `settings`, each of them optional. */
export const aJournal = ({ settings = {}, ...records } = {}) =>
  journalOf(records, { ...startingSettings('JPY'), ...settings });
