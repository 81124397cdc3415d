import { createContext, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';

import { useJournalStore } from '@/stores/journalStore';
import { palettes } from '@/theme/colors';
import toneStyles from '@/theme/toneStyles';

type Scheme = keyof typeof palettes;

const SchemeContext = createContext<Scheme>('light');

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useJournalStore((state) => state.journal.settings.appearance);
  return (
    <SchemeContext value={appearance === 'system' ? systemScheme : appearance}>
      {children}
    </SchemeContext>
  );
}

export const useScheme = () => use(SchemeContext);

export const usePalette = () => palettes[use(SchemeContext)];

export const useToneStyles = () => toneStyles[use(SchemeContext)];
