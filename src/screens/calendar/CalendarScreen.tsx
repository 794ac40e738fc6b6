import { useDeferredValue, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chip } from '../../components/atoms/Chip';
import { Section } from '../../components/molecules/Section';
import { ListContent } from '../../components/organisms/ScrollContent';
import { SwipePager } from '../../components/organisms/SwipePager';
import type { Occurrence } from '../../features/agenda/occurrences';
import { isInRange } from '../../features/calendar/isoDate';
import { formatWithReckoning } from '../../features/calendar/parsiNames';
import {
  formatMahSpan,
  listEventReckonings,
  listPageOccurrences,
  type CalendarDay,
} from '../../features/calendarPage/calendarDays';
import { addPages, getPageRange, type PageUnit } from '../../features/calendarPage/pageRange';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCalendarDays } from '../../hooks/useCalendarDays';
import { useToday } from '../../hooks/useClock';
import { useEvents } from '../../hooks/useEvents';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { LARGE_FONT_SCALE } from '../../theme/metrics';
import type { IsoDate } from '../../types/calendar';
import { OccurrenceRow } from '../shared/OccurrenceRow';
import { TabScreen } from '../shared/TabScreen';
import { CalendarHeader } from './CalendarHeader';
import { MonthGrid } from './MonthGrid';
import { WeekList } from './WeekList';

function renderOccurrence({ item }: { item: Occurrence }) {
  return <OccurrenceRow occurrence={item} showsDate />;
}

/** Names the reckoning of the page, unless the setting and all events are Shenshai. */
function useMahSpan(days: CalendarDay[]): string {
  const t = useTranslator();
  const reckoning = useSetting('reckoning');
  const events = useEvents();
  const isAllShenshai = [reckoning, ...listEventReckonings(events)].every(value => value === 'shenshai');
  const mahSpan = formatMahSpan(days, t);
  return isAllShenshai ? mahSpan : formatWithReckoning(mahSpan, reckoning, t);
}

export function CalendarScreen() {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const [unit, setUnit] = useState<PageUnit>(fontScale >= LARGE_FONT_SCALE ? 'week' : 'month');
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const date = selectedDate ?? today;
  const range = getPageRange(date, unit);
  const days = useCalendarDays(range);
  const mahSpan = useMahSpan(days);
  // The list is below the grid, so it renders after it.
  const occurrences = useDeferredValue(unit === 'month' ? listPageOccurrences(days) : [], []);
  const Page = unit === 'month' ? MonthGrid : WeekList;

  /** The page that contains today keeps following today, also after a change of `unit`. */
  function showPage(pageDate: IsoDate): void {
    setSelectedDate(isInRange(today, getPageRange(pageDate, unit)) ? null : pageDate);
  }
  const stepPage = (pageCount: number) => showPage(addPages(date, pageCount, unit));

  return (
    <TabScreen
      actions={
        !isInRange(today, range) && <Chip label={t('dates.today')} onPress={() => setSelectedDate(null)} />
      }
    >
      <ListContent
        data={occurrences}
        renderItem={renderOccurrence}
        initialNumToRender={3}
        windowSize={3}
        ListHeaderComponent={
          <>
            <CalendarHeader
              date={date}
              mahSpan={mahSpan}
              unit={unit}
              onChangeUnit={setUnit}
              onChangeDate={showPage}
              onStep={stepPage}
            />
            <SwipePager onSwipe={stepPage}>
              <Page
                days={days}
                today={today}
                onOpen={dayDate => navigation.navigate('DayDetail', { date: dayDate })}
              />
            </SwipePager>
            {occurrences.length > 0 && <Section title={t('calendar.thisMonth')} />}
          </>
        }
      />
    </TabScreen>
  );
}
