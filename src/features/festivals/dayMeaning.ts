import { GATHA_MEANINGS, ROJ_MEANINGS, type DayMeaning } from '../../data/rojMeanings';
import type { NamedDay } from '../../types/calendar';
import { getItemAt } from '../collections';

export function getDayMeaning(day: NamedDay): DayMeaning {
  return day.kind === 'roj'
    ? getItemAt(ROJ_MEANINGS, day.rojIndex - 1)
    : getItemAt(GATHA_MEANINGS, day.gathaIndex - 1);
}
