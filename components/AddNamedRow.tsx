import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/measures';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface AddNamedRowProps {
  name: string;
  onPress: () => void;
}

/** Offers to make something new of what the user has typed. */
export default function AddNamedRow({ name, onPress }: AddNamedRowProps) {
  const { t } = useTranslation();
  return (
    <Touchable role="button" onPress={onPress} style={styles.row}>
      <Icon name="plus-circle" size={20} tone="primary" />
      <AppText strong tone="primary" numberOfLines={2} style={styles.label}>
        {t('common.addNamed', { name })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 13,
    paddingHorizontal: space.edge,
  },
  label: { flex: 1 },
});
