import fc from 'fast-check';

import afterCheckedChange from '@/rules/afterCheckedChange';
import { labelAdded, labelMoved, labelRemoved, labelRenamed } from '@/rules/labelActions';
import { labelsOfKinds } from '@/rules/labelChoices';
import { personRemoved, personSaved } from '@/rules/people/personActions';
import { personEntryOf } from '@/rules/people/personEntry';
import { tableWithBrokenReference } from '@/rules/references';
import { aGift, aJournal, aLabel, anId, aPerson, aPhoto } from '@/test/support/records';

const context = { now: '2025-06-15T03:00:00.000Z', today: '2025-06-15', newId: anId };

const edited = (journal, rule, ...rest) =>
  afterCheckedChange(journal, rule(journal, ...rest, context));

const namesIn = (journal, kind) => labelsOfKinds(journal.labels, kind).map(({ name }) => name);

const brokenTableIn = (journal) =>
  tableWithBrokenReference(journal, {
    people: journal.people.all(),
    gifts: journal.gifts.all(),
    photos: journal.photos.all(),
  });

/** Few records, tightly linked: an index past the end of a list stands for no link. */
const tangledJournals = fc
  .tuple(
    fc.array(fc.subarray([0, 1, 2]), { minLength: 1, maxLength: 3 }),
    fc.array(fc.tuple(fc.nat(3), fc.nat(2), fc.nat(6), fc.nat(2))),
  )
  .map(([labelPicks, giftPicks]) => {
    const labels = ['relationship', 'relationship', 'organization', 'shop', 'shop'].map(
      (kind, index) => aLabel({ kind, name: `Label ${index}` }),
    );
    const people = labelPicks.map((picks) =>
      aPerson({ labelIds: picks.map((pick) => labels[pick].id) }),
    );
    const gifts = [];
    for (const [person, shop, answered, photoCount] of giftPicks) {
      const links = {
        personId: people[person]?.id,
        shopLabelId: labels[3 + shop]?.id,
        returnForId: gifts[answered]?.id,
        photoIds: Array.from({ length: photoCount }, anId),
      };
      gifts.push(aGift(links));
    }
    const photos = gifts.flatMap((gift) =>
      gift.photoIds.map((id) => aPhoto({ id, giftId: gift.id })),
    );
    return { journal: aJournal({ labels, people, gifts, photos }), labels, people };
  });

describe('saving a person', () => {
  const born = { birthdayPrecision: 'full', birthYear: 1990, birthMonth: 3, birthDay: 14 };

  test.each([
    ['monthDay', { birthMonth: 3, birthDay: 14 }],
    ['month', { birthMonth: 3 }],
    ['none', {}],
  ])('a full birthday changed to %s keeps only what that needs', (birthdayPrecision, kept) => {
    const person = aPerson();
    const journal = aJournal({ people: [{ ...person, ...born }] });
    const entry = {
      ...personEntryOf(journal.labels, person),
      birthday: { ...born, birthdayPrecision },
    };
    expect(edited(journal, personSaved, person.id, entry).people.all()).toEqual([
      { ...person, birthdayPrecision, ...kept, updatedAt: context.now },
    ]);
  });

  test('twice makes one person, and each new label once', () => {
    const family = aLabel();
    const journal = aJournal({ labels: [family] });
    const labels = [
      { kind: 'relationship', name: 'ＦＡＭＩＬＹ' },
      { kind: 'organization', name: 'Choir' },
    ];
    const entry = { ...personEntryOf(journal.labels), name: 'Mei', labels };
    const id = anId();
    const saved = edited(edited(journal, personSaved, id, entry), personSaved, id, entry);
    const [choir] = labelsOfKinds(saved.labels, 'organization');
    expect(saved.labels.size).toBe(2);
    expect(saved.people.all()).toMatchObject([{ labelIds: [family.id, choir.id] }]);
  });
});

