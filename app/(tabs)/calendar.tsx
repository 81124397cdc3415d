import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AgendaLineView from '@/components/calendar/AgendaLineView';
import AgendaScroller from '@/components/calendar/AgendaScroller';
import DotLegend from '@/components/calendar/DotLegend';
import MonthBar from '@/components/calendar/MonthBar';
import MonthBirthdaysBanner from '@/components/calendar/MonthBirthdaysBanner';
import MonthGrid from '@/components/calendar/MonthGrid';
import PermissionNotice from '@/components/reminders/PermissionNotice';
import TabFrame from '@/components/TabFrame';
import { usePalette } from '@/contexts/AppearanceContext';
import useCalendarPlace from '@/hooks/useCalendarPlace';
import useJournal from '@/hooks/useJournal';
import useToday from '@/hooks/useToday';
import { dayLines, upcomingLines } from '@/rules/agenda/agendaLines';
import { itemsByDay, peopleBornSometimeIn } from '@/rules/agenda/monthAgenda';
import { comingItems, overdueItems } from '@/rules/agenda/upcoming';
import { space } from '@/theme/measures';

export default function CalendarRoute() {
  const { t } = useTranslation();
  const palette = usePalette();
  const journal = useJournal();
  const today = useToday();
  const [isOverdueOpen, setOverdueOpen] = useState(true);
  const { month, choice, showMonth, chooseDay } = useCalendarPlace();
  const upcoming = upcomingLines(
    overdueItems(journal.gifts, today),
    comingItems(journal, today),
    isOverdueOpen,
  );
  const items = itemsByDay(journal, month);

  return (
    <TabFrame title={t('common.tabs.calendar')}>
      <AgendaScroller
        choice={choice}
        month={
          <View
            style={[styles.month, { backgroundColor: palette.surface, borderColor: palette.rule }]}
          >
            <PermissionNotice style={styles.notice} />
            <MonthBar month={month} onShowMonth={showMonth} onToday={() => chooseDay(today)} />
            <MonthBirthdaysBanner
              month={month}
              people={peopleBornSometimeIn(journal.people, month)}
            />
            <MonthGrid month={month} items={items} chosenDay={choice?.day} onPressDay={chooseDay} />
            <DotLegend />
          </View>
        }
        lines={choice ? [...dayLines(choice.day, items.get(choice.day)), ...upcoming] : upcoming}
        renderLine={(line) => (
          <AgendaLineView
            line={line}
            people={journal.people}
            onCloseDay={() => showMonth(month)}
            onToggleOverdue={() => setOverdueOpen(!isOverdueOpen)}
          />
        )}
      />
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  month: { borderBottomWidth: 1 },
  notice: { paddingHorizontal: space.edge, paddingTop: space.between },
});
