import { fakePicker } from '@/dev/fakes/backupPicker';
import { TEST_PASSWORD, WRONG_PASSWORD } from '@/dev/testPasswords';
import { pickBackup } from '@/services/backup/importService';
import { anId } from '@/test/support/records';

import { fileHolding, someContents } from './contents';
import { answerTo, refusalOf, startWith, WORDS } from './fakeDevice';
import quickKey from './quickKey';
import { entry, integer, PIECE, plaintextOf, seal, sealPieces, SEGMENT } from './referenceFormat';

jest.mock('@/services/backup/backupKeyFrom', () => jest.requireActual('./quickKey'));

const MIB = 1024 * 1024;

const contents = someContents([300, 300_000]);
const plaintext = plaintextOf(contents.manifest, contents.jpegs);
const file = fileHolding(contents);
const manifestEntry = entry(JSON.stringify(contents.manifest));
const sealed = (...parts) => seal(Buffer.concat(parts), TEST_PASSWORD);

beforeEach(() => startWith(someContents()));

describe('before any password is asked for', () => {
  test.each([
    ['an empty file', Buffer.alloc(0), WORDS.notBackup],
    ['a file shorter than a header', file.subarray(0, 43), WORDS.notBackup],
    ['another magic', Buffer.concat([Buffer.from('RIBBONBX'), file.subarray(8)]), WORDS.notBackup],
    ['version 2', seal(plaintext, TEST_PASSWORD, { version: 2 }), WORDS.newer],
    ['the highest version', seal(plaintext, TEST_PASSWORD, { version: 2 ** 32 - 1 }), WORDS.newer],
  ])('%s is refused, and its copy let go', async (_, bytes, words) => {
    fakePicker.next = bytes;
    expect(await answerTo(pickBackup())).toBe(words);
    expect(fakePicker.held).toBe(0);
  });
});

describe('as a wrong password or a damaged file', () => {
  test('a wrong password', async () => {
    expect(await refusalOf(file, WRONG_PASSWORD)).toBe(WORDS.damaged);
  });

  const bare = JSON.stringify({
    ...contents.manifest,
    people: [],
    gifts: [],
    photos: [],
    labels: [],
  });
  const notUtf8 = Buffer.from(manifestEntry);
  notUtf8[notUtf8.indexOf('Family')] = 0xff;

  test.each([
    [
      'other iterations, though the tags agree',
      seal(plaintext, TEST_PASSWORD, { iterations: 1000 }),
    ],
    ['version 0, though the tags agree', seal(plaintext, TEST_PASSWORD, { version: 0 })],
    ['a failed last tag', file.map((byte, at) => (at === file.length - 1 ? byte ^ 1 : byte))],
    ['a header alone', file.subarray(0, 44)],
    ['a byte missing', file.subarray(0, -1)],
    ['a whole segment missing', file.subarray(0, 44 + SEGMENT)],
    ['a byte after the last segment', Buffer.concat([file, Buffer.of(0)])],
    [
      'an empty last segment',
      sealPieces([entry(bare.padEnd(PIECE - 4)), Buffer.alloc(0)], TEST_PASSWORD),
    ],
    ['a plaintext that ends inside a photo', sealed(plaintext.subarray(0, -4))],
    ['a plaintext with a photo too few', sealed(manifestEntry, entry('QUJD'))],
    ['a plaintext with a photo too many', sealed(plaintext, entry('QUJD'))],
    ['a plaintext with a byte left over', sealed(plaintext, Buffer.of(0))],
    ['a photo that is not base64', sealed(manifestEntry, entry('QUJD'), entry('QU!D'))],
    ['a manifest that is not UTF-8', sealed(notUtf8, entry(''), entry(''))],
    ['a manifest that is not JSON', sealed(entry('{'))],
    ['a manifest that is not an object', sealed(entry('null'))],
    ['a manifest with no gifts key', sealed(entry(bare.replace('"gifts"', '"presents"')))],
    ['a manifest made in the year 9999', sealed(entry(bare.replace('2024', '9999')))],
  ])('%s', async (_, bytes) => expect(await refusalOf(bytes)).toBe(WORDS.damaged));

  test('four billion iterations, without running any', async () => {
    quickKey.mockClear();
    const slow = Buffer.concat([file.subarray(0, 40), integer(2 ** 32 - 1), file.subarray(44)]);
    expect(await refusalOf(slow)).toBe(WORDS.damaged);
    expect(quickKey).not.toHaveBeenCalled();
  });
});

