import { StyleSheet, View } from 'react-native';

import useAnnouncement from '@/hooks/useAnnouncement';

import AppText from './AppText';
import Icon from './Icon';

export default function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name="exclamation-circle" size={14} tone="danger" />
      </View>
      <AppText role="alert" variant="secondary" tone="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 3 },
  message: { flex: 1 },
});
