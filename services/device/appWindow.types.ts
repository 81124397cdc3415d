import type { Language } from '@/locales/languages';
import type { Settings } from '@/types/settings';

/** What the system draws around and over the app: its backdrop, keyboard, pickers and splash. */
export interface AppWindow {
  showAppearance(appearance: Settings['appearance'], backdrop: string): void;
  showLanguage(language: Language): void;
  holdSplash(): void;
  hideSplash(): void;
}
