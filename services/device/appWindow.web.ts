import type { AppWindow } from './appWindow.types';

export default {
  showAppearance: (appearance, backdrop) => {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
    document.body.style.backgroundColor = backdrop;
  },
  showLanguage: (language) => {
    document.documentElement.lang = language;
  },
  holdSplash: () => {},
  hideSplash: () => {},
} satisfies AppWindow;
