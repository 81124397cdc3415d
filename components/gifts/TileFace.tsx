import { StyleSheet, Text } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import { amountFigure } from '@/rules/money';
import { occasionIcons } from '@/theme/icons';
import { space } from '@/theme/measures';
import type { Gift } from '@/types/gift';

/** A tile on a phone 390 wide. Other tiles are drawn in proportion. */
const USUAL_SIZE = 114;
const DIGIT_WIDTH = 0.58;
const CODE_WIDTH = 28;
const SMALLEST_BESIDE_CODE = 10;

interface TileFaceProps {
  gift: Gift;
  size: number;
}

/** What a tile shows in place of a photo. The square is fixed, so its text does not grow. */
export default function TileFace({ gift, size }: TileFaceProps) {
  const scale = Math.min(1.3, size / USUAL_SIZE);
  const figure = gift.amount === undefined ? '' : amountFigure(gift.amount, gift.currency);
  const fittedIn = (width: number) => Math.min(16 * scale, width / (figure.length * DIGIT_WIDTH));
  const width = size - 2 * space.tight;
  const isCodeBelow = fittedIn(width - CODE_WIDTH) < SMALLEST_BESIDE_CODE;
  const figureSize = fittedIn(isCodeBelow ? width : width - CODE_WIDTH);
  const titleSize = Math.max(12, 14 * scale);
  const isPlan = gift.status === 'planned';
  return (
    <>
      <Icon
        name={occasionIcons[gift.occasion ?? 'other']}
        size={24 * scale}
        tone={gift.direction}
      />
      <AppText
        centered
        allowFontScaling={false}
        numberOfLines={figure && (isPlan || isCodeBelow) ? 1 : 2}
        style={[styles.words, { fontSize: titleSize, lineHeight: titleSize * 1.25 }]}
      >
        {gift.title}
      </AppText>
      {figure ? (
        <AppText
          variant="amount"
          centered
          tone={gift.direction}
          allowFontScaling={false}
          style={[
            styles.words,
            { fontSize: figureSize, lineHeight: Math.max(12, figureSize * 1.2) },
          ]}
        >
          {figure}
          <Text style={styles.code}>{(isCodeBelow ? '\n' : ' ') + gift.currency}</Text>
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  words: { alignSelf: 'stretch', flexShrink: 0 },
  code: { fontSize: 11, fontWeight: '400' },
});
