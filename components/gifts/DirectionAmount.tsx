import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import { directionIcons } from '@/theme/icons';
import { space } from '@/theme/measures';
import type { Direction } from '@/types/gift';

interface DirectionAmountProps {
  direction: Direction;
  money: string;
}

/** An amount behind its arrow, which a screen reader hears as a word. */
export default function DirectionAmount({ direction, money }: DirectionAmountProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={`${t(`gifts.direction.${direction}`)} ${money}`}
      style={styles.amount}
    >
      <Icon name={directionIcons[direction]} size={12} tone={direction} />
      <AppText variant="label" tone={direction} style={styles.money}>
        {money}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.tight },
  money: { flexShrink: 1 },
});
