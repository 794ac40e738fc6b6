import { GAH_NAMES, GATHA_NAMES, MAH_NAMES, ROJ_NAMES, type DayName } from '../../data/names';
import type { Translator } from '../../i18n/translator';
import type { NamedDay, ParsiDate, ParsiDay, Reckoning } from '../../types/calendar';
import type { GahId } from '../../types/times';
import { getItemAt } from '../collections';
import { joinDetails } from '../text';

export function getDayNameRecord(day: NamedDay): DayName {
  return day.kind === 'roj'
    ? getItemAt(ROJ_NAMES, day.rojIndex - 1)
    : getItemAt(GATHA_NAMES, day.gathaIndex - 1);
}

/** Returns the name of the Roj, or of the Gatha on a Gatha day. */
export function getDayName(day: NamedDay, t: Translator): string {
  return getDayNameRecord(day)[t.nameScript];
}

export function getMahName(mahIndex: number, t: Translator): string {
  return getItemAt(MAH_NAMES, mahIndex - 1)[t.nameScript];
}

export function getGahName(gahId: GahId, t: Translator): string {
  return GAH_NAMES[gahId][t.nameScript];
}

export function getReckoningName(reckoning: Reckoning, t: Translator): string {
  return t(`dates.reckonings.${reckoning}`);
}

/** Returns "Havan Geh". */
export function formatGahTitle(gahId: GahId, t: Translator): string {
  return t('times.gahTitle', { gah: getGahName(gahId, t) });
}

/** Returns "Mah Farvardin". */
export function formatMah(mahIndex: number, t: Translator): string {
  return t('dates.parsi.mah', { mah: getMahName(mahIndex, t) });
}

export function formatMahOrGathas(day: ParsiDay, t: Translator): string {
  return day.kind === 'roj' ? formatMah(day.mahIndex, t) : t('dates.parsi.gathas');
}

/** Returns "Roj Hormazd" or "Gatha Ahunavad". */
export function formatNamedDay(day: NamedDay, t: Translator): string {
  return t(`dates.parsi.namedDays.${day.kind}`, { name: getDayName(day, t) });
}

/** Returns "Roj Hormazd, Mah Farvardin" or "Gatha Ahunavad". */
export function formatParsiDay(day: ParsiDay, t: Translator): string {
  return day.kind === 'roj'
    ? t('dates.parsi.rojAndMah', { roj: getDayName(day, t), mah: getMahName(day.mahIndex, t) })
    : formatNamedDay(day, t);
}

/** Returns "Roj Hormazd, Mah Farvardin, 1394 YZ" or "Gatha Ahunavad, 1394 YZ". */
export function formatParsiDate(parsiDate: ParsiDate, t: Translator): string {
  return t('dates.parsi.dayAndYear', { day: formatParsiDay(parsiDate, t), year: parsiDate.year });
}

/** Returns "Roj Hormazd, Mah Farvardin (Kadmi)" for the `dateText` before the parentheses. */
export function formatWithReckoning(dateText: string, reckoning: Reckoning, t: Translator): string {
  return t('dates.parsi.withReckoning', { date: dateText, reckoning: getReckoningName(reckoning, t) });
}

/** Returns "Mah Farvardin" or "Gatha day 5". */
export function formatMahOrGathaDay(day: ParsiDay, t: Translator): string {
  return day.kind === 'roj'
    ? formatMah(day.mahIndex, t)
    : t('dates.parsi.gathaDay', { number: day.gathaIndex });
}

/** Returns the line under a day's name: "Mah Farvardin · 1394 YZ" or "Gatha day 5 · 1394 YZ". */
export function formatMahAndYear(parsiDate: ParsiDate, t: Translator): string {
  return joinDetails(formatMahOrGathaDay(parsiDate, t), t('dates.parsi.year', { year: parsiDate.year }));
}
