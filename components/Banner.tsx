import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/AppearanceContext';
import { tintOf, type Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radius, space } from '@/theme/measures';

import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  actions?: readonly { label: string; onPress: () => void }[];
}

export default function Banner({ icon, message, tone = 'primary', actions = [] }: BannerProps) {
  const palette = usePalette();
  return (
    <View style={[styles.banner, { backgroundColor: tintOf(palette, tone) }]}>
      <View style={styles.words}>
        <Icon name={icon} size={18} tone={tone} />
        <AppText variant="secondary" aria-live="polite" style={styles.message}>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} look="plain" tone={tone} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.between,
    paddingRight: space.tight,
    borderRadius: radius.card,
  },
  words: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingRight: space.gap,
  },
  message: { flex: 1 },
  actions: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap' },
});
