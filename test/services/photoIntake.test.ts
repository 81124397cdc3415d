import fc from 'fast-check';

import { FAULT_KINDS, faults } from '@/dev/fakes/faults';
import { storedFiles, temporaryFiles } from '@/dev/fakes/files';
import { storedValues } from '@/dev/fakes/keyValue';
import photoLibrary, { nextChoice } from '@/dev/fakes/photoLibrary';
import { temporaryPicture } from '@/dev/fakes/pictures';
import { thumbnailPathOf } from '@/rules/photoPaths';
import { openJournal } from '@/stores/journalLifecycle';
import { commitEdit } from '@/stores/journalStore';
import { createPhotoActions } from '@/stores/photoActions';
import { aGift, aPhoto } from '@/test/support/records';

/** Pictures are told apart by their width. One with no width cannot be read. */
const picture = (width, fields = {}) => ({
  uri: temporaryPicture({ width, height: 300 }),
  name: `${width}.jpg`,
  ...fields,
});

function anEditor(beforeLeavingApp = async () => {}) {
  let photos = [];
  const getPhotos = () => photos;
  const actions = createPhotoActions({
    getPhotos,
    setPhotos: (next) => (photos = next),
    beforeLeavingApp,
  });
  return {
    ...actions,
    getPhotos,
    state: actions.store.getState,
    widths: () => photos.map(({ width }) => width),
    pick: (...pictures) => {
      nextChoice.push(...pictures);
      return actions.choose();
    },
  };
}

function expectOnlyFilesOf(photos) {
  const paths = photos.flatMap(({ filePath }) => [filePath, thumbnailPathOf(filePath)]);
  expect([...storedFiles.keys()].sort()).toEqual(paths.sort());
  expect(temporaryFiles.size).toBe(0);
}

beforeEach(async () => {
  faults.clear();
  [storedValues, storedFiles, temporaryFiles].forEach((map) => map.clear());
  await openJournal();
});

test('a picture is stored at 2048 with a thumbnail, and its copy is deleted', async () => {
  const editor = anEditor();
  await editor.pick({ uri: temporaryPicture({ width: 4000, height: 3000 }) });
  expect(await editor.whenIdle()).toBe(true);
  expect([...storedFiles.values()]).toEqual(['picture2048x1536', 'picture512x384']);
  expectOnlyFilesOf(editor.getPhotos());
});

test('a refusal fails only the wait that it fell in', async () => {
  const editor = anEditor();
  editor.add([picture(1), picture(0), picture(2, { bytes: 100_000_001 }), picture(3)]);
  expect(await editor.whenIdle()).toBe(false);
  expect(await editor.whenIdle()).toBe(true);
  expect(editor.widths()).toEqual([1, 3]);
  expect(editor.state().refusals).toEqual([
    { reason: 'unreadable', name: '0.jpg' },
    { reason: 'tooLarge', name: '2.jpg' },
  ]);
});

test('a refused picture gives its place to one that would have been left out', async () => {
  const editor = anEditor();
  editor.add(Array.from({ length: 13 }, (_, width) => picture(width)));
  await editor.whenIdle();
  expect(editor.widths()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  expect(editor.state().leftOut).toBe(2);
  expectOnlyFilesOf(editor.getPhotos());
});

test('messages outlast a cancelled choice, and go with the next real one', async () => {
  const editor = anEditor();
  await editor.pick(picture(0));
  await editor.whenIdle();
  await editor.pick();
  expect(editor.state().refusals).toHaveLength(1);
  await editor.pick(picture(1));
  await editor.whenIdle();
  expect(editor.state().refusals).toEqual([]);
});

test('Save waits for a picker that has closed but is still fetching its photos', async () => {
  const editor = anEditor();
  let handOver;
  jest
    .spyOn(photoLibrary, 'choose')
    .mockReturnValueOnce(new Promise((resolve) => (handOver = resolve)));
  void editor.choose();
  const saved = editor.whenIdle().then(editor.widths);
  await new Promise(setImmediate);
  handOver([picture(1)]);
  expect(await saved).toEqual([1]);
});

test('neither broken EXIF nor a draft that cannot be saved keeps a photo out', async () => {
  const fail = () => Promise.reject(new Error('no'));
  const editor = anEditor(fail);
  await editor.pick(picture(1, { readExifTime: fail }));
  expect(await editor.whenIdle()).toBe(true);
  expect(editor.widths()).toEqual([1]);
});

test('pictures that finish or arrive after the editor has gone are deleted', async () => {
  const editor = anEditor();
  const close = editor.open();
  editor.add([picture(1), picture(2)]);
  const idle = editor.whenIdle();
  close();
  await editor.pick(picture(3));
  expect(await idle).toBe(false);
  expect(editor.widths()).toEqual([]);
  expectOnlyFilesOf([]);
});

test('a photo that is removed while its gift is being saved keeps its files', async () => {
  const editor = anEditor();
  editor.add([picture(1)]);
  await editor.whenIdle();
  const [photo] = editor.getPhotos();
  const gift = aGift({ photoIds: [photo.id] });
  const put = { gifts: [gift], photos: [aPhoto({ ...photo, giftId: gift.id })] };
  await Promise.all([commitEdit(() => ({ put })), editor.remove(photo)]);
  expectOnlyFilesOf([photo]);
});

describe.each(FAULT_KINDS)('a write that is %s', (kind) => {
  test.each([0, 1, 2, 3])('at step %i leaves the form with whole photos only', async (step) => {
    const editor = anEditor();
    faults.failWrite(step, kind);
    editor.add([picture(1), picture(2)]);
    await editor.whenIdle();
    const { refusals } = editor.state();
    expect(editor.widths().length + refusals.length).toBe(2);
    expect(refusals.every(({ reason }) => reason === 'noSpace')).toBe(true);
    for (const { filePath, width } of editor.getPhotos()) {
      expect(storedFiles.get(filePath)).toBe(`picture${width}x300`);
    }
    expect(temporaryFiles.size).toBe(0);
  });
});

test('whatever the user does meanwhile, the files are those of at most ten photos', async () => {
  const step = fc.tuple(
    fc.constantFrom('add', 'remove', 'withdraw', 'move'),
    fc.nat(7),
    fc.nat(150),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 20 }), async (steps) => {
      storedFiles.clear();
      const editor = anEditor();
      for (const [action, number, pause] of steps) {
        const [photo, waiting] = [editor.getPhotos()[number], editor.state().queue[number]];
        if (action === 'add') editor.add(Array.from({ length: number }, (_, at) => picture(at)));
        if (action === 'remove' && photo) await editor.remove(photo);
        if (action === 'move' && photo) editor.move(photo.id, 0);
        if (action === 'withdraw' && waiting) editor.withdraw(waiting);
        for (let tick = 0; tick < pause; tick++) await Promise.resolve();
      }
      await editor.whenIdle();
      expect(editor.getPhotos().length).toBeLessThanOrEqual(10);
      expectOnlyFilesOf(editor.getPhotos());
    }),
  );
});
