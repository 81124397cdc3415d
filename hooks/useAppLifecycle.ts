import { useEffect, useLayoutEffect } from 'react';

import { usePalette } from '@/contexts/AppearanceContext';
import appWindow from '@/services/device/appWindow';
import { speak } from '@/services/languageService';
import { openJournal } from '@/stores/journalLifecycle';
import { useJournalStore } from '@/stores/journalStore';
import { refreshToday } from '@/stores/todayStore';

import useLanguage from './useLanguage';
import useOnForeground from './useOnForeground';
import useSettings from './useSettings';

/** Looking at the clock, unlike waiting for midnight, also notices a new time zone. */
const CLOCK_CHECK_MS = 5000;

appWindow.holdSplash();

// Outside React, so that the journal's first frame is already in its language.
useJournalStore.subscribe(({ journal }, before) => {
  if (journal.settings !== before.journal.settings) speak(journal.settings.language);
});

/** Opens the journal, and keeps the day, the language and the window in step with the device. */
export default function useAppLifecycle() {
  const status = useJournalStore((state) => state.status);
  const settings = useSettings();
  const language = useLanguage();
  const { page } = usePalette();

  useEffect(() => {
    void openJournal();
    refreshToday();
    const clockCheck = setInterval(refreshToday, CLOCK_CHECK_MS);
    return () => clearInterval(clockCheck);
  }, []);
  useOnForeground(() => {
    refreshToday();
    speak(settings.language);
  });
  useLayoutEffect(
    () => appWindow.showAppearance(settings.appearance, page),
    [settings.appearance, page],
  );
  useLayoutEffect(() => appWindow.showLanguage(language), [language]);
  useEffect(() => {
    if (status !== 'opening') appWindow.hideSplash();
  }, [status]);

  return status;
}
