import { readAmount } from '@/rules/amounts/readAmount';

import typedAmounts from './typed-amounts.json';

const READING_FOR_ERROR = {
  'more than 12 digits': { problem: 'tooLarge' },
  'below zero': { problem: 'negative' },
  'the currency has no decimals': { problem: 'noDecimals' },
  'the currency has two decimals': { problem: 'twoDecimals' },
  'ambiguous: 50 or 50,000': { problem: 'ambiguous', readings: ['50', '50000'] },
  'ambiguous: 1.50 or 1,500': { problem: 'ambiguous', readings: ['1.5', '1500'] },
  'ambiguous: 12,000 or 10,002': { problem: 'ambiguous', readings: ['12000', '10002'] },
  'the sign belongs to another currency': { problem: 'otherCurrency' },
  'not an amount': { problem: 'notAnAmount' },
};

/** Rows of a currency, a result and the texts that give it, as one case for each text. */
const casesOf = (rows) =>
  rows.flatMap(([currency, result, ...texts]) => texts.map((text) => [text, currency, result]));

test.each(typedAmounts)(
  'the model-labelled $typed in $currency',
  ({ typed, currency, amount, error }) => {
    expect(readAmount(typed, currency)).toEqual(
      error ? READING_FOR_ERROR[error] : { amount: amount ?? undefined },
    );
  },
);

test.each(
  casesOf([
    [
      'JPY',
      '30000',
      '三万円',
      '金参萬円也',
      '金 参萬圓 也',
      '金三〇、〇〇〇円',
      '３万',
      '30千円',
      '3 万 円',
    ],
    [
      'JPY',
      '3000',
      '￥３，０００－',
      '¥3,000ー',
      '¥3,000.-',
      '\\3,000',
      '3、000',
      '3000円。',
      '3000 yen',
      'JP¥3,000',
      '3,000円（税込）',
      '¥3,000円',
      '003000',
    ],
    ['JPY', '10500', '1万500', '一万五百', '1万0500'],
    ['JPY', '120000000', '1億2000万', '1.2億', '一億二千万', '1億2,000万円'],
    ['KRW', '55000', '5만 5천원', '5만5000', '오만오천원', '5.5만', '55,000 원', '￦55,000'],
    [
      'KRW',
      '50000',
      '오만원',
      '일금 오만원정',
      '金五萬圓整',
      '50,000원정',
      '오만원'.normalize('NFD'),
    ],
    ['KRW', '10000', '만원', '만', '일만 원'],
    ['KRW', '100000', '십만원', '10만'],
    ['KRW', '150000000', '1억 5천만', '일억오천만원'],
    [
      'CNY',
      '2000',
      '两千',
      '两千块',
      '2000块钱',
      'RMB 2000',
      'RMB¥2,000',
      '人民币贰仟圆整',
      '2k',
      '+2000.00',
    ],
    ['CNY', '10002', '一万零二', '1万零2', '1万02'],
    ['CNY', '15000', '一点五万', '1.5w', '一万五千'],
    ['CNY', '8.8', '8块8', '八块八', '8块8毛', '捌元捌角整'],
    ['CNY', '8.05', '8块零5', '八元零五分'],
    ['CNY', '888.88', '人民币捌佰捌拾捌元捌角捌分', '888块8毛8'],
    ['CNY', '0.5', '5毛', '五毛钱'],
    ['CNY', '300000000', '3亿'],
    [
      'USD',
      '20',
      'US$20',
      '$ 20',
      '20$',
      'USD20',
      '$20 USD',
      '20 dollars',
      '20美元',
      '20ドル',
      '20달러',
      '20 $US',
    ],
    [
      'USD',
      '1234567.5',
      '12,34,567.50',
      '1\u202f234\u202f567,5',
      '1\u00a0234\u00a0567.5',
      '123,4567.5',
      '\u200e$1,234,567.50\u200f',
    ],
    ['USD', '0.5', '0.500', '$.50', ',5'],
    ['USD', '1500', '1500.', '1500,', '1,500.', '1.500,', '1,500,', '1.5k'],
    ['USD', '10000', '10, 000'],
    ['CHF', '1234.5', "1'234.50", '1’234.50', 'CHF 1’234.50'],
    ['CHF', '20', 'Fr. 20.–', 'Fr.20', '20.--'],
    ['EUR', '12.5', '12€50', '€ 12,50', '12,5 euros'],
    ['EUR', '1500', '1.500,-', '1.500,- €', '1.500,00'],
    ['INR', '100001', '₹1,00,001', 'Rs.1,00,001/-', 'Rs 100001 only'],
    ['CAD', '20', '$20', 'C$20'],
    ['XCG', '20', '20 XCG'],
    ['USD', undefined, '  ', '\u3000', '\u200b', ' '.repeat(500)],
  ]),
)('%j in %s is %s', (typed, currency, amount) => {
  expect(readAmount(typed, currency)).toEqual({ amount });
});

test.each(
  casesOf([
    ['CNY', ['12000', '10002'], '一万二', '1w2', '1万 2'],
    ['CNY', ['350', '305'], '三百五'],
    ['CNY', ['12500', '10025'], '1万25'],
    ['CNY', ['1', '10000'], '1,0000'],
    ['KRW', ['150000000', '100005000'], '1억 5천', '1억5000'],
    ['JPY', ['35000000', '30050000'], '3千5万'],
    ['JPY', ['30', '3000'], '30,00'],
    ['USD', ['12.345', '12345'], '12.345'],
    ['EUR', ['0.5', '500'], '0,500'],
  ]),
)('%j in %s could be either of %j', (typed, currency, readings) => {
  expect(readAmount(typed, currency)).toEqual({ problem: 'ambiguous', readings });
});

test.each(
  casesOf([
    ['JPY', 'tooLarge', '1兆', '1万億', '10000億', '1,000,000,000,000', '9'.repeat(1_000)],
    ['USD', 'negative', '−5', '-$5', '$-5', '－５', '▲500', '-3万'],
    ['JPY', 'noDecimals', '0.5', '1.23456万', '73,20'],
    ['USD', 'twoDecimals', '0.125', '1,234.567', '1.000000000000000000000000000001'],
    ['JPY', 'otherCurrency', '5만원', '20 USD', '888元', '€5', 'CN¥5'],
    ['CAD', 'otherCurrency', 'US$20'],
    ['CNY', 'otherCurrency', '5000日元', '5000円'],
    [
      'USD',
      'notAnAmount',
      '$',
      '.',
      '-',
      'NaN',
      'Infinity',
      '0x10',
      '5²',
      '½',
      '①',
      '20 30',
      '1,23,4',
      '1.2.3',
    ],
    ['USD', 'notAnAmount', '20-30', '20~30', '5+5', '$5 $20', '2 $20', '(5)', '5%', 'constructor'],
    [
      'USD',
      'notAnAmount',
      '两三百',
      '삼사만',
      '2、3万',
      '万万',
      '1万2万',
      '1万20000',
      '1.5万3千',
      '十百',
      '1万,5000',
      '5만,5천',
      '5点',
    ],
  ]),
)('%j in %s is refused as %s', (typed, currency, problem) => {
  expect(readAmount(typed, currency)).toEqual({ problem });
});

test('a pasted page is refused', () => {
  expect(readAmount('1万 '.repeat(1_000_000), 'JPY')).toEqual({ problem: 'notAnAmount' });
});
