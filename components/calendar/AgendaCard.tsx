import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { usePalette } from '@/contexts/AppearanceContext';
import useGiftMarks from '@/hooks/useGiftMarks';
import useItemWords from '@/hooks/useItemWords';
import type { DatedItem } from '@/rules/agenda/datedItems';
import { tintOf } from '@/theme/colors';
import { radius, space } from '@/theme/measures';
import type { Journal } from '@/types/journal';

import { kindLooks } from './kindLooks';
import MarkButton from './MarkButton';

interface AgendaCardProps {
  item: DatedItem;
  people: Journal['people'];
  isOverdue: boolean;
}

export default function AgendaCard({ item, people, isOverdue }: AgendaCardProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { markDone, markThankYouSent } = useGiftMarks();
  const { title, detail, when } = useItemWords(item, people);
  const { kind, source } = item;
  const { icon, tone } = kindLooks[kind];
  const separator = t('common.listSeparator');

  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        aria-label={[title, detail, when].join(separator)}
        onPress={() =>
          router.push(kind === 'birthday' ? `/person/${source.id}` : `/gift/${source.id}`)
        }
        style={styles.record}
      >
        <View style={[styles.disc, { backgroundColor: tintOf(palette, tone) }]}>
          <Icon name={icon} size={18} tone={tone} />
        </View>
        <View style={styles.words}>
          <AppText strong numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" tone="muted" numberOfLines={2}>
            {detail}
          </AppText>
          <AppText variant="caption" strong tone={isOverdue ? 'danger' : tone}>
            {when}
          </AppText>
        </View>
      </Touchable>
      {kind === 'plan' && (
        <MarkButton
          word={t('calendar.markDone')}
          label={t('gifts.markDone') + separator + title}
          onPress={() => markDone(source)}
        />
      )}
      {kind === 'thankYou' && (
        <MarkButton
          word={t('calendar.markSent')}
          label={t('gifts.markSent') + separator + title}
          onPress={() => markThankYouSent(source)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: 0,
    marginHorizontal: space.edge,
    marginBottom: space.between,
  },
  record: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    padding: space.between,
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  words: { flex: 1, gap: 2 },
});
