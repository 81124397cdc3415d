import { readdirSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@/locales/languages';

/** What all four languages write in Latin letters. */
const UNTRANSLATED = /\b(Ribbonbook|OK|[KMG]B)\b/g;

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
      new Set([...text.matchAll(PLACEHOLDER)].map(([, inside]) => inside.split(',')[0].trim())),
    ]),
  );

const hasLatinWords = (text) =>
  /[a-z]{2}/i.test(text.replace(PLACEHOLDER, '').replace(UNTRANSLATED, ''));

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const texts = textsIn(language);
  const { own, foreign } = SCRIPTS[language];

  it('has the keys and placeholders of English', () => {
    expect(placeholdersByKey(language)).toEqual(placeholdersByKey('en'));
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
