import { RECKONING_NAMES } from '../../data/names';
import type { NameScript } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { formatEventTime } from '../agenda/occurrenceText';
import type { HourFormat } from '../calendar/clockTime';
import { formatDate } from '../calendar/dateFormat';
import { formatParsiDay, getDayName } from '../calendar/parsiNames';
import { getEventParsiDay } from '../events/eventDay';
import { formatFirstDate } from '../events/eventText';
import { getObservanceName } from '../events/observanceNames';
import { EVENT_TYPE_NAMES } from '../events/occurrenceLabel';
import { describeRepeat } from '../events/repeatLabel';
import { formatLeadTime, getTiming } from '../reminders/leadTimes';
import { joinDetails } from '../text';

type TextOptions = { script: NameScript; hourFormat: HourFormat };

type VersionField = { label: string; text: string; isDifferent: boolean };

/** These identify the event, so they are listed even when both versions agree. */
const IDENTIFYING_LABELS = ['Title', 'Date'];

function formatFields(event: EventContent, { script, hourFormat }: TextOptions): Record<string, string> {
  const { monthlyRojIndex: rojIndex } = event;
  return {
    Title: event.title,
    Type: EVENT_TYPE_NAMES[event.type],
    Date: formatFirstDate(event),
    'Parsi date': joinDetails(
      formatParsiDay(getEventParsiDay(event), script),
      RECKONING_NAMES[event.reckoning],
    ),
    Time: formatEventTime(event, hourFormat) ?? '',
    Repeat: describeRepeat(event.repeat, event.type).label,
    'Monthly Roj': rojIndex === null ? '' : getDayName({ kind: 'roj', rojIndex }, script),
    'Changed dates': Object.entries(event.observanceDateOverrides)
      .sort()
      .map(([id, date]) => `${getObservanceName(id)}: ${formatDate(date, 'long')}`)
      .join('\n'),
    Reminders: [...event.reminders]
      .sort((first, second) => second - first)
      .map(minutesBefore => formatLeadTime(minutesBefore, getTiming(event)))
      .join('\n'),
    Notes: event.notes,
  };
}

/** Lists what the user needs to tell `event` from `otherVersion`, or all its details when there is no other. */
export function listVersionFields(
  event: EventContent,
  otherVersion: EventContent | undefined,
  options: TextOptions,
): VersionField[] {
  const otherTexts = otherVersion && formatFields(otherVersion, options);
  return Object.entries(formatFields(event, options)).flatMap(([label, text]) => {
    const isDifferent = otherTexts !== undefined && otherTexts[label] !== text;
    const isListed = otherTexts ? isDifferent || IDENTIFYING_LABELS.includes(label) : text !== '';
    return isListed ? { label, text: text || 'None', isDifferent } : [];
  });
}
