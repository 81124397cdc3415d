import { faults } from '@/dev/fakes/faults';
import { contentAt, storedFiles, temporaryFiles } from '@/dev/fakes/files';
import { thumbnailPathOf } from '@/rules/photoPaths';
import { linkThumbnail } from '@/services/photos/thumbnailService';
import { aPhoto } from '@/test/support/records';

function anImportedPhoto() {
  const photo = aPhoto({ width: 2048, height: 1536 });
  storedFiles.set(photo.filePath, 'picture2048x1536');
  return photo;
}

async function shown(photo, onlooker = {}) {
  const usual = { isWaiting: () => true, isOnScreen: () => false, foundDamage: false };
  const link = await linkThumbnail(photo, { ...usual, ...onlooker });
  return link && contentAt(link.uri);
}

beforeEach(() => {
  faults.clear();
  storedFiles.clear();
});

test('a missing thumbnail is made once, however many ask for it', async () => {
  const photo = anImportedPhoto();
  const together = await Promise.all([shown(photo), shown(photo)]);
  expect([...together, await shown(photo)]).toEqual(Array(3).fill('picture512x384'));
  expect(faults.writeCount()).toBe(1);
});

test('those on screen come first, and those scrolled away are skipped', async () => {
  const [below, scrolledAway, onScreen] = Array.from({ length: 3 }, anImportedPhoto);
  await Promise.all([
    shown(below),
    shown(scrolledAway, { isWaiting: () => faults.writeCount() === 0 }),
    shown(onScreen, { isOnScreen: () => true }),
  ]);
  expect([...storedFiles.keys()].slice(3)).toEqual(
    [onScreen, below].map(({ filePath }) => thumbnailPathOf(filePath)),
  );
});

test('a thumbnail that could not be shown is replaced', async () => {
  const photo = anImportedPhoto();
  storedFiles.set(thumbnailPathOf(photo.filePath), 'pict');
  expect(await shown(photo, { foundDamage: true })).toBe('picture512x384');
});

test('on a full disk the photo stands in, until there is room', async () => {
  const photo = anImportedPhoto();
  faults.failWrite(0);
  expect(await shown(photo)).toBe('picture2048x1536');
  expect(temporaryFiles.size).toBe(0);
  expect(await shown(photo)).toBe('picture512x384');
});

test('a photo with no file has no thumbnail, and holds up no other', async () => {
  expect(await Promise.all([shown(aPhoto()), shown(anImportedPhoto())])).toEqual([
    undefined,
    'picture512x384',
  ]);
});
