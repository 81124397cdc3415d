import batchTotals from '@/rules/entry/batchTotals';
import checkedEntrySchema from '@/rules/entry/checkedEntrySchema';
import earlierTwin from '@/rules/entry/earlierTwin';
import personMeant from '@/rules/entry/personMeant';
import quickAmounts from '@/rules/entry/quickAmounts';
import recentChoices from '@/rules/entry/recentChoices';
import { entryOfGift } from '@/rules/entry/startingEntries';
import { afterSaving, anEntry, TODAY } from '@/test/support/entries';
import { aGift, aJournal, aLabel, aPerson } from '@/test/support/records';

const savedGift = (fields) => afterSaving(aJournal(), anEntry(fields)).timeline[0];

describe('a typed name', () => {
  const names = [
    '김민',
    '김민수',
    'Sato Mei',
    '佐藤 芽衣',
    'José',
    'ゆき',
    'Li An',
    '张伟',
    '张伟',
  ];
  const { people } = aJournal({ people: names.map((name) => aPerson({ name })) });
  const meaning = (personName, personChoice = null) => {
    const meant = personMeant(people, { personName, personChoice });
    return meant.person?.name ?? meant.kind;
  };

  test.each([
    ['김민', '김민'],
    [' 김민수 ', '김민수'],
    ['김민수'.normalize('NFD'), '김민수'],
    ['sato  mei', 'Sato Mei'],
    ['Ｓａｔｏ　Ｍｅｉ', 'Sato Mei'],
    ['佐藤芽衣', '佐藤 芽衣'],
    ['佐藤　芽衣', '佐藤 芽衣'],
    ['김', 'new'],
    ['Sato', 'new'],
    ['Jose', 'new'],
    ['ユキ', 'new'],
    ['Lian', 'new'],
    ['张伟', 'namesakes'],
    ['　 ', 'nobody'],
  ])('%s means %s', (typed, expected) => expect(meaning(typed)).toBe(expected));

  test('is a new person when the user asks for one', () =>
    expect(meaning('张伟', 'new')).toBe('new'));
});

describe('a saved entry', () => {
  test.each([
    [{ date: TODAY }, 'done'],
    [{ date: '2026-11-15' }, 'planned'],
    [{ date: '2026-11-15', chosenStatus: 'done' }, 'done'],
    [{ date: '2020-01-01', chosenStatus: 'planned' }, 'planned'],
  ])('with %j is %s', (fields, status) => expect(savedGift(fields).status).toBe(status));

  test.each([
    [{ date: '2026-01-01' }, '2026-11-21'],
    [{ date: '2026-12-28' }, '2027-01-04'],
    [{ chosenThankYouDue: '2026-11-17' }, '2026-11-17'],
    [{ direction: 'given' }, undefined],
  ])('with %j has its thank-you due on %s', (fields, due) =>
    expect(savedGift({ thankYouState: 'pending', ...fields }).thankYouDue).toBe(due),
  );

  test('can be reminded on the day itself', () => {
    expect(savedGift({ hasReminder: true, reminderDaysBefore: 0 }).reminderDaysBefore).toBe(0);
    expect(savedGift({ hasReminder: false }).reminderDaysBefore).toBeUndefined();
  });

  test('has its text trimmed and composed', () =>
    expect(savedGift({ title: ' か\u3099 ', notes: '\nnote\n' })).toMatchObject({
      title: 'が',
      notes: 'note',
    }));

  test('takes the shop that already has its name', () => {
    const shop = aLabel({ kind: 'shop', name: 'Café Kotori' });
    const entry = anEntry({ shop: { kind: 'shop', name: 'cafe　KOTORI' } });
    const journal = afterSaving(aJournal({ labels: [shop] }), entry);
    expect([journal.labels.size, journal.timeline[0].shopLabelId]).toEqual([1, shop.id]);
  });

  test('gives the label for new people to nobody else', () => {
    const entry = anEntry({
      personName: 'Mei',
      newPersonLabel: { kind: 'relationship', name: 'Work' },
    });
    expect(afterSaving(aJournal({ people: [aPerson({ name: 'Mei' })] }), entry).labels.size).toBe(
      0,
    );
    expect(afterSaving(aJournal(), entry).people.all()[0].labelIds).toHaveLength(1);
  });

  test('that is no longer received loses its return gifts', () => {
    const received = aGift({ direction: 'received' });
    const answer = aGift({ returnForId: received.id });
    const journal = aJournal({ gifts: [received, answer] });
    const after = afterSaving(journal, { ...entryOfGift(journal, received), direction: 'given' });
    expect(after.gifts.get(answer.id).returnForId).toBeUndefined();
  });
});

