import { StyleSheet, View, type ViewProps } from 'react-native';

import { useToneStyles } from '@/contexts/AppearanceContext';
import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radius, space } from '@/theme/measures';

import AppText from './AppText';
import Icon from './Icon';

interface BadgeProps extends Pick<ViewProps, 'style'> {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** On a picture, which does not grow with the system's text size. */
  isFixedSize?: boolean;
}

export default function Badge({ label, tone = 'muted', icon, isFixedSize, style }: BadgeProps) {
  const { tint } = useToneStyles();
  return (
    <View style={[styles.badge, tint[tone], style]}>
      {icon && <Icon name={icon} size={11} tone={tone} />}
      <AppText
        variant="caption"
        strong
        tone={tone}
        numberOfLines={1}
        allowFontScaling={!isFixedSize}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.gap,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
