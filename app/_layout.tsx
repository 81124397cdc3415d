import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import AppColumn from '@/components/AppColumn';
import DialogHost from '@/components/DialogHost';
import JournalGate from '@/components/JournalGate';
import NavigationColors from '@/components/NavigationColors';
import ReminderRunner from '@/components/reminders/ReminderRunner';
import ScreenPreloader from '@/components/ScreenPreloader';
import ScreenStack from '@/components/ScreenStack';
import ToastHost from '@/components/ToastHost';
import { AppearanceProvider } from '@/contexts/AppearanceContext';

export { default as ErrorBoundary } from '@/components/CrashScreen';

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

const LIKELY_SCREENS = [
  () => import('./gift/new'),
  () => import('./gift/[id]/index'),
  () => import('./(tabs)/people'),
  () => import('./person/[id]/index'),
  () => import('./(tabs)/calendar'),
  () => import('./(tabs)/charts'),
];

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppearanceProvider>
          <AppColumn>
            <DialogHost>
              <ToastHost>
                <JournalGate>
                  <NavigationColors>
                    <ScreenStack />
                  </NavigationColors>
                  <ReminderRunner />
                  <ScreenPreloader screens={LIKELY_SCREENS} />
                </JournalGate>
              </ToastHost>
            </DialogHost>
          </AppColumn>
        </AppearanceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