describe('from a length alone', () => {
  test.each([
    ['a manifest over 64 MiB', [integer(64 * MIB + 1)], WORDS.manifestLimit],
    ['a manifest of 4 GiB', [integer(2 ** 32 - 1)], WORDS.manifestLimit],
    [
      'a photo over 16 MiB',
      [manifestEntry, entry('QUJD'), integer(16 * MIB + 1)],
      WORDS.photoLimit,
    ],
    ['but not a manifest of 64 MiB', [integer(64 * MIB)], WORDS.damaged],
    ['nor a photo of 16 MiB', [manifestEntry, integer(16 * MIB)], WORDS.damaged],
  ])('%s', async (_, parts, words) => expect(await refusalOf(sealed(...parts))).toBe(words));
});

describe('naming the kind of record', () => {
  test.each([
    ['people', 'an empty name', ({ people }) => (people[0].name = ' ')],
    [
      'people',
      '31 April',
      ({ people }) =>
        Object.assign(people[0], { birthdayPrecision: 'monthDay', birthMonth: 4, birthDay: 31 }),
    ],
    ['people', 'an id used twice', ({ people }) => people.push(people[1])],
    [
      'people',
      'an id used again in capitals',
      ({ people }) =>
        people.push(
          ...['a', 'A'].map((digit) => ({
            ...people[1],
            id: `${digit}0000000-0000-4000-8000-000000000000`,
          })),
        ),
    ],
    ['people', 'a label that is not there', ({ people }) => people[0].labelIds.push(anId())],
    ['people', 'one label twice', ({ people, labels }) => people[0].labelIds.push(labels[0].id)],
    ['gifts', 'an amount as a number', ({ gifts }) => (gifts[1].amount = 5000)],
    ['gifts', 'half a yen', ({ gifts }) => (gifts[1].amount = '0.5')],
    ['gifts', 'null for a required field', ({ gifts }) => (gifts[0].date = null)],
    ['gifts', 'null for a record', ({ gifts }) => gifts.push(null)],
    ['gifts', 'a time that is not one', ({ gifts }) => (gifts[0].createdAt = 'yesterday')],
    [
      'gifts',
      'a time past the year 9999 in UTC',
      ({ gifts }) => (gifts[0].createdAt = '9999-12-31T23:00:00-09:00'),
    ],
    ['gifts', 'an id used twice', ({ gifts }) => gifts.push(gifts[0])],
    ['gifts', 'a person’s id', ({ gifts, people }) => (gifts[0].id = people[0].id)],
    ['gifts', 'a person who is not there', ({ people }) => people.shift()],
    ['gifts', 'a shop that is not there', ({ labels }) => labels.pop()],
    ['gifts', 'a photo that is not there', ({ photos }) => photos.pop()],
    ['gifts', 'another gift’s photo', ({ gifts, photos }) => gifts[0].photoIds.push(photos[0].id)],
    ['gifts', 'one photo twice', ({ gifts, photos }) => gifts[1].photoIds.push(photos[0].id)],
    [
      'gifts',
      'a return for a gift that is not there',
      ({ gifts }) => (gifts[0].returnForId = anId()),
    ],
    ['photos', 'an id that is a path', ({ photos }) => (photos[0].id = '../outside')],
    ['photos', 'an id used twice', ({ photos }) => photos.push(photos[0])],
    [
      'photos',
      'a gift that is not there',
      ({ photos }) => photos.push({ ...photos[0], id: anId(), giftId: anId() }),
    ],
    ['labels', 'an unknown kind', ({ labels }) => (labels[0].kind = 'colour')],
    ['labels', 'an id used twice', ({ labels }) => labels.push(labels[0])],
    ['settings', 'a 25th hour', ({ settings }) => (settings.reminderTime = '25:00')],
  ])('%s: %s', async (kind, _, spoil) => {
    const manifest = JSON.parse(JSON.stringify(contents.manifest));
    spoil(manifest);
    expect(await refusalOf(fileHolding({ ...contents, manifest }))).toBe(WORDS[kind]);
  });
});
