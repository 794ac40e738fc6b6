import { listCalendarDays, type CalendarDay } from '../features/calendarPage/calendarDays';
import type { DateRange } from '../types/calendar';
import { useEvents } from './useEvents';
import { useFestivalSettings, useSetting } from './useSettings';

export function useCalendarDays({ startDate, endDate }: DateRange): CalendarDay[] {
  const events = useEvents();
  const settings = useFestivalSettings();
  const city = useSetting('city');
  return listCalendarDays({ startDate, endDate }, events, { ...settings, city });
}
