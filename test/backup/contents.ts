import { createHash } from 'node:crypto';

import { TEST_PASSWORD } from '@/dev/testPasswords';
import { aGift, aJournal, aLabel, anId, aPerson, aPhoto } from '@/test/support/records';

import { plaintextOf, seal } from './referenceFormat';

/** Bytes with no pattern, so that a piece out of place shows. */
const noise = (seed, outputLength) =>
  createHash('shake256', { outputLength }).update(seed).digest();

/** What a backup holds: two gifts with every kind of reference, and a photo of each size given. */
export function someContents(photoSizes = [300, 301, 302], name = '田中 愛子') {
  const labels = [aLabel(), aLabel({ kind: 'shop', name: '伊勢丹' })];
  const people = [aPerson({ name, labelIds: [labels[0].id] }), aPerson({ name: '김민준' })];
  const giftId = anId();
  const photos = photoSizes.map(() => aPhoto({ giftId }));
  const gifts = [
    aGift({ title: '回礼 🎁', returnForId: giftId }),
    aGift({
      id: giftId,
      direction: 'received',
      date: '2024-04-01',
      personId: people[0].id,
      shopLabelId: labels[1].id,
      amount: '5000',
      photoIds: photos.map(({ id }) => id),
    }),
  ];
  const settings = { currency: 'KRW', language: 'en', appearance: 'dark', reminderTime: '20:30' };
  const exportedAt = '2024-06-01T03:00:00.000Z';
  return {
    manifest: { exportedAt, people, gifts, photos, labels, reminders: [], settings },
    jpegs: Object.fromEntries(photos.map(({ id }, index) => [id, noise(id, photoSizes[index])])),
  };
}

export const fileHolding = ({ manifest, jpegs }) =>
  seal(plaintextOf(manifest, jpegs), TEST_PASSWORD);

export const journalHolding = ({ manifest }) => aJournal(manifest);

export const photoFilesIn = ({ manifest, jpegs }) =>
  Object.fromEntries(manifest.photos.map(({ id, filePath }) => [filePath, jpegs[id]]));

const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

/** A journal in a form that can be compared: each photo has a hash of its file in place of its path. */
export const comparable = (journal, filesByPath) => ({
  people: byId(journal.people.all()),
  gifts: byId(journal.gifts.all()),
  labels: byId(journal.labels.all()),
  photos: byId(
    journal.photos.all().map(({ filePath, ...photo }) => ({
      ...photo,
      sha256:
        filesByPath[filePath] && createHash('sha256').update(filesByPath[filePath]).digest('hex'),
    })),
  ),
  settings: journal.settings,
});

/** What `comparable` must give once `contents` has been imported. */
export function onceRestored(contents) {
  const { settings, exportedAt } = contents.manifest;
  return {
    ...comparable(journalHolding(contents), photoFilesIn(contents)),
    settings: { ...settings, lastBackupAt: exportedAt },
  };
}

/** Digits as a Japanese keyboard gives them. */
export const fullWidth = (digits) =>
  digits.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
