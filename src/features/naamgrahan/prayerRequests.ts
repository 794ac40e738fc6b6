// The wording of a request to the Agiary for prayers.
import { MUKTAD_BY_DAY_COUNT } from '../../data/festivals';
import type { Translator } from '../../i18n/translator';
import type { IsoDate, Reckoning } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import type { NaamgrahanEntry } from '../../types/naamgrahan';
import type { Settings } from '../../types/settings';
import type { HourFormat } from '../calendar/clockTime';
import { formatDate } from '../calendar/dateFormat';
import { buildDateRange } from '../calendar/isoDate';
import { convertToParsiDate } from '../calendar/parsiDate';
import { formatParsiDay, formatWithReckoning } from '../calendar/parsiNames';
import { getObservanceName, isYearlyId } from '../events/observanceNames';
import { formatTimeAndPlace } from '../events/observanceText';
import { listObservances, type Observance } from '../events/remembrance';
import { getNextFestivalRange } from '../festivals/festivalOccurrences';
import type { Preamble } from './naamgrahanDocument';
import { formatRecitedName } from './naamgrahanText';

type Baj = { event: EventContent; observance: Observance };

/** More than a year, because the family can postpone a Baj. */
const BAJ_SEARCH_DAYS = 2 * 366;

/** Finds the first Varsi or Baj of `event` on or after `startDate`. */
export function findNextBaj(event: EventContent, startDate: IsoDate): Observance | undefined {
  return listObservances(event, buildDateRange(startDate, BAJ_SEARCH_DAYS)).find(({ id }) => isYearlyId(id));
}

function formatBothDates(date: IsoDate, reckoning: Reckoning, t: Translator) {
  return {
    day: formatWithReckoning(formatParsiDay(convertToParsiDate(date, reckoning), t), reckoning, t),
    date: formatDate(date, 'full', t),
  };
}

/** Names the person as the Naamgrahan does, if the remembrance has added them. */
export function buildBajRequest(
  { event, observance }: Baj,
  entries: NaamgrahanEntry[],
  hourFormat: HourFormat,
  t: Translator,
): Preamble {
  const entry = entries.find(({ eventId }) => eventId === event.id);
  const ceremony = getObservanceName(observance.id, t);
  const lines = [
    t('naamgrahan.request.baj', { ceremony, name: entry ? formatRecitedName(entry, t) : event.title }),
    t('naamgrahan.request.day', formatBothDates(observance.date, event.reckoning, t)),
    formatTimeAndPlace(event, observance.id, hourFormat, t),
  ];
  return { title: t('naamgrahan.request.bajTitle', { ceremony }), lines: lines.filter(Boolean) };
}

/** Requests the Muktad that is under way on `startDate`, or else the next one. */
export function buildMuktadRequest(
  { reckoning, muktadDayCount }: Pick<Settings, 'reckoning' | 'muktadDayCount'>,
  startDate: IsoDate,
  t: Translator,
): Preamble {
  const range = getNextFestivalRange(MUKTAD_BY_DAY_COUNT[muktadDayCount], { startDate, reckoning });
  return {
    title: t('naamgrahan.request.muktadTitle'),
    lines: [
      t('naamgrahan.request.muktad', { count: muktadDayCount }),
      t('naamgrahan.request.firstDay', formatBothDates(range.startDate, reckoning, t)),
      t('naamgrahan.request.lastDay', formatBothDates(range.endDate, reckoning, t)),
    ],
  };
}
