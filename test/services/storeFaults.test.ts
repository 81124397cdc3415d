import { FAULT_KINDS, faults } from '@/dev/fakes/faults';
import files, { storedFiles } from '@/dev/fakes/files';
import { storedValues } from '@/dev/fakes/keyValue';
import { entryOfGift } from '@/rules/entry/startingEntries';
import { thumbnailPathOf } from '@/rules/photoPaths';
import { decodeRoot, ROOT_KEY, shardKeysOf } from '@/services/storage/storeFormat';
import { removeGift, saveEntry } from '@/stores/giftActions';
import { changeSettings, currentJournal, newPhotoPath } from '@/stores/journalStore';
import { backgroundWork, contentOf, restart, startWith } from '@/test/support/device';
import { anEntry } from '@/test/support/entries';
import { aGift, aJournal, anId, aPerson, aPhoto } from '@/test/support/records';

const person = aPerson();
const giftId = anId();
const photos = [aPhoto({ giftId }), aPhoto({ giftId })];
const gift = aGift({
  id: giftId,
  direction: 'received',
  personId: person.id,
  photoIds: photos.map(({ id }) => id),
});
const before = aJournal({
  people: [person],
  gifts: [gift, aGift({ title: 'Return gift', returnForId: giftId })],
  photos,
});

async function aStoredPicture() {
  const filePath = newPhotoPath();
  await files.writeBase64(filePath, btoa('a whole photo'));
  await files.writeBase64(thumbnailPathOf(filePath), btoa('its thumbnail'));
  return { id: anId(), filePath, width: 4, height: 3 };
}

const EDITS = {
  adding: async () =>
    saveEntry(
      anEntry({
        personName: 'Sato Mei',
        shop: { kind: 'shop', name: 'Kotori' },
        photos: [await aStoredPicture(), await aStoredPicture()],
      }),
    ),
  editing: async () => {
    const entry = entryOfGift(currentJournal(), gift);
    const kept = [entry.photos[1], await aStoredPicture()];
    return saveEntry({
      ...entry,
      title: 'Teapot',
      personName: 'Ken',
      personChoice: null,
      photos: kept,
    });
  },
  deleting: () => removeGift(giftId),
};

/** What a journal says, without the ids and times that differ from run to run. */
const storyOf = (journal) => ({
  gifts: journal.timeline.map((each) => [
    each.title,
    journal.people.get(each.personId)?.name,
    journal.labels.get(each.shopLabelId)?.name,
    each.photoIds.length,
    each.returnForId,
  ]),
  counts: [journal.people.size, journal.labels.size, journal.photos.size],
});

describe.each(Object.entries(EDITS))('%s a gift', (_name, edit) => {
  test.each(FAULT_KINDS)('leaves the old journal or the new when a write is %s', async (kind) => {
    await startWith(before);
    faults.clear();
    const after = storyOf(await edit());
    await backgroundWork();
    const writes = faults.writeCount();
    const outcomes = new Set();

    for (let failing = 0; failing < writes; failing += 1) {
      await startWith(before);
      faults.failWrite(failing, kind);
      const wasReported = await edit().then(
        () => true,
        () => false,
      );
      expect(storyOf(currentJournal())).toEqual(wasReported ? after : storyOf(before));

      const { status, journal } = await restart();
      expect(status).toBe('ready');
      if (wasReported) expect(storyOf(journal)).toEqual(after);
      else expect(contentOf(journal)).toEqual(contentOf(before));
      outcomes.add(wasReported);

      const named = journal.photos.all().map(({ filePath }) => filePath);
      const onDisk = [...storedFiles.keys()].filter(
        (path) => !named.map(thumbnailPathOf).includes(path),
      );
      expect(onDisk.sort()).toEqual(named.sort());
      const root = decodeRoot(storedValues.get(ROOT_KEY));
      expect([...storedValues.keys()].sort()).toEqual([ROOT_KEY, ...shardKeysOf(root)].sort());
    }
    expect(outcomes).toEqual(new Set([false, true]));
  });
});

test.each(FAULT_KINDS)(
  'a save after one whose commit was %s stores what the screen shows',
  async (kind) => {
    await startWith(before);
    faults.failWrite(1, kind);
    const [{ status }] = await Promise.allSettled([saveEntry(anEntry({ personName: 'Sato Mei' }))]);
    expect(status).toBe(kind === 'landed' ? 'fulfilled' : 'rejected');
    faults.clear();
    const shown = await changeSettings({ currency: 'KRW' });
    expect(contentOf((await restart()).journal)).toEqual(contentOf(shown));
  },
);