test('every fault in an entry is named at once, and lengths count characters', () => {
  const problemsOf = (fields) => {
    const { error } = checkedEntrySchema(aJournal).safeParse(anEntry(fields));
    return Object.fromEntries((error?.issues ?? []).map(({ path, message }) => [path[0], message]));
  };
  expect(problemsOf({ title: '𠮷'.repeat(80), personName: '🎁'.repeat(60) })).toEqual({});
  expect(
    problemsOf({
      title: ' ',
      personName: 'n'.repeat(61),
      amount: '-5',
      date: '0026-11-14',
      notes: 'n'.repeat(2001),
      thankYouState: 'pending',
      chosenThankYouDue: '',
    }),
  ).toEqual({
    title: 'required',
    personName: 'tooLong',
    amount: 'negative',
    date: 'notADay',
    notes: 'tooLong',
    chosenThankYouDue: 'notADay',
  });
});

describe('the question about a gift entered twice', () => {
  const person = aPerson({ name: 'Mei' });
  const first = aGift({ personId: person.id, direction: 'received', date: TODAY, amount: '30000' });
  const second = aGift({ ...first, id: aGift().id });
  const journal = aJournal({ people: [person], gifts: [first] });

  test.each([
    [{}, true],
    [{ amount: '3万1千' }, false],
    [{ amount: '' }, false],
    [{ currency: 'KRW' }, false],
    [{ direction: 'given' }, false],
    [{ date: '2026-11-13' }, false],
    [{ personChoice: 'new' }, false],
  ])('with %j is %s', (fields, isAsked) => {
    const entry = anEntry({ personName: 'Mei', amount: '3万', ...fields });
    expect(earlierTwin(journal, entry)).toBe(isAsked ? first : undefined);
  });

  test('is not asked again when one of two accepted twins is edited', () => {
    const both = aJournal({ people: [person], gifts: [first, second] });
    expect(earlierTwin(both, entryOfGift(both, second))).toBeUndefined();
  });
});

describe('quick amounts', () => {
  const giftsOf = (...amounts) => amounts.map((amount) => aGift({ amount }));

  test.each([
    ['JPY', ['3000', '5000', '10000', '30000']],
    ['KRW', ['50000', '100000', '200000']],
    ['CNY', ['200', '500', '600', '1000']],
    ['USD', ['20', '50', '100']],
  ])('start from what is customary in %s', (currency, amounts) =>
    expect(quickAmounts([], currency)).toEqual(amounts),
  );

  test('become the five most frequent in the currency', () => {
    const gifts = giftsOf('1', '900', '900', '80', '80', '7', '7', '6000', '6000', '50', '50');
    expect(quickAmounts(gifts, 'JPY')).toEqual(['7', '50', '80', '900', '6000']);
    expect(quickAmounts(gifts, 'USD')).toEqual(['20', '50', '100']);
  });
});

test('recent choices follow the order of entry, not the dates', () => {
  const [early, late] = [aPerson({ name: 'Early' }), aPerson({ name: 'Late' })];
  const gifts = [
    aGift({ title: 'First', personId: early.id, date: '2026-01-01' }),
    aGift({ title: 'Second', personId: late.id, date: '2001-01-01', direction: 'received' }),
  ];
  const newcomer = aPerson({ name: 'Newcomer' });
  expect(recentChoices(aJournal({ people: [early, late, newcomer], gifts }))).toMatchObject({
    direction: 'received',
    titles: ['Second', 'First'],
    people: [newcomer, late, early],
  });
});

test('a batch is summed by currency and direction, plans included', () => {
  const gifts = [
    aGift({ amount: '0.1', currency: 'USD' }),
    aGift({ amount: '0.2', currency: 'USD', status: 'planned' }),
    aGift({ amount: '500', direction: 'received' }),
    aGift({ currency: 'KRW' }),
  ];
  expect(batchTotals(gifts)).toEqual([
    { direction: 'given', currency: 'USD', amount: '0.3' },
    { direction: 'received', currency: 'JPY', amount: '500' },
  ]);
});
