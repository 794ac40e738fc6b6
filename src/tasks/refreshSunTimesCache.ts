import { addDays, listDates } from '../features/calendar/isoDate';
import { getLocalDate } from '../features/calendar/timeZone';
import type { TaskDependencies } from '../store/taskDependencies';
import { findCachedSunTimes } from '../store/sunTimesStore';

const CACHED_DAYS_AHEAD = 30;

/** Makes the cache hold yesterday, today and the next 30 days for the selected city. */
export async function refreshSunTimesCache({
  services,
  settingsStore,
  sunTimesStore,
}: TaskDependencies): Promise<void> {
  const { city } = settingsStore.getState();
  const cache = sunTimesStore.getState();
  const nowMs = services.clock.getNowMs();
  const today = getLocalDate(nowMs, city.timeZone);
  const dates = listDates({ startDate: addDays(today, -1), endDate: addDays(today, CACHED_DAYS_AHEAD) });
  if (dates.every(date => findCachedSunTimes(cache, city, date))) {
    return;
  }
  const entries = dates.map(date => [date, sunTimesStore.getSunTimes(city, date)]);
  await sunTimesStore.updateState({
    cityId: city.id,
    fetchedAtMs: nowMs,
    sunTimesByDate: Object.fromEntries(entries),
  });
}
