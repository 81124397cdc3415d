import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { TEST_PASSWORD, WRONG_PASSWORD } from '@/dev/testPasswords';

import { fileHolding, fullWidth, someContents } from './contents';
import { WORDS } from './fakeDevice';

const contents = someContents([100, 0, 300_000]);
const file = fileHolding(contents);

let home;
const inHome = (...parts) => path.join(home, ...parts);

beforeEach(() => {
  home = mkdtempSync(path.join(tmpdir(), 'ribbonbook-'));
});
afterEach(() => rmSync(home, { recursive: true }));

/** As npm runs it for someone standing in `home`. */
function unpack(bytes, { password = TEST_PASSWORD, args = ['my backup', 'new/folder'] } = {}) {
  writeFileSync(inHome('my backup'), bytes);
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/unpack-backup.ts', ...args], {
    env: { ...process.env, INIT_CWD: home },
    input: password,
    encoding: 'utf8',
  });
}

test('writes the manifest and the JPEGs, and counts the photos that were missing', () => {
  const { status, stdout } = unpack(file, { password: `${fullWidth(TEST_PASSWORD)}\r\n` });

  expect(status).toBe(0);
  expect(stdout).toContain(
    'People: 2\nGifts: 2\nPhotos: 2\nPhotos already missing when the backup was made: 1',
  );
  expect(JSON.parse(readFileSync(inHome('new/folder/manifest.json'), 'utf8'))).toEqual(
    contents.manifest,
  );
  expect(readdirSync(inHome('new/folder/photos'))).toHaveLength(2);
  for (const [id, jpeg] of Object.entries(contents.jpegs).filter(([, { length }]) => length > 0)) {
    expect(readFileSync(inHome('new/folder/photos', `${id}.jpg`)).equals(jpeg)).toBe(true);
  }
});

const withPathAsId = someContents([10]);
withPathAsId.manifest.photos[0].id = withPathAsId.manifest.gifts[1].photoIds[0] = '../../../beside';
withPathAsId.jpegs['../../../beside'] = Buffer.from('photo');

test.each([
  ['a wrong password', file, WRONG_PASSWORD, WORDS.damaged],
  ['no password', file, '', 'six digits'],
  ['a file damaged after its first photo', file.subarray(0, -1), TEST_PASSWORD, WORDS.damaged],
  ['another kind of file', Buffer.from('Dear Aiko,'), TEST_PASSWORD, WORDS.notBackup],
  [
    'a gift whose photo has a path as its id',
    fileHolding(withPathAsId),
    TEST_PASSWORD,
    WORDS.gifts,
  ],
])('refuses %s, and leaves nothing behind', (_, bytes, password, words) => {
  expect(unpack(bytes, { password })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(words),
  });
  expect(readdirSync(home)).toEqual(['my backup']);
});

test('never overwrites', () => {
  mkdirSync(inHome('new/folder'), { recursive: true });
  writeFileSync(inHome('new/folder/manifest.json'), 'mine');

  expect(unpack(file)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('is not empty'),
  });
  expect(readFileSync(inHome('new/folder/manifest.json'), 'utf8')).toBe('mine');
});

test('leaves a folder that was already there', () => {
  mkdirSync(inHome('new/folder'), { recursive: true });

  expect(unpack(file.subarray(0, -1)).status).toBe(1);
  expect(readdirSync(inHome('new/folder'))).toEqual([]);
});

test('says how it is called', () => {
  expect(unpack(file, { args: [] })).toMatchObject({
    status: 1,
    stderr: 'Usage: npm run unpack-backup -- FILE FOLDER\n',
  });
});
