import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import BadgeRow from '@/components/BadgeRow';
import Icon from '@/components/Icon';
import PhotoCarousel from '@/components/photos/PhotoCarousel';
import { usePalette } from '@/contexts/AppearanceContext';
import { moneyText } from '@/rules/money';
import { tintOf } from '@/theme/colors';
import { directionIcons, occasionIcons, statusIcons } from '@/theme/icons';
import { space } from '@/theme/measures';
import type { Gift } from '@/types/gift';
import type { Photo } from '@/types/photo';

interface GiftHeadingProps {
  gift: Gift;
  photos: readonly Photo[];
}

export default function GiftHeading({ gift, photos }: GiftHeadingProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { direction, status, thankYouState } = gift;
  return (
    <View style={[styles.heading, { backgroundColor: palette.surface, borderColor: palette.rule }]}>
      {photos.length > 0 ? (
        <PhotoCarousel photos={photos} />
      ) : (
        <View style={[styles.band, { backgroundColor: tintOf(palette, direction) }]}>
          <Icon name={occasionIcons[gift.occasion ?? 'other']} size={48} tone={direction} />
        </View>
      )}
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <AppText selectable variant="display" level={2} style={styles.fitted}>
            {gift.title}
          </AppText>
          {gift.amount !== undefined && (
            <AppText selectable variant="title" style={styles.fitted}>
              {moneyText(gift.amount, gift.currency)}
            </AppText>
          )}
        </View>
        <BadgeRow>
          <Badge
            icon={directionIcons[direction]}
            tone={direction}
            label={t(`gifts.direction.${direction}`)}
          />
          <Badge
            icon={statusIcons[status]}
            tone={status === 'planned' ? 'warning' : 'muted'}
            label={t(`gifts.status.${status}`)}
          />
          {thankYouState !== 'none' && (
            <Badge
              icon="envelope"
              tone={thankYouState === 'pending' ? 'warning' : 'muted'}
              label={t(`gifts.thankYou.${thankYouState}`)}
            />
          )}
        </BadgeRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { borderBottomWidth: 1 },
  band: { height: 112, alignItems: 'center', justifyContent: 'center' },
  words: { gap: space.gap, padding: space.edge },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.between,
  },
  fitted: { maxWidth: '100%' },
});
