import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { fixedColors } from '@/theme/colors';
import { radius, space, TOUCH_TARGET } from '@/theme/measures';

/** The target hangs over the tile's corner, so that a tap in the tile's middle never removes it. */
const OVERHANG = 14;

interface RemovePhotoButtonProps {
  number: number;
  onPress: () => void;
}

export default function RemovePhotoButton({ number, onPress }: RemovePhotoButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="button"
      aria-label={t('photos.removeNumbered', { number })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.disc}>
        <Icon name="times" size={13} color={fixedColors.onStage} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: -OVERHANG,
    right: -OVERHANG,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    paddingTop: OVERHANG + space.tight,
    paddingRight: OVERHANG + space.tight,
  },
  disc: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: fixedColors.scrim,
  },
});
