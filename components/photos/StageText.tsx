import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@/components/AppText';
import { fixedColors } from '@/theme/colors';

export default function StageText({ style, ...text }: ComponentProps<typeof AppText>) {
  return <AppText centered {...text} style={[styles.text, style]} />;
}

const styles = StyleSheet.create({
  text: { color: fixedColors.onStage },
});
