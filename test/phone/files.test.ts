import '@/test/support/phone/mockFolderNames';

import { Directory, File, Paths } from 'expo-file-system';

import files from '@/services/device/files';

function temporaryFile(content) {
  const file = new File(Paths.cache, `${content}.jpg`);
  file.writeSync(content);
  return file.uri;
}

afterEach(() => jest.restoreAllMocks());

test('a file is written into new folders, read back and removed', async () => {
  await files.writeBase64('one/deep/a.jpg', 'AQID');
  expect(await files.readBase64('one/deep/a.jpg')).toBe('AQID');
  expect(await files.size('one/deep/a.jpg')).toBe(3);
  expect((await files.link('one/deep/a.jpg')).uri).toBe(`${Paths.document.uri}one/deep/a.jpg`);
  await files.remove('one/deep/a.jpg');
  expect(await files.list('one')).toEqual([]);
});

test('a missing file or folder is no error', async () => {
  for (const method of [files.size, files.readBase64, files.link, files.remove]) {
    expect(await method('nowhere/a.jpg')).toBeUndefined();
  }
  expect(await files.list('nowhere')).toEqual([]);
});

test('a list goes to any depth, without a native object or a size for each file', async () => {
  const paths = ['all/a/1.jpg', 'all/a/1.thumb.jpg', 'all/a/plain', 'all/b/2.jpg'];
  for (const path of paths) await files.writeBase64(path, 'AQID');
  const slowCalls = [
    jest.spyOn(Directory.prototype, 'list'),
    jest.spyOn(File.prototype, 'size', 'get'),
  ];
  expect((await files.list('all')).sort()).toEqual(paths);
  slowCalls.forEach((call) => expect(call).not.toHaveBeenCalled());
});

test('a temporary file moves in, in place of what was there', async () => {
  await files.adopt(temporaryFile('old'), 'new/store/a.jpg');
  await files.adopt(temporaryFile('new'), 'new/store/a.jpg');
  expect(atob(await files.readBase64('new/store/a.jpg'))).toBe('new');
  expect(Paths.cache.list()).toEqual([]);
});

test("a temporary file can be dropped twice, and the user's own document never", () => {
  const uri = temporaryFile('copy');
  files.dropTemporary(uri);
  files.dropTemporary(uri);
  expect(new File(uri).exists).toBe(false);
  const deletion = jest.spyOn(File.prototype, 'delete');
  files.dropTemporary('content://media/external/images/media/7');
  expect(deletion).not.toHaveBeenCalled();
});
