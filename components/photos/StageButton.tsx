import { StyleSheet } from 'react-native';

import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { fixedColors } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radius, space, TOUCH_TARGET } from '@/theme/measures';

import StageText from './StageText';

interface StageButtonProps {
  icon: IconName;
  label: string;
  /** Shown beside the icon. */
  caption?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** White on a dark disc, so that it shows over any photo. */
export default function StageButton({ icon, label, caption, disabled, onPress }: StageButtonProps) {
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={20} color={fixedColors.onStage} />
      {caption ? <StageText variant="label">{caption}</StageText> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    paddingHorizontal: space.between,
    borderRadius: radius.round,
    backgroundColor: fixedColors.scrim,
  },
});
