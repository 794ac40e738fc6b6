import { GAH_NAMES, GATHA_NAMES, MAH_NAMES, ROJ_NAMES, type DayName } from '../../data/names';
import type { NamedDay, NameScript, ParsiDate, ParsiDay } from '../../types/calendar';
import type { GahId } from '../../types/times';
import { getItemAt } from '../collections';

export function getDayNameRecord(day: NamedDay): DayName {
  return day.kind === 'roj'
    ? getItemAt(ROJ_NAMES, day.rojIndex - 1)
    : getItemAt(GATHA_NAMES, day.gathaIndex - 1);
}

/** Returns the name of the Roj, or of the Gatha on a Gatha day. */
export function getDayName(day: NamedDay, script: NameScript): string {
  return getDayNameRecord(day)[script];
}

export function getDayKindName(day: NamedDay): string {
  return day.kind === 'roj' ? 'Roj' : 'Gatha';
}

export function getMahName(mahIndex: number, script: NameScript): string {
  return getItemAt(MAH_NAMES, mahIndex - 1)[script];
}

export function getGahName(gahId: GahId, script: NameScript): string {
  return GAH_NAMES[gahId][script];
}

/** Returns "Roj Hormazd" or "Gatha Ahunavad". */
export function formatNamedDay(day: NamedDay, script: NameScript): string {
  return `${getDayKindName(day)} ${getDayName(day, script)}`;
}

/** Returns "Roj Hormazd, Mah Farvardin" or "Gatha Ahunavad". */
export function formatParsiDay(day: ParsiDay, script: NameScript): string {
  const dayText = formatNamedDay(day, script);
  return day.kind === 'roj' ? `${dayText}, Mah ${getMahName(day.mahIndex, script)}` : dayText;
}

/** Returns "Roj Hormazd, Mah Farvardin, 1394 YZ" or "Gatha Ahunavad, 1394 YZ". */
export function formatParsiDate(parsiDate: ParsiDate, script: NameScript): string {
  return `${formatParsiDay(parsiDate, script)}, ${parsiDate.year} YZ`;
}

/** Returns the line under a day's name: "Mah Farvardin · 1394 YZ" or "Gatha day 5 · 1394 YZ". */
export function formatMahAndYear(parsiDate: ParsiDate, script: NameScript): string {
  const periodText =
    parsiDate.kind === 'roj'
      ? `Mah ${getMahName(parsiDate.mahIndex, script)}`
      : `Gatha day ${parsiDate.gathaIndex}`;
  return `${periodText} · ${parsiDate.year} YZ`;
}
