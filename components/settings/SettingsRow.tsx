import { useId } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { usePalette } from '@/contexts/AppearanceContext';
import type { IconName } from '@/theme/icons';
import { space } from '@/theme/measures';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  value?: string;
  onPress?: () => void;
}

export default function SettingsRow({ icon, label, value, onPress }: SettingsRowProps) {
  const palette = usePalette();
  const valueId = useId();
  const style = [styles.row, { borderColor: palette.rule }];
  const content = (
    <>
      <View style={styles.icon}>
        <Icon name={icon} size={18} tone="primary" />
      </View>
      <View style={styles.words}>
        <AppText style={styles.text}>{label}</AppText>
        <AppText id={valueId} tone="muted" style={styles.text}>
          {value}
        </AppText>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="button"
      aria-label={label}
      // A button has a value on phones only. Browsers read it as its description.
      accessibilityValue={{ text: value }}
      aria-describedby={valueId}
      onPress={onPress}
      style={style}
    >
      {content}
      <Icon name="chevron-right" size={12} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    paddingHorizontal: space.edge,
    paddingVertical: space.gap,
    borderBottomWidth: 1,
  },
  icon: { width: 24, alignItems: 'center' },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.between,
  },
  text: { flexShrink: 1 },
});
