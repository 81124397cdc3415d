import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppearanceProvider } from '@/contexts/AppearanceContext';
import appWindow from '@/services/device/appWindow';

import AppColumn from './AppColumn';
import Button from './Button';
import EmptyState from './EmptyState';

/** Stands in for the whole app, its providers included, after an unexpected error. */
export default function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => appWindow.hideSplash(), []);
  return (
    <AppearanceProvider>
      <AppColumn>
        <EmptyState
          icon="exclamation-triangle"
          tone="warning"
          title={t('common.crash.title')}
          hint={t('common.crash.hint')}
        >
          <Button icon="refresh" label={t('common.tryAgain')} onPress={retry} />
        </EmptyState>
      </AppColumn>
    </AppearanceProvider>
  );
}
