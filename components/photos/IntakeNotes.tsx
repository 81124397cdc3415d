import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import { useToast } from '@/contexts/ToastContext';
import useAnnouncement from '@/hooks/useAnnouncement';
import useDateWords from '@/hooks/useDateWords';
import { openSystemSettings } from '@/services/device/systemSettings';
import type { PhotoActions } from '@/stores/photoActions';
import { space } from '@/theme/measures';
import { MAX_PHOTOS } from '@/types/gift';
import type { StoredPicture } from '@/types/photo';
import type { Day } from '@/utils/days';

interface IntakeNotesProps {
  photos: readonly StoredPicture[];
  intake: PhotoActions;
  /** How many of the pictures still waiting will not fit. */
  overflow: number;
  date: Day;
  onUseDay: (day: Day) => void;
}

/** What follows a choice: the way to system settings, photos left out, and the days on offer. */
export default function IntakeNotes({
  photos,
  intake,
  overflow,
  date,
  onUseDay,
}: IntakeNotesProps) {
  const { t } = useTranslation();
  const dateWords = useDateWords();
  const showToast = useToast();
  const problem = useStore(intake.store, (state) => state.libraryProblem);
  const daysTaken = useStore(intake.store, (state) => state.daysTaken);
  const leftOut = useStore(intake.store, (state) => state.leftOut) + overflow;

  const days = [...new Set(photos.flatMap(({ id }) => daysTaken[id] ?? []))];
  const otherDays = days.filter((day) => day !== date);
  const note = leftOut > 0 ? t('photos.leftOut', { count: leftOut, limit: MAX_PHOTOS }) : undefined;
  const openSettings = problem === 'denied' ? openSystemSettings : undefined;
  useAnnouncement(note);

  const takeDay = (day: Day) => {
    intake.forgetDays();
    onUseDay(day);
    // The date field is further down, out of sight.
    showToast({ message: t('photos.dayUsed', { day: dateWords.day(day) }) });
  };

  if (!openSettings && !note && otherDays.length === 0) return null;
  return (
    <View style={styles.notes}>
      {openSettings && (
        <Button look="outlined" label={t('photos.openSettings')} onPress={openSettings} />
      )}
      {note ? <Banner icon="info-circle" tone="warning" message={note} /> : null}
      {otherDays.length > 0 && (
        <ChipRow label={t('photos.daysTaken')} scrolls>
          {otherDays.map((day) => (
            <Chip
              key={day}
              icon="calendar"
              label={t('photos.useDay', { day: dateWords.day(day) })}
              onPress={() => takeDay(day)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { marginTop: space.tight, gap: space.tight },
});
