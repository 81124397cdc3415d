import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import { usePalette } from '@/contexts/AppearanceContext';
import { radius, space } from '@/theme/measures';

interface MarkButtonProps {
  /** The one word that fits beside a card's text. */
  word: string;
  /** The action and its item in full, for screen readers. */
  label: string;
  onPress: () => void;
}

export default function MarkButton({ word, label, onPress }: MarkButtonProps) {
  const palette = usePalette();
  return (
    <Touchable role="button" aria-label={label} onPress={onPress} style={styles.button}>
      <View style={[styles.box, { borderColor: palette.primary }]}>
        <AppText variant="label" tone="primary">
          {word}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingRight: space.between, paddingVertical: space.gap },
  box: {
    paddingHorizontal: 10,
    paddingVertical: space.gap,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
