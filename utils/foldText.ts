/** Anything but ASCII, 、。, whole kana, common ideographs and whole Hangul syllables. */
const MAY_HAVE_OTHER_FORMS = /[^\s!-~、。ぁ-ゖァ-ー\u4e00-\u9fff가-힣]/;

/** Normalizing would join the letters of ㅋㅠ into the syllable 큐. */
const ALL_BUT_LONE_HANGUL = /[^ㄱ-ㆎ]+/g;
const INVISIBLE = /[\ufe00-\ufe0f\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const IDEOGRAPH_VARIANT_SELECTOR = /[\u{e0100}-\u{e01ef}]/gu;
const ACCENTED_LATIN = /([a-zßæðøđħıłœ])[\u0300-\u036f]+/g;
const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);

/** Letters that Unicode does not take apart, and the quotes that phone keyboards curl. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

const inPlainForms = (text: string) =>
  text
    .replace(ALL_BUT_LONE_HANGUL, (run) => run.normalize('NFKD'))
    .toLowerCase()
    .replace(INVISIBLE, '')
    .replace(IDEOGRAPH_VARIANT_SELECTOR, '')
    .replace(ACCENTED_LATIN, '$1')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter)
    .normalize('NFC');

const toHiragana = (kana: string) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA);

/**
 * The form in which texts are compared: without case, width, spaces or Latin accents, and with
 * katakana as hiragana. が stays different from か.
 */
export default function foldText(text: string): string {
  // Normalizing is a call into the platform on Hermes, and most text has no need of it.
  const plain = MAY_HAVE_OTHER_FORMS.test(text)
    ? inPlainForms(text)
    : text.toLowerCase().replace(/\s+/g, '');
  return plain.replace(KATAKANA, toHiragana);
}
