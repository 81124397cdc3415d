import { codes } from 'currency-codes';

const DOLLARS =
  'USD AUD BBD BMD BND BSD BZD CAD FJD GYD HKD JMD KYD LRD NAD NZD SBD SGD SRD TTD TWD XCD';
const PESOS = 'ARS CLP COP CUP DOP MXN UYU';
const POUNDS = 'GBP EGP FKP GIP LBP SDG SHP SSP SYP';
const YUAN = 'CNY TWD HKD MOP';

/** Signs and names as they are typed, in lower case, beside the currencies they can stand for. */
const MARKS: [marks: string, currencies: string][] = [
  ['¥', 'JPY CNY'],
  // Japanese and Korean fonts on Windows draw a backslash as their currency's sign.
  ['\\', 'JPY KRW'],
  ['円 えん エン 日本円 日元 日币 日圓 엔 yen jp¥', 'JPY'],
  ['₩ 원 ウォン 韩元 韩币 won', 'KRW'],
  ['人民币 人民幣 人民元 위안 rmb yuan cn¥', 'CNY'],
  ['元 块 块钱 塊 塊錢', `${YUAN} ${DOLLARS} MYR`],
  ['圓 圆', `${YUAN} JPY KRW`],
  ['$', `${DOLLARS} ${PESOS} BRL CVE MOP NIO TOP WST`],
  ['dollar dollars buck bucks ドル 달러 불 刀', DOLLARS],
  ['us$ $us 米ドル 美元 美金', 'USD'],
  ['a$ au$ 豪ドル 澳元 澳币', 'AUD'],
  ['ca$ 加元 加币', 'CAD'],
  ['c$', 'CAD NIO'],
  ['hk$ 港元 港币 港幣', 'HKD'],
  ['nt$ 台币 台幣 新台币 新台幣', 'TWD'],
  ['nz$', 'NZD'],
  ['s$ sg$ 新币', 'SGD'],
  ['mx$', 'MXN'],
  ['r$', 'BRL'],
  ['peso pesos', `${PESOS} PHP`],
  ['€ euro euros ユーロ 유로 欧元 欧', 'EUR'],
  ['£ pound pounds quid ポンド 파운드 英镑 镑', POUNDS],
  ['fr franc francs franken', 'CHF XAF XOF XPF'],
  ['kr', 'DKK ISK NOK SEK'],
  ['rs ₨ rupee rupees', 'INR LKR MUR NPR PKR SCR'],
  ['₹', 'INR'],
  ['rp', 'IDR'],
  ['rm', 'MYR'],
  ['r', 'ZAR'],
  ['zł', 'PLN'],
  ['kč', 'CZK'],
  ['ft', 'HUF'],
  ['฿ baht', 'THB'],
  ['₫ đ', 'VND'],
  ['₱', 'PHP'],
  ['₽', 'RUB'],
  ['₴', 'UAH'],
  ['₺ tl', 'TRY'],
  ['₪', 'ILS'],
  ['₦', 'NGN'],
];

const CURRENCIES_BY_MARK = new Map([
  ...codes().map((code) => [code.toLowerCase(), code] as const),
  ...MARKS.flatMap(([marks, currencies]) =>
    marks.split(' ').map((mark) => [mark, currencies] as const),
  ),
]);

const cjkNames = [...CURRENCIES_BY_MARK.keys()]
  .filter((mark) => /^[ぁ-힣]/.test(mark))
  .sort((a, b) => b.length - a.length);

// The dot of "Fr. 20" or "Rs.500" belongs to the name, and is no decimal point.
const POSSIBLE_MARK = new RegExp(
  `${cjkNames.join('|')}|(fr|kr|rs|rp)\\.|[a-z]{1,2}[$¥]|\\$us(?!d)|[a-złč]+|\\D`,
  'g',
);

/** Puts ¤ for every currency sign, code and name in lower-case `text`. */
export function maskCurrencyMarks(text: string, currency: string) {
  let namesOtherCurrency = false;
  const masked = text.replace(POSSIBLE_MARK, (found, abbreviation?: string) => {
    const mark = abbreviation ?? found;
    const currencies = mark === currency.toLowerCase() ? currency : CURRENCIES_BY_MARK.get(mark);
    if (currencies === undefined) return found;
    if (!currencies.includes(currency)) namesOtherCurrency = true;
    return '¤';
  });
  return { masked, namesOtherCurrency };
}
