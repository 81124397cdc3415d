import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import type { IconName } from '@/theme/icons';
import { space } from '@/theme/measures';

interface PhotoOptionRowProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export default function PhotoOptionRow({
  icon,
  label,
  isDestructive,
  onPress,
}: PhotoOptionRowProps) {
  return (
    <Touchable role="button" aria-label={label} onPress={onPress} style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} tone={isDestructive ? 'danger' : 'primary'} />
      </View>
      <AppText tone={isDestructive ? 'danger' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.between, padding: space.edge },
  icon: { width: space.section, alignItems: 'center' },
  label: { flex: 1 },
});
