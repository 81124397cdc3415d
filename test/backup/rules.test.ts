import fc from 'fast-check';

import { nameNotAmong } from '@/rules/backup/fileNames';
import isBackupDue from '@/rules/backup/isBackupDue';
import { base64LengthOf, isPaddedBase64 } from '@/rules/backup/layout';
import { isPassword, passwordDigits } from '@/rules/backup/password';
import { aGift, aJournal } from '@/test/support/records';
import { localInstantOn } from '@/utils/days';

describe('the nudge', () => {
  test.each([
    [0, undefined, false],
    [9, undefined, false],
    [10, undefined, true],
    [10, '2025-03-31', false],
    [10, '2025-03-01', false],
    [10, '2025-02-28', true],
    [0, '2025-02-28', true],
  ])('on 31 March, with %i gifts and the last backup on %s: %s', (count, day, isDue) => {
    for (const time of ['00:00', '23:59']) {
      const journal = aJournal({
        gifts: Array.from({ length: count }, () => aGift()),
        settings: { lastBackupAt: day && localInstantOn(day, time).toISOString() },
      });
      expect(isBackupDue(journal, '2025-03-31')).toBe(isDue);
    }
  });
});

describe('a password', () => {
  test.each([
    ['００７９１３', '007913'],
    ['00７9１3', '007913'],
    [' 007-913\n', '007913'],
    ['0079131', '007913'],
    ['a0.一①²٣', '0'],
  ])('typed as %j is %j', (typed, kept) => expect(passwordDigits(typed)).toBe(kept));

  test('field never holds anything but up to six ASCII digits', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary' }),
        fc.stringMatching(/^[0-9０-９a-c ]*$/),
        (any, digits) => {
          expect(passwordDigits(any + digits)).toMatch(/^[0-9]{0,6}$/);
        },
      ),
    );
  });

  test('is exactly six digits', () => {
    expect(['000000', '00000', '0000000', '00000a', '00000\n', ''].filter(isPassword)).toEqual([
      '000000',
    ]);
  });
});

describe('base64', () => {
  test('of any bytes passes, and has the length foreseen', () => {
    fc.assert(
      fc.property(fc.uint8Array(), (bytes) => {
        const text = Buffer.from(bytes).toString('base64');
        expect([isPaddedBase64(text), base64LengthOf(bytes.length)]).toEqual([true, text.length]);
      }),
    );
  });

  test.each(['QQ', 'Q===', 'QQ=Q', 'QQ==QQ==', 'QUJ\n', 'QU-_', 'QUJé'])('%j does not', (text) => {
    expect(isPaddedBase64(text)).toBe(false);
  });
});

test('a second backup of one day gets a number', () => {
  expect(nameNotAmong(['b.ribbonbook'], 'a.ribbonbook')).toBe('a.ribbonbook');
  expect(nameNotAmong(['a.ribbonbook', 'a-2.ribbonbook'], 'a.ribbonbook')).toBe('a-3.ribbonbook');
});
