import { getLocales } from 'expo-localization';

export interface DeviceLocale {
  /** Language codes such as `ja`, the most preferred first. */
  languages: string[];
  region?: string;
  currency?: string;
}

export function deviceLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languages: locales.flatMap(({ languageCode }) => languageCode ?? []),
    region: locales[0].regionCode ?? undefined,
    currency: locales[0].currencyCode ?? undefined,
  };
}
