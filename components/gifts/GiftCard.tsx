import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import BadgeRow from '@/components/BadgeRow';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import PhotoThumbnail from '@/components/photos/PhotoThumbnail';
import Touchable from '@/components/Touchable';
import { usePalette } from '@/contexts/AppearanceContext';
import useDateWords from '@/hooks/useDateWords';
import useGiftWords from '@/hooks/useGiftWords';
import { moneyText } from '@/rules/money';
import { tintOf } from '@/theme/colors';
import { occasionIcons } from '@/theme/icons';
import { radius, space } from '@/theme/measures';
import type { Gift } from '@/types/gift';
import type { Journal } from '@/types/journal';

interface GiftCardProps {
  gift: Gift;
  journal: Journal;
  onPress: () => void;
  /** Leads with the person, for a list in which the titles are much alike. */
  showsPerson?: boolean;
}

export default function GiftCard({ gift, journal, onPress, showsPerson }: GiftCardProps) {
  const palette = usePalette();
  const dates = useDateWords();
  const words = useGiftWords();
  const person = journal.people.get(gift.personId);
  const cover = journal.photos.get(gift.photoIds[0]);
  const isPlan = gift.status === 'planned';
  return (
    <Touchable role="button" aria-label={words.describe(gift, person)} onPress={onPress}>
      <Card style={styles.card}>
        <View style={[styles.picture, { backgroundColor: tintOf(palette, gift.direction) }]}>
          {cover ? (
            <PhotoThumbnail photo={cover} />
          ) : (
            <Icon name={occasionIcons[gift.occasion ?? 'other']} size={20} tone={gift.direction} />
          )}
        </View>
        <View style={styles.words}>
          <View style={styles.about}>
            <AppText strong numberOfLines={2}>
              {showsPerson ? words.nameOf(person) : gift.title}
            </AppText>
            <BadgeRow>
              <AppText variant="secondary" tone="muted" numberOfLines={1}>
                {showsPerson ? gift.title : dates.day(gift.date)}
              </AppText>
              {isPlan && <Badge label={words.planned} tone="warning" />}
            </BadgeRow>
          </View>
          {gift.amount !== undefined && (
            <AppText variant="amount" tone={isPlan ? 'muted' : 'text'} style={styles.amount}>
              {moneyText(gift.amount, gift.currency)}
            </AppText>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.between },
  picture: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  about: { flexGrow: 1, flexBasis: 100, maxWidth: '100%' },
  amount: { maxWidth: '100%' },
});