describe('deleting leaves no reference to a record that is gone', () => {
  test('a person whose gifts are kept', () => {
    fc.assert(
      fc.property(tangledJournals, ({ journal, people: [person] }) => {
        const after = edited(journal, personRemoved, person.id, 'keepGifts');
        expect(brokenTableIn(after)).toBeUndefined();
        expect(after.people.size).toBe(journal.people.size - 1);
        expect(after.photos).toBe(journal.photos);
        const orphaned = { personId: undefined, updatedAt: context.now };
        expect(after.timeline).toEqual(
          journal.timeline.map((gift) => ({
            ...gift,
            ...(gift.personId === person.id && orphaned),
          })),
        );
      }),
    );
  });

  test('a person with their gifts and photos', () => {
    fc.assert(
      fc.property(tangledJournals, ({ journal, people: [person] }) => {
        const after = edited(journal, personRemoved, person.id, 'deleteGifts');
        const others = journal.timeline.filter((gift) => gift.personId !== person.id);
        expect(brokenTableIn(after)).toBeUndefined();
        expect(after.people.size).toBe(journal.people.size - 1);
        expect(after.timeline.map(({ id }) => id)).toEqual(others.map(({ id }) => id));
        expect(after.photos.size).toBe(others.flatMap((gift) => gift.photoIds).length);
      }),
    );
  });

  test('a label', () => {
    const usesIn = ({ people, timeline }) =>
      [
        ...people.all().flatMap(({ id, labelIds }) => labelIds.map((label) => `${id} ${label}`)),
        ...timeline.flatMap(({ id, shopLabelId }) => (shopLabelId ? `${id} ${shopLabelId}` : [])),
      ].sort();
    fc.assert(
      fc.property(tangledJournals, fc.nat(4), ({ journal, labels }, pick) => {
        const { id } = labels[pick];
        const after = edited(journal, labelRemoved, id);
        expect(brokenTableIn(after)).toBeUndefined();
        expect(after.labels.size).toBe(4);
        expect(after.gifts.size).toBe(journal.gifts.size);
        expect(usesIn(after)).toEqual(usesIn(journal).filter((use) => !use.endsWith(id)));
      }),
    );
  });
});

describe('labels', () => {
  test('a name is unique within its kind, however it is typed', () => {
    const [cafe, bakery] = ['カフェ', 'Bakery'].map((name) => aLabel({ kind: 'shop', name }));
    const journal = aJournal({ labels: [cafe, bakery] });
    const shopsAfter = (...edit) => namesIn(edited(journal, ...edit), 'shop');
    expect(shopsAfter(labelAdded, 'shop', 'かふぇ')).toEqual(['カフェ', 'Bakery']);
    expect(shopsAfter(labelAdded, 'shop', 'Deli')).toEqual(['カフェ', 'Bakery', 'Deli']);
    expect(shopsAfter(labelRenamed, bakery.id, 'ｶﾌｪ')).toEqual(['カフェ', 'Bakery']);
    expect(shopsAfter(labelRenamed, bakery.id, 'BAKERY')).toEqual(['カフェ', 'BAKERY']);
    expect(edited(journal, labelAdded, 'organization', 'Bakery').labels.size).toBe(3);
  });

  test('a moved label lands where asked, and the rest keep their order', () => {
    const sortOrders = fc.array(fc.integer({ min: -3, max: 9 }), { minLength: 1 });
    const moves = fc.integer({ min: -12, max: 12 });
    fc.assert(
      fc.property(sortOrders, moves, (orders, places) => {
        const labels = orders.map((sortOrder, index) => aLabel({ name: `${index}`, sortOrder }));
        const journal = aJournal({ labels });
        const before = namesIn(journal, 'relationship');
        const after = namesIn(edited(journal, labelMoved, labels[0].id, places), 'relationship');
        const wanted = before.indexOf('0') + places;
        expect(after.indexOf('0')).toBe(Math.min(labels.length - 1, Math.max(0, wanted)));
        expect(after.filter(Number)).toEqual(before.filter(Number));
      }),
    );
  });
});
