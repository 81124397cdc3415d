import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import type { AgendaLine } from '@/rules/agenda/agendaLines';
import { UPCOMING_DAYS } from '@/rules/agenda/upcoming';
import { space } from '@/theme/measures';
import type { Journal } from '@/types/journal';

import AgendaCard from './AgendaCard';
import DayHeading from './DayHeading';
import OverdueHeading from './OverdueHeading';

interface AgendaLineViewProps {
  line: AgendaLine;
  people: Journal['people'];
  onCloseDay: () => void;
  onToggleOverdue: () => void;
}

export default function AgendaLineView({
  line,
  people,
  onCloseDay,
  onToggleOverdue,
}: AgendaLineViewProps) {
  const { t } = useTranslation();
  switch (line.type) {
    case 'item':
      return <AgendaCard item={line.item} people={people} isOverdue={line.section === 'overdue'} />;
    case 'dayHeading':
      return <DayHeading day={line.day} isEmpty={line.isEmpty} onClose={onCloseDay} />;
    case 'upcomingHeading':
      return (
        <AppText variant="heading" level={2} style={styles.heading}>
          {t('calendar.upcoming')}
        </AppText>
      );
    case 'overdueHeading':
      return <OverdueHeading count={line.count} isOpen={line.isOpen} onPress={onToggleOverdue} />;
    case 'comingHeading':
      return (
        <AppText variant="label" tone="muted" level={3} style={styles.heading}>
          {t('calendar.nextDays', { days: UPCOMING_DAYS })}
        </AppText>
      );
    case 'nothingComing':
      return (
        <EmptyState
          icon="calendar-check-o"
          title={t('calendar.empty.title')}
          hint={t('calendar.empty.hint', { days: UPCOMING_DAYS })}
        >
          <Button icon="plus" label={t('gifts.add')} onPress={() => router.push('/gift/new')} />
        </EmptyState>
      );
  }
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.edge, paddingTop: space.between, paddingBottom: space.gap },
});
