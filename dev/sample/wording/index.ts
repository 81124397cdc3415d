import type { Language } from '@/locales/languages';

import en from './en';
import ja from './ja';
import ko from './ko';
import type { SampleWording } from './types';
import zhHans from './zh-Hans';

export const SAMPLE_WORDING: Record<Language, SampleWording> = { ja, en, ko, 'zh-Hans': zhHans };
