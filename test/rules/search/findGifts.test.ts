import fc from 'fast-check';

import { applyChange } from '@/rules/journal';
import { findGifts } from '@/rules/search/findGifts';
import { loadPinyinKeys } from '@/services/search/pinyinService';
import { aGift, aJournal, aLabel, aPerson } from '@/test/support/records';
import foldText from '@/utils/foldText';

const MARKUP = '<b>{{count}}</b> $t(x) .*';

const club = aLabel({ kind: 'organization', name: 'Chess Club' });
const shop = aLabel({ kind: 'shop', name: 'ミツコシ' });
const minsu = aPerson({ name: '김민수', labelIds: [club.id] });
const wei = aPerson({ name: '张伟' });
const hanako = aPerson({ name: '佐藤花子', reading: 'さとうはなこ' });
const journal = aJournal({
  labels: [club, shop],
  people: [minsu, wei, hanako],
  gifts: [
    aGift({ title: 'ご祝儀', personId: hanako.id, amount: '30000', occasion: 'wedding' }),
    aGift({ title: '축의금', personId: minsu.id, amount: '55000', currency: 'KRW' }),
    aGift({ title: 'Tea', personId: wei.id, amount: '12.50', currency: 'USD', notes: 'pot\nblue' }),
    aGift({ title: 'Scarf', personId: hanako.id, amount: '130000', shopLabelId: shop.id }),
    aGift({ title: MARKUP, notes: '가방 멋진 선물, 고마서 ㅋㅋㅠㅠ' }),
  ].reverse(),
});

const occasionName = (occasion) => (occasion === 'wedding' ? '結婚' : 'その他');

const search = (within, query, pinyinKeys) =>
  findGifts({ ...within, occasionName, pinyinKeys }, within.timeline, query);

const titlesFound = (...args) => search(...args).map((gift) => gift.title);

test.each([
  ['ＴＥＡ', ['Tea']],
  ['blue', ['Tea']],
  ['佐藤', ['Scarf', 'ご祝儀']],
  ['ハナコ', ['Scarf', 'ご祝儀']],
  ['chess', ['축의금']],
  ['みつこし', ['Scarf']],
  ['結婚', ['ご祝儀']],
  ['ㄱㅁㅅ', ['축의금']],
  ['축으', ['축의금']],
  ['ㅠㅠ', [MARKUP]],
  ['zw', ['Tea']],
  ['さとう scarf', ['Scarf']],
  ['さとう blue', []],
  ['teapot', []],
  ['30000', ['ご祝儀']],
  ['30,0', ['ご祝儀']],
  ['30,000 JP', ['ご祝儀']],
  ['30,000 JPY', ['ご祝儀']],
  ['30,000 USD', []],
  ['￥３０，０００', ['ご祝儀']],
  ['3万', ['ご祝儀']],
  ['三万円 佐藤', ['ご祝儀']],
  ['3만원', []],
  ['5만 5천 원', ['축의금']],
  ['$12.5', ['Tea']],
  ['12,50', ['Tea']],
  ['usd', ['Tea']],
  [MARKUP, [MARKUP]],
  ['.*', [MARKUP]],
  ['.+', []],
  ['[가', []],
  ['\\', []],
])('%j finds %j', async (query, titles) => {
  expect(titlesFound(journal, query, await loadPinyinKeys())).toEqual(titles);
});

test('a blank query gives the list itself', () => {
  expect(search(journal, '  ')).toBe(journal.timeline);
});

test('an edit to a gift, a person or a label shows in the next search', () => {
  const query = '축의금 김민수 chess';
  const [gift] = search(journal, query);
  const edited = applyChange(journal, {
    put: {
      gifts: [{ ...gift, title: 'Envelope' }],
      people: [{ ...minsu, name: 'Minsu' }],
      labels: [{ ...club, name: 'Choir' }],
    },
  });
  expect(query.split(' ').flatMap((word) => search(edited, word))).toEqual([]);
  expect(titlesFound(edited, 'envelope minsu choir')).toEqual(['Envelope']);
});

test('a gift is found by its own title, whatever that holds', () => {
  const titles = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'가값밋ㄱㅅㄳㅏㆍさt1万 \\^$.*+?()[]{}|-') }),
  );
  fc.assert(
    fc.property(titles, (title) => {
      expect(titlesFound(aJournal({ gifts: [aGift({ title })] }), title)).toEqual([title]);
    }),
  );
});

test('the result is that of looking for every word in each field of each gift', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'aÁoかカが张.* '), maxLength: 5 });
  const rows = fc.array(
    fc.record({
      title: texts,
      notes: texts,
      name: texts,
      reading: texts,
      label: texts,
      shop: texts,
    }),
  );
  fc.assert(
    fc.property(rows, texts, (fieldsOfGifts, query) => {
      const records = { gifts: [], people: [], labels: [] };
      const expected = [];
      for (const fields of fieldsOfGifts) {
        const [label, shopLabel] = [fields.label, fields.shop].map((name) => aLabel({ name }));
        const person = aPerson({
          name: fields.name,
          reading: fields.reading,
          labelIds: [label.id],
        });
        const gift = aGift({
          title: fields.title,
          notes: fields.notes,
          personId: person.id,
          shopLabelId: shopLabel.id,
        });
        records.labels.push(label, shopLabel);
        records.people.push(person);
        records.gifts.push(gift);
        const holds = (word) =>
          Object.values(fields).some((field) => foldText(field).includes(foldText(word)));
        if (query.split(' ').every(holds)) expected.unshift(gift);
      }
      expect(search(aJournal(records), query)).toEqual(expected);
    }),
  );
});
