import demoFiles from '@/dev/demo/files';
import demoValues from '@/dev/demo/keyValue';
import { storedFiles } from '@/dev/fakes/files';
import { storedValues } from '@/dev/fakes/keyValue';
import { storeEntriesOf } from '@/dev/sample/storeEntries';
import { PHOTOS_FOLDER } from '@/rules/photoPaths';
import { decodeJournal, decodeRoot, ROOT_KEY, shardKeysOf } from '@/services/storage/storeFormat';
import { aGift, aJournal, aPhoto } from '@/test/support/records';

jest.mock('@/dev/demo/drawingAsBase64', () => async (drawing) => btoa(drawing));

test('the demo opens on the sample, and erasing all it can see leaves the real journal whole', async () => {
  const realValues = storeEntriesOf(aJournal({ gifts: [aGift()] }));
  const realPhoto = [aPhoto().filePath, btoa('photo')];
  realValues.forEach((entry) => storedValues.set(...entry));
  storedFiles.set(...realPhoto);

  const root = decodeRoot(await demoValues.read(ROOT_KEY));
  const sample = decodeJournal(root, await demoValues.readMany(shardKeysOf(root)));
  const paths = await demoFiles.list(PHOTOS_FOLDER);
  expect(sample.timeline).toHaveLength(60);
  expect(new Set(paths)).toEqual(new Set(sample.photos.all().map((photo) => photo.filePath)));

  await demoValues.remove(await demoValues.keys());
  await Promise.all(paths.map(demoFiles.remove));
  expect([...storedValues]).toEqual(realValues);
  expect([...storedFiles]).toEqual([realPhoto]);
});
