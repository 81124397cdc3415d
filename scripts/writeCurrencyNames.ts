/**
 * Writes locales/<language>/currencies.json, as Hermes has no `Intl.DisplayNames`. The names are
 * those of the Unicode CLDR (© Unicode, Inc., Unicode License v3), read through Node's `Intl`.
 */
import { writeFileSync } from 'node:fs';

import { LANGUAGES } from '@/locales/languages';

/** ISO 4217's current currencies, without its funds, units of account, metals and test codes. */
const CODES = `
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
  CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD
  GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD
  KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO
  NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE
  SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VED VES VND
  VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG
`
  .trim()
  .split(/\s+/);

for (const language of LANGUAGES) {
  const names = new Intl.DisplayNames(language, { type: 'currency', fallback: 'none' });
  const entries = CODES.map((code) => {
    // Venezuela's bolívar has two codes, and not every language names both.
    const name = names.of(code === 'VED' ? 'VES' : code);
    if (!name) throw new Error(`This Node has no ${language} name for ${code}. Use a newer one.`);
    return [code, name];
  });
  const json = JSON.stringify(Object.fromEntries(entries), null, 2);
  writeFileSync(`locales/${language}/currencies.json`, `${json}\n`);
}
