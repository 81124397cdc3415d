import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import GiftCard from '@/components/gifts/GiftCard';
import IconButton from '@/components/IconButton';
import Sheet from '@/components/Sheet';
import { usePalette } from '@/contexts/AppearanceContext';
import useGiftDeletion from '@/hooks/useGiftDeletion';
import { space } from '@/theme/measures';
import type { Gift } from '@/types/gift';
import type { Journal } from '@/types/journal';

interface BatchSheetProps {
  title: string;
  /** In the order entered. */
  gifts: readonly Gift[];
  journal: Journal;
  onClose: () => void;
}

/** Lists a batch for correction. It closes before a dialog opens, as iOS shows one modal at a time. */
export default function BatchSheet({ title, gifts, journal, onClose }: BatchSheetProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const askAndDelete = useGiftDeletion();
  return (
    <Sheet title={title} onClose={onClose}>
      <FlatList
        data={gifts.slice().reverse()}
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: palette.page }}
        contentContainerStyle={styles.list}
        renderItem={({ item: gift }) => (
          <View style={styles.entry}>
            <View style={styles.card}>
              <GiftCard
                showsPerson
                gift={gift}
                journal={journal}
                onPress={() => {
                  onClose();
                  router.push(`/gift/${gift.id}/edit`);
                }}
              />
            </View>
            <IconButton
              icon="trash-o"
              tone="danger"
              label={t('editor.batch.delete', {
                name: journal.people.get(gift.personId)?.name ?? gift.title,
              })}
              onPress={() => {
                onClose();
                void askAndDelete(gift);
              }}
            />
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.gap, padding: space.between, paddingRight: space.tight },
  entry: { flexDirection: 'row', alignItems: 'center' },
  card: { flex: 1 },
});
