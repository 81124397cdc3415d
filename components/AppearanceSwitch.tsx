import Ionicons from '@expo/vector-icons/Ionicons';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePalette, useScheme } from '@/contexts/AppearanceContext';
import useAttempt from '@/hooks/useAttempt';
import { changeSettings } from '@/stores/journalStore';
import { TOUCH_TARGET } from '@/theme/measures';

import Touchable from './Touchable';

export default function AppearanceSwitch() {
  const { t } = useTranslation();
  const palette = usePalette();
  const attempt = useAttempt();
  const isDark = useScheme() === 'dark';
  return (
    <Touchable
      role="button"
      aria-label={t(isDark ? 'common.switchToLight' : 'common.switchToDark')}
      onPress={() => attempt(changeSettings({ appearance: isDark ? 'light' : 'dark' }))}
      style={styles.button}
    >
      <Ionicons
        aria-hidden
        name={isDark ? 'sunny-outline' : 'moon-outline'}
        size={22}
        color={palette.text}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
});
