import { readdirSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@/locales/languages';

/** What all four languages write in Latin letters. */
const UNTRANSLATED = /\b(Ribbonbook|OK|[KMG]B)\b/g;

/** Each language is offered under its own name, whichever one is in use. */
const LANGUAGE_NAMES = LANGUAGES.map((language) => `settings.choice.${language}`);

const PLACEHOLDER = /\{\{(.*?)\}\}/g;

const SCRIPTS = {
  ja: { own: /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u, foreign: /\p{sc=Hangul}/u },
  ko: { own: /\p{sc=Hangul}/u, foreign: /[\p{sc=Hiragana}\p{sc=Katakana}]/u },
  'zh-Hans': { own: /\p{sc=Han}/u, foreign: /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/u },
};

const flattened = (value, key) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, inner]) => flattened(inner, `${key}.${name}`));

const textsIn = (language) =>
  readdirSync(`locales/${language}`)
    .filter((file) => file.endsWith('.json'))
    .flatMap((file) =>
      flattened(JSON.parse(readFileSync(`locales/${language}/${file}`, 'utf8')), file.slice(0, -5)),
    );

const placeholdersByKey = (language) =>
  Object.fromEntries(
    textsIn(language).map(([key, text]) => [
      key,
      [...new Set(text.match(/(?<=\{\{\s*)\w+/g))].sort().join(),
    ]),
  );

const hasLatinWords = (text) =>
  /[a-z]{2}/i.test(text.replace(PLACEHOLDER, '').replace(UNTRANSLATED, ''));

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const texts = textsIn(language).filter(([key]) => !LANGUAGE_NAMES.includes(key));
  const { own, foreign } = SCRIPTS[language];

  it('has the keys and placeholders of English', () => {
    expect(placeholdersByKey(language)).toEqual({
      ...placeholdersByKey('en'),
      // English names its months, where the others number them.
      'people.birthday.option.birthMonth': 'number',
    });
  });

  it('leaves nothing blank or in English', () => {
    const isUntranslated = (text) => text === '' || (hasLatinWords(text) && !own.test(text));

    expect(texts.filter(([, text]) => isUntranslated(text))).toEqual([]);
  });

  it('holds no text meant for another language', () => {
    expect(texts.filter(([, text]) => foreign.test(text))).toEqual([]);
  });

  it('words one like many, since phones ask for _one and browsers never do', () => {
    const textAt = Object.fromEntries(texts);

    expect(texts.filter(([key, text]) => text !== textAt[key.replace(/_one$/, '_other')])).toEqual(
      [],
    );
  });
});
