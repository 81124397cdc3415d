import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { usePalette } from '@/contexts/AppearanceContext';
import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { FIELD_HEIGHT, space } from '@/theme/measures';

interface DetailRowProps {
  label: string;
  value: string;
  icon?: IconName;
  tone?: Tone;
  isFirst?: boolean;
  /** Puts the value under its label, for running text. */
  isLong?: boolean;
  onPress?: () => void;
}

export default function DetailRow(props: DetailRowProps) {
  const { label, value, icon, tone, isFirst, isLong, onPress } = props;
  const palette = usePalette();
  const row = (
    <View
      style={[
        styles.row,
        isLong ? styles.stacked : styles.across,
        !isFirst && { borderTopWidth: 1, borderColor: palette.rule },
      ]}
    >
      <AppText variant="secondary" tone="muted" style={!isLong && styles.label}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={14} />}
      <AppText
        selectable={!onPress}
        tone={onPress ? 'primary' : tone}
        style={!isLong && styles.value}
      >
        {value}
      </AppText>
      {onPress && <Icon name="chevron-right" size={12} />}
    </View>
  );
  return onPress ? (
    <Touchable role="button" onPress={onPress}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: { minHeight: FIELD_HEIGHT, paddingVertical: 11 },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  stacked: { gap: space.tight },
  label: { flexGrow: 1, flexShrink: 0, maxWidth: '45%', marginRight: 'auto' },
  value: { flexShrink: 1, minWidth: 0, textAlign: 'right' },
});
