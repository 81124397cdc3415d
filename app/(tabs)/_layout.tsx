import { useFocusEffect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '@/components/Icon';
import { usePalette } from '@/contexts/AppearanceContext';

const BAR_HEIGHT = 56;
const READING_PAUSE_MS = 1500;

const TABS = [
  { route: 'index', word: 'gifts', icon: 'gift' },
  { route: 'people', word: 'people', icon: 'users' },
  { route: 'calendar', word: 'calendar', icon: 'calendar' },
  { route: 'charts', word: 'charts', icon: 'bar-chart' },
  { route: 'settings', word: 'settings', icon: 'cog' },
] as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const [hasPaused, setPaused] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setPaused(true), READING_PAUSE_MS);
      return () => clearTimeout(timer);
    }, []),
  );

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ route, word, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${word}`),
            // Calendar takes the longest to draw, so that is done ahead, while the user reads.
            lazy: !(route === 'calendar' && hasPaused),
            // Left to itself, iOS would add English words to the name.
            tabBarAccessibilityLabel: t(`common.tabs.${word}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={22} tone={focused ? 'primary' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  label: {
    fontFamily: 'System',
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '600',
    marginHorizontal: -5,
    maxWidth: 80,
  },
});
