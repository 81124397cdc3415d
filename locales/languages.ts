export const LANGUAGES = ['ja', 'en', 'ko', 'zh-Hans'] as const;

export type Language = (typeof LANGUAGES)[number];
