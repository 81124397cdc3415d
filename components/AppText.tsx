import { StyleSheet, Text, type TextProps } from 'react-native';

import { useToneStyles } from '@/contexts/AppearanceContext';
import type { Tone } from '@/theme/colors';
import { typeScale } from '@/theme/measures';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  strong?: boolean;
  centered?: boolean;
  /** Makes it a heading for screen readers. The top bar holds level 1. */
  level?: 1 | 2 | 3;
}

export default function AppText({
  variant = 'body',
  tone = 'text',
  strong,
  centered,
  level,
  style,
  ...text
}: AppTextProps) {
  const { ink } = useToneStyles();
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      {...text}
      style={[
        styles[variant],
        strong && styles.strong,
        centered && styles.centered,
        ink[tone],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
