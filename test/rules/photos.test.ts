import fc from 'fast-check';

import { dayOfExifTime, isTooLarge, thumbnailSideFor, withPhotoMoved } from '@/rules/photos';

const TODAY = '2026-11-14';

test.each([
  ['2021:03:14 23:59:59', '2021-03-14'],
  ['2021-03-14T00:00:00+09:00', '2021-03-14'],
  ['2024:02:29 12:00:00', '2024-02-29'],
  ['2026:11:14 23:00:00', TODAY],
  ['2026:11:15 00:00:00', undefined],
  ['2023:02:29 12:00:00', undefined],
  ['0000:00:00 00:00:00', undefined],
  ['0001:01:01 00:00:00', undefined],
  ['    :  :     :  :  ', undefined],
  [1615766399, undefined],
  [undefined, undefined],
])('the EXIF time %p offers %p', (exifTime, day) => {
  expect(dayOfExifTime(exifTime, TODAY)).toBe(day);
});

test('a picture may be exactly 100 MB', () => {
  expect([100_000_000, 100_000_001].map(isTooLarge)).toEqual([false, true]);
});

test.each([
  [2048, 2048, 384],
  [2048, 1536, 512],
  [1536, 2048, 512],
  [2048, 1, 960],
])('a photo of %i × %i has a thumbnail %i long', (width, height, side) => {
  expect(thumbnailSideFor({ width, height })).toBe(side);
});

test('a moved photo lands in its place, and the others keep their order', () => {
  const lists = fc.uniqueArray(fc.uuid(), { minLength: 1, maxLength: 10 });
  fc.assert(
    fc.property(lists, fc.nat(), fc.nat(), (ids, from, to) => {
      const [id, place] = [ids[from % ids.length], to % ids.length];
      const moved = withPhotoMoved(
        ids.map((each) => ({ id: each })),
        id,
        place,
      ).map((photo) => photo.id);
      expect(moved.splice(place, 1)).toEqual([id]);
      expect(moved).toEqual(ids.filter((each) => each !== id));
    }),
  );
});
