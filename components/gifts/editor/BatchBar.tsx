import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { usePalette } from '@/contexts/AppearanceContext';
import useAnnouncement from '@/hooks/useAnnouncement';
import batchTotals from '@/rules/entry/batchTotals';
import { moneyText } from '@/rules/money';
import { useJournalStore } from '@/stores/journalStore';
import { tintOf } from '@/theme/colors';
import { radius, space, TOUCH_TARGET } from '@/theme/measures';

import BatchSheet from './BatchSheet';

/** The running count and total of a batch, to check against the cash in hand. */
export default function BatchBar({ giftIds }: { giftIds: readonly string[] }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const journal = useJournalStore((state) => state.journal);
  const [isOpen, setOpen] = useState(false);

  const gifts = journal.gifts.pick(giftIds);
  const totals = batchTotals(gifts);
  const goesBothWays = new Set(totals.map(({ direction }) => direction)).size > 1;
  const summary = [
    t('gifts.count', { count: gifts.length }),
    ...totals.map(({ direction, amount, currency }) => {
      const money = moneyText(amount, currency);
      return goesBothWays ? `${t(`gifts.direction.${direction}`)} ${money}` : money;
    }),
  ].join(' · ');
  const spoken = gifts.length > 0 ? t('editor.batch.saved', { summary }) : undefined;
  useAnnouncement(spoken);

  return (
    <View aria-live="polite">
      {spoken && (
        <Touchable
          role="button"
          aria-label={spoken}
          onPress={() => setOpen(true)}
          style={[styles.bar, { backgroundColor: tintOf(palette, 'primary') }]}
        >
          <Icon name="check-circle" size={18} tone="primary" />
          <AppText strong style={styles.summary}>
            {summary}
          </AppText>
          <Icon name="chevron-right" size={12} />
        </Touchable>
      )}
      {isOpen && (
        <BatchSheet
          title={summary}
          gifts={gifts}
          journal={journal}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    marginHorizontal: space.edge,
    marginTop: space.gap,
    marginBottom: space.tight,
    paddingHorizontal: space.between,
    borderRadius: radius.card,
  },
  summary: { flex: 1 },
});
