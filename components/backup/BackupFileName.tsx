import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import { space } from '@/theme/measures';

export default function BackupFileName({ name }: { name: string }) {
  return (
    <View style={styles.row}>
      <Icon name="file-archive-o" size={24} tone="primary" />
      <AppText strong style={styles.name}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.between },
  name: { flex: 1 },
});
