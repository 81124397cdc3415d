import { usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/contexts/AppearanceContext';
import { type Toast, ToastContext } from '@/contexts/ToastContext';
import { shadows } from '@/theme/colors';
import { radius, space } from '@/theme/measures';

import AppText from './AppText';
import Button from './Button';

const SHOWN_MS = 2500;
const SHOWN_WITH_ACTION_MS = 8000;
const ABOVE_BARS = 80;

export default function ToastHost({ children }: { children: ReactNode }) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();
  const action = toast?.action;

  // An action belongs to the screen that offered it: under an editor, an Undo would be saved over.
  const pathname = usePathname();
  const [lastPathname, setLastPathname] = useState(pathname);
  if (pathname !== lastPathname) {
    setLastPathname(pathname);
    if (action) setToast(undefined);
  }

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(undefined),
      toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <View
        role="status"
        style={[styles.shelf, !action && styles.untouchable, { bottom: bottom + ABOVE_BARS }]}
      >
        {toast && (
          <View style={[styles.toast, { backgroundColor: palette.text }]}>
            <AppText variant="secondary" tone="surface" style={styles.message}>
              {toast.message}
            </AppText>
            {action && (
              <Button
                look="plain"
                tone="surface"
                label={action.label}
                onPress={() => {
                  setToast(undefined);
                  action.onPress();
                }}
              />
            )}
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  shelf: {
    position: 'absolute',
    left: space.edge,
    right: space.edge,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.gap,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, paddingHorizontal: space.gap, paddingVertical: space.between },
});
