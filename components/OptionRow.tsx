import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/AppearanceContext';
import { space } from '@/theme/measures';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface OptionRowProps {
  label: string;
  detail?: string;
  selected: boolean;
  onPress: () => void;
}

export default function OptionRow({ label, detail, selected, onPress }: OptionRowProps) {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.row, { borderColor: palette.rule }]}
    >
      <View style={styles.words}>
        <AppText strong={selected} tone={selected ? 'primary' : 'text'}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="secondary" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {selected && <Icon name="check" tone="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    paddingHorizontal: space.edge,
    borderBottomWidth: 1,
  },
  words: { flex: 1, paddingVertical: space.gap },
});
