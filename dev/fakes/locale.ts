import type { DeviceLocale } from '@/services/device/locale';

export const deviceLocale = (): DeviceLocale => ({
  languages: ['en'],
  region: 'JP',
  currency: 'JPY',
});
