import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppWindow } from './appWindow.types';

const appWindow: AppWindow = {
  showAppearance: (appearance, backdrop) => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
    void setBackgroundColorAsync(backdrop);
  },
  // A phone's own controls follow the system's language, which an app cannot set.
  showLanguage: () => {},
  holdSplash: () => void preventAutoHideAsync(),
  hideSplash: hide,
};

export default appWindow;
