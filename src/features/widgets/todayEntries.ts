import type { Translator } from '../../i18n/translator';
import type { DateRange } from '../../types/calendar';
import type { Gah } from '../../types/times';
import { listDayOccurrences, type DayOccurrences } from '../agenda/occurrences';
import { formatFestivalDay, listOccurrenceTitles } from '../agenda/occurrenceText';
import { formatClockTime, type HourFormat } from '../calendar/clockTime';
import { formatDate } from '../calendar/dateFormat';
import { addDays } from '../calendar/isoDate';
import {
  formatMahOrGathaDay,
  formatNamedDay,
  getDayName,
  getGahName,
  getReckoningName,
} from '../calendar/parsiNames';
import { formatCityName } from '../cities/cityText';
import { getItemAt } from '../collections';
import type { FestivalSettings } from '../festivals/festivalRules';
import { joinDetails } from '../text';
import { buildDaySchedule, listOverlappingGahs, type ScheduleOptions } from '../times/daySchedule';
import { clipInterval } from '../times/interval';
import { listTimelineDays, type TimelineDay } from './timelineDays';
import type { TodayEntry } from './widgetSnapshot';

export type TodayOptions = ScheduleOptions & FestivalSettings & { hourFormat: HourFormat; t: Translator };

type FormattedParsiDay = ReturnType<typeof formatParsiDayTexts>;

function formatCityTime(instantMs: number, { city, hourFormat, t }: TodayOptions): string {
  return formatClockTime(instantMs, city.timeZone, hourFormat, t);
}

/** Returns "Muktad · Day 3 of 10" for one festival, and only the names of several. */
function formatFestivals({ festivals }: DayOccurrences, t: Translator): string | null {
  const dayText = festivals.length === 1 && formatFestivalDay(getItemAt(festivals, 0), t);
  return joinDetails(...listOccurrenceTitles(festivals, t), dayText) || null;
}

function formatGahPeriod({ id, startMs, endMs }: Gah, options: TodayOptions) {
  return {
    startMs,
    endMs,
    gahName: getGahName(id, options.t),
    gahDetailText: options.t('widgets.gahEnd', { time: formatCityTime(endMs, options) }),
  };
}

function formatYear(year: number, { reckoning, t }: TodayOptions): string {
  return reckoning === 'shenshai'
    ? t('dates.parsi.year', { year })
    : t('widgets.yearAndReckoning', { year, reckoning: getReckoningName(reckoning, t) });
}

function formatParsiDayTexts(occurrences: DayOccurrences, options: TodayOptions) {
  const { city, t } = options;
  const schedule = buildDaySchedule(occurrences.date, options);
  const { parsiDate, startMs, endMs } = schedule;
  // An early Havan has one period under each Roj.
  const gahPeriods = listOverlappingGahs(schedule).map(gah =>
    clipInterval(formatGahPeriod(gah, options), schedule),
  );
  const polarPeriod = {
    startMs,
    endMs,
    gahName: t('widgets.polarDay.title'),
    gahDetailText: t('widgets.polarDay.detail'),
  };
  return {
    startMs,
    periods: gahPeriods.length > 0 ? gahPeriods : [polarPeriod],
    texts: {
      dayText: formatNamedDay(parsiDate, t),
      dayName: getDayName(parsiDate, t),
      mahText: formatMahOrGathaDay(parsiDate, t),
      yearText: formatYear(parsiDate.year, options),
      cityName: formatCityName(city, t),
      festivalText: formatFestivals(occurrences, t),
    },
  };
}

/** Cuts the periods of `parsiDays`, which begin on the dates before, of and after `day`, to `day`. */
function listDayEntries(
  day: TimelineDay,
  parsiDays: FormattedParsiDay[],
  options: TodayOptions,
): TodayEntry[] {
  const dateText = formatDate(day.date, 'short', options.t);
  const sunriseDay = getItemAt(parsiDays, 1);
  const nextDayText = options.t('widgets.nextDay', {
    day: sunriseDay.texts.dayName,
    time: formatCityTime(sunriseDay.startMs, options),
  });
  return parsiDays.flatMap(({ periods, texts }) =>
    periods
      .filter(period => period.startMs < day.endMs && period.endMs > day.startMs)
      .map(period => ({
        ...clipInterval(period, day),
        ...texts,
        dateText,
        nextDayText: period.startMs < sunriseDay.startMs ? nextDayText : null,
      })),
  );
}

/** Lists one entry for each Gah boundary, sunrise and midnight of `range`. */
export function listTodayEntries(range: DateRange, options: TodayOptions): TodayEntry[] {
  // The previous Parsi day runs until sunrise, and at high latitudes the next can begin before midnight.
  const parsiRange = { startDate: addDays(range.startDate, -1), endDate: addDays(range.endDate, 1) };
  const parsiDays = listDayOccurrences(parsiRange, [], options).map(occurrences =>
    formatParsiDayTexts(occurrences, options),
  );
  return listTimelineDays(range, options.city.timeZone).flatMap((day, index) =>
    listDayEntries(day, parsiDays.slice(index, index + 3), options),
  );
}
