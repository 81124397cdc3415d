import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Touchable from '@/components/Touchable';
import { fixedColors } from '@/theme/colors';
import { radius, space } from '@/theme/measures';

interface ShutterButtonProps {
  disabled: boolean;
  busy: boolean;
  onPress: () => void;
}

export default function ShutterButton({ disabled, busy, onPress }: ShutterButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="button"
      aria-label={t('photos.camera.shutter')}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={[styles.disc, busy && styles.busy]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 76,
    height: 76,
    padding: space.tight,
    borderWidth: 4,
    borderRadius: radius.round,
    borderColor: fixedColors.onStage,
  },
  disc: { flex: 1, borderRadius: radius.round, backgroundColor: fixedColors.onStage },
  busy: { margin: space.gap },
});
