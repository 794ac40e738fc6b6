import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chip } from '../../components/atoms/Chip';
import { Deferred } from '../../components/atoms/Deferred';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { SwipePager } from '../../components/organisms/SwipePager';
import { isInRange } from '../../features/calendar/isoDate';
import { addPages, getPageRange, hasPage, type PageUnit } from '../../features/calendarPage/pageRange';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCalendarDays } from '../../hooks/useCalendarDays';
import { useToday } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import { LARGE_FONT_SCALE } from '../../theme/metrics';
import type { DateRange, IsoDate } from '../../types/calendar';
import { TabScreen } from '../shared/TabScreen';
import { CalendarHeader } from './CalendarHeader';
import { MonthGrid } from './MonthGrid';
import { MonthSummary } from './MonthSummary';
import { WeekList } from './WeekList';

const PAGE_OFFSETS = [-1, 0, 1];

function CalendarPage({ startDate, endDate, unit, today }: DateRange & { unit: PageUnit; today: IsoDate }) {
  const navigation = useAppNavigation();
  const days = useCalendarDays({ startDate, endDate });
  const Page = unit === 'month' ? MonthGrid : WeekList;
  return <Page days={days} today={today} onOpen={date => navigation.navigate('DayDetail', { date })} />;
}

export function CalendarScreen() {
  const t = useTranslator();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const [unit, setUnit] = useState<PageUnit>(fontScale >= LARGE_FONT_SCALE ? 'week' : 'month');
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  // Only a step changes the index, so the pager slides for a step and stays still for a jump.
  const [pageIndex, setPageIndex] = useState(0);
  const date = selectedDate ?? today;
  const range = getPageRange(date, unit);
  const pages = PAGE_OFFSETS.filter(offset => hasPage(date, offset, unit)).map(offset => {
    const pageRange = getPageRange(addPages(date, offset, unit), unit);
    const index = pageIndex + offset;
    return {
      key: `${unit}:${pageRange.startDate}:${index}`,
      index,
      content: <CalendarPage {...pageRange} unit={unit} today={today} />,
    };
  });

  /** The page that contains today keeps following today, also after a change of `unit`. */
  function showPage(pageDate: IsoDate): void {
    setSelectedDate(isInRange(today, getPageRange(pageDate, unit)) ? null : pageDate);
  }

  function stepPage(pageCount: number): void {
    showPage(addPages(date, pageCount, unit));
    setPageIndex(pageIndex + pageCount);
  }

  return (
    <TabScreen
      actions={
        !isInRange(today, range) && <Chip label={t('dates.today')} onPress={() => setSelectedDate(null)} />
      }
    >
      <ScrollContent>
        <CalendarHeader
          date={date}
          unit={unit}
          onChangeUnit={setUnit}
          onChangeDate={showPage}
          onStep={stepPage}
        />
        <SwipePager pages={pages} currentIndex={pageIndex} onSwipe={stepPage} />
        {unit === 'month' && (
          <Deferred>
            <MonthSummary date={range.startDate} />
          </Deferred>
        )}
      </ScrollContent>
    </TabScreen>
  );
}
