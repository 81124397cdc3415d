import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import DirectionMark from '@/components/gifts/DirectionMark';
import { space } from '@/theme/measures';
import type { Direction } from '@/types/gift';

interface DirectionFigureProps {
  direction: Direction;
  figure: string;
  /** Quieter words before the figure. */
  lead?: string;
  isHeading?: boolean;
}

/** Given or Received, with a figure across from it in the direction's colour. */
export default function DirectionFigure({
  direction,
  figure,
  lead,
  isHeading,
}: DirectionFigureProps) {
  const { t } = useTranslation();
  const name = t(`gifts.direction.${direction}`);
  return (
    <View role="group" aria-label={name} style={styles.row}>
      <DirectionMark direction={direction} />
      <AppText {...(isHeading && { variant: 'heading', level: 3 })}>{name}</AppText>
      <AppText variant="secondary" tone="muted" style={styles.figures}>
        {lead ? `${lead} · ` : null}
        <AppText strong tone={direction}>
          {figure}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.gap },
  figures: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
});
