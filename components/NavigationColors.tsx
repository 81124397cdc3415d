import { DefaultTheme, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { usePalette, useScheme } from '@/contexts/AppearanceContext';

/** Gives our palette to what the router draws: the tab bar, and the ground between screens. */
export default function NavigationColors({ children }: { children: ReactNode }) {
  const { primary, page, surface, text, rule, danger } = usePalette();
  const dark = useScheme() === 'dark';
  const colors = {
    primary,
    background: page,
    card: surface,
    text,
    border: rule,
    notification: danger,
  };
  return <ThemeProvider value={{ ...DefaultTheme, dark, colors }}>{children}</ThemeProvider>;
}
