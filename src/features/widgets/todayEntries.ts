import { RECKONING_NAMES } from '../../data/names';
import type { DateRange, NameScript } from '../../types/calendar';
import type { Gah } from '../../types/times';
import { listDayOccurrences, type DayOccurrences } from '../agenda/occurrences';
import { formatFestivalDay, listOccurrenceTitles } from '../agenda/occurrenceText';
import { formatClockTime, type HourFormat } from '../calendar/clockTime';
import { formatDate } from '../calendar/dateFormat';
import { addDays } from '../calendar/isoDate';
import { formatMahAndYear, getDayKindName, getDayName, getGahName } from '../calendar/parsiNames';
import { getItemAt } from '../collections';
import type { FestivalSettings } from '../festivals/festivalRules';
import { joinDetails } from '../text';
import { buildDaySchedule, type ScheduleOptions } from '../times/daySchedule';
import { listTimelineDays, type TimelineDay } from './timelineDays';
import type { TodayEntry } from './widgetSnapshot';

export type TodayOptions = ScheduleOptions &
  FestivalSettings & { nameScript: NameScript; hourFormat: HourFormat };

type FormattedParsiDay = ReturnType<typeof formatParsiDayTexts>;

function formatCityTime(instantMs: number, { city, hourFormat }: TodayOptions): string {
  return formatClockTime(instantMs, city.timeZone, hourFormat);
}

/** Returns "Muktad · Day 3 of 10" for one festival, and only the names of several. */
function formatFestivals({ festivals }: DayOccurrences, script: NameScript): string | null {
  const dayText = festivals.length === 1 && formatFestivalDay(getItemAt(festivals, 0));
  return joinDetails(...listOccurrenceTitles(festivals, script), dayText) || null;
}

function formatGahPeriod({ id, startMs, endMs }: Gah, options: TodayOptions) {
  return {
    startMs,
    endMs,
    gahName: getGahName(id, options.nameScript),
    gahDetailText: `until ${formatCityTime(endMs, options)}`,
  };
}

function formatParsiDayTexts(occurrences: DayOccurrences, options: TodayOptions) {
  const { parsiDate, startMs, endMs, gahs } = buildDaySchedule(occurrences.date, options);
  const mahAndYearTexts = formatMahAndYear(parsiDate, options.nameScript).split(' · ');
  const reckoningSuffix = options.reckoning === 'shenshai' ? '' : ` ${RECKONING_NAMES[options.reckoning]}`;
  const polarPeriod = { startMs, endMs, gahName: 'Sun times', gahDetailText: 'unavailable' };
  return {
    startMs,
    periods: gahs.length > 0 ? gahs.map(gah => formatGahPeriod(gah, options)) : [polarPeriod],
    texts: {
      dayKindText: getDayKindName(parsiDate),
      dayName: getDayName(parsiDate, options.nameScript),
      mahText: getItemAt(mahAndYearTexts, 0),
      yearText: getItemAt(mahAndYearTexts, 1) + reckoningSuffix,
      cityName: options.city.name,
      festivalText: formatFestivals(occurrences, options.nameScript),
    },
  };
}

/** Cuts the periods of `parsiDays`, which begin on the dates before, of and after `day`, to `day`. */
function listDayEntries(
  day: TimelineDay,
  parsiDays: FormattedParsiDay[],
  options: TodayOptions,
): TodayEntry[] {
  const dateText = formatDate(day.date, 'short');
  const sunriseDay = getItemAt(parsiDays, 1);
  const nextDayText = `${sunriseDay.texts.dayName} from ${formatCityTime(sunriseDay.startMs, options)}`;
  return parsiDays.flatMap(({ periods, texts }) =>
    periods
      .filter(period => period.startMs < day.endMs && period.endMs > day.startMs)
      .map(period => ({
        ...period,
        ...texts,
        startMs: Math.max(period.startMs, day.startMs),
        endMs: Math.min(period.endMs, day.endMs),
        dateText,
        nextDayText: period.startMs < sunriseDay.startMs ? nextDayText : null,
      })),
  );
}

/** Lists one entry for each Gah boundary and midnight of `range`. */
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
