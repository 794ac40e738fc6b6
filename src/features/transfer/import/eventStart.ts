// Each function moves a valid event to a day, and returns a valid event with a repeat that suits that day.
import type { IsoDate, ParsiDay } from '../../../types/calendar';
import type { EventContent } from '../../../types/event';
import { buildDayAndMonthFields, buildYearlessStart, computeParsiIndexes } from '../../events/eventDay';

/** A Gatha day has no monthly Roj until the family chooses one. */
function fitMonthlyRepeat(event: EventContent): EventContent {
  const lacksRoj = event.repeat === 'monthlyRoj' && event.rojIndex === null && event.monthlyRojIndex === null;
  return lacksRoj ? { ...event, repeat: 'yearlyParsi' } : event;
}

export function moveToDate(event: EventContent, date: IsoDate): EventContent {
  const { reckoning, isBeforeSunrise } = event;
  const parsiIndexes = computeParsiIndexes({ date, reckoning, isBeforeSunrise });
  return fitMonthlyRepeat({ ...event, ...parsiIndexes, date, isYearKnown: true });
}

/** Ignores the year of `date`, without which there is no age and no Roj. */
export function moveToDayAndMonth(event: EventContent, date: IsoDate, today: IsoDate): EventContent {
  return { ...event, ...buildDayAndMonthFields(date, today) };
}

export function moveToParsiDay(event: EventContent, parsiDay: ParsiDay, today: IsoDate): EventContent {
  const repeat = event.repeat === 'monthlyRoj' ? event.repeat : 'yearlyParsi';
  return fitMonthlyRepeat({ ...event, ...buildYearlessStart(parsiDay, event.reckoning, today), repeat });
}
