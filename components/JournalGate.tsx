import FontAwesome from '@expo/vector-icons/FontAwesome';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/contexts/AppearanceContext';
import useAppLifecycle from '@/hooks/useAppLifecycle';

import EmptyState from './EmptyState';
import StoreProblemScreen from './StoreProblemScreen';

/** Shows its children once the journal is open, and until then, why it is not. */
export default function JournalGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const status = useAppLifecycle();
  // Loaded beside the journal, so that the first screen's icons need not each wait for it.
  useFonts(FontAwesome.font);

  if (status === 'ready') return children;
  if (status === 'opening') {
    return (
      <ActivityIndicator
        aria-label={t('common.store.opening')}
        size="large"
        color={palette.primary}
        style={styles.fill}
      />
    );
  }
  if (status === 'heldElsewhere') {
    return (
      <EmptyState
        icon="window-restore"
        title={t('common.store.heldElsewhere.title')}
        hint={t('common.store.heldElsewhere.hint')}
      />
    );
  }
  return <StoreProblemScreen problem={status} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
