import type { MessageName } from '../../i18n/messageKey';
import type { Translator } from '../../i18n/translator';
import type { EventContent } from '../../types/event';
import { formatEventTime } from '../agenda/occurrenceText';
import type { HourFormat } from '../calendar/clockTime';
import { formatDate } from '../calendar/dateFormat';
import { addDays } from '../calendar/isoDate';
import { convertToParsiDate } from '../calendar/parsiDate';
import { formatParsiDay, getGahName } from '../calendar/parsiNames';
import { joinDetails } from '../text';
import { getObservanceType } from './observanceNames';
import { getObservanceRojDate } from './observanceTiming';
import type { Observance } from './remembrance';

/** Returns "Sat, 23 Jan 2010", or both possible dates of an undecided Paidust. */
export function formatObservanceDate(
  { date, isUndecided }: Observance,
  style: MessageName<'dates.patterns'>,
  t: Translator,
): string {
  return isUndecided
    ? t('remembrance.eitherDate', {
        firstDate: formatDate(addDays(date, -1), 'short', t),
        secondDate: formatDate(date, 'short', t),
      })
    : formatDate(date, style, t);
}

/** Returns "Roj Avan, Mah Shehrevar", or null for an undecided Paidust. */
export function formatObservanceRoj(
  { id, date, isUndecided }: Observance,
  { reckoning }: EventContent,
  t: Translator,
): string | null {
  return isUndecided
    ? null
    : formatParsiDay(convertToParsiDate(getObservanceRojDate(id, date), reckoning), t);
}

/** Returns the part of the day and its Gah for a ceremony of the first four days, and otherwise null. */
export function formatObservanceGah({ id, date }: Observance, t: Translator): string | null {
  switch (getObservanceType(id)) {
    case 'paidust':
      return t('remembrance.gahs.paidust', {
        firstGah: getGahName('havan', t),
        lastGah: getGahName('uzirin', t),
      });
    case 'sarosh':
      return t('remembrance.gahs.sarosh', { gah: getGahName('aiwisruthrem', t) });
    case 'uthamna':
      return t('remembrance.gahs.uthamna', { gah: getGahName('uzirin', t) });
    case 'dawnUthamna':
      return t('remembrance.gahs.dawnUthamna', {
        gah: getGahName('ushahin', t),
        weekday: formatDate(addDays(date, -1), 'weekday', t),
      });
    case 'chaharum':
      return t('remembrance.gahs.chaharum', { gah: getGahName('havan', t) });
    default:
      return null;
  }
}

/** Returns "3:45 pm · Doongerwadi", with the event's zone if it has one. It is empty when neither is set. */
export function formatTimeAndPlace(
  { ceremonyDetails, timeZone }: EventContent,
  observanceId: string,
  hourFormat: HourFormat,
  t: Translator,
): string {
  const { time = null, place } = ceremonyDetails[observanceId] ?? {};
  return joinDetails(formatEventTime({ time, timeZone }, hourFormat, t), place);
}
