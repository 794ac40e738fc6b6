import type { Translator } from '../../i18n/translator';
import type { IsoDate } from '../../types/calendar';
import { formatClockTime, type HourFormat } from '../calendar/clockTime';
import { formatDate } from '../calendar/dateFormat';
import { DAY_MS } from '../calendar/durations';
import { addDays, getDayOfMonth } from '../calendar/isoDate';
import { getGahName } from '../calendar/parsiNames';
import { convertToInstantMs } from '../calendar/timeZone';
import { DAYS_PER_WEEK } from '../calendarPage/pageRange';
import { formatCityName } from '../cities/cityText';
import { html, type Html } from '../print/html';
import { buildDaySchedule, type DaySchedule, type ScheduleOptions } from '../times/daySchedule';
import { getTimetableKind } from '../times/timetable';

export type GahTableOptions = ScheduleOptions & { hourFormat: HourFormat; t: Translator };

const GAH_INDEXES = [0, 1, 2, 3, 4];
const NOON_MINUTE_OF_DAY = 12 * 60;

function hasClockChange(date: IsoDate, timeZone: string): boolean {
  const previousNoonMs = convertToInstantMs(addDays(date, -1), NOON_MINUTE_OF_DAY, timeZone);
  return convertToInstantMs(date, NOON_MINUTE_OF_DAY, timeZone) - previousNoonMs !== DAY_MS;
}

function formatStart(
  schedule: DaySchedule,
  gahIndex: number,
  { city, hourFormat, t }: GahTableOptions,
): string {
  const gah = schedule.gahs[gahIndex];
  if (!gah) {
    return '–';
  }
  const timeText = formatClockTime(gah.startMs, city.timeZone, hourFormat, t);
  return schedule.fallbackGahIds?.includes(gah.id) ? `${timeText}*` : timeText;
}

/** The second row has two names in a month in which Second Havan begins or ends. */
function renderRow(schedules: DaySchedule[], gahIndex: number, options: GahTableOptions): Html {
  const gahIds = new Set(schedules.flatMap(({ gahs }) => gahs[gahIndex]?.id ?? []));
  return html`<tr>
    <th>${[...gahIds].map(gahId => getGahName(gahId, options.t)).join(' / ')}</th>
    ${schedules.map(schedule => html`<td>${formatStart(schedule, gahIndex, options)}</td>`)}
  </tr>`;
}

/** Renders the Gah starts for every seventh of a month's `dates`, and for a date on which the clocks change. */
export function renderGahTable(dates: IsoDate[], options: GahTableOptions): Html {
  const { city, t } = options;
  const schedules = dates
    .filter(date => getDayOfMonth(date) % DAYS_PER_WEEK === 1 || hasClockChange(date, city.timeZone))
    .map(date => buildDaySchedule(date, options));
  const hasSunTimes = schedules.some(({ gahs }) => gahs.length > 0);
  const hasFallback = schedules.some(({ fallbackGahIds = [] }) => fallbackGahIds.length > 0);
  const caption = t(
    hasSunTimes ? `print.page.timetables.${getTimetableKind(options)}` : 'times.unavailable.title',
  );
  return html`<table>
    <caption>
      ${caption} ${hasFallback && t('print.page.fallbackNote')}
    </caption>
    <thead>
      <tr>
        <th>${t('print.page.gahStarts', { city: formatCityName(city, t) })}</th>
        ${schedules.map(({ date }) => html`<td>${formatDate(date, 'compactWithoutYear', t)}</td>`)}
      </tr>
    </thead>
    <tbody>
      ${hasSunTimes && GAH_INDEXES.map(gahIndex => renderRow(schedules, gahIndex, options))}
    </tbody>
  </table>`;
}
