import ICAL from 'ical.js';
import type { EventContent } from '../src/types/event';

/** Writes one yearly all-day VEVENT for each event, as another calendar app would, with plain ical.js. */
export function buildSampleCalendar(events: EventContent[]): string {
  const calendar = new ICAL.Component('vcalendar');
  for (const { id, title, date, reminders } of events) {
    const vevent = calendar.addSubcomponent(new ICAL.Component('vevent'));
    vevent.addPropertyWithValue('uid', id);
    vevent.addPropertyWithValue('summary', title);
    vevent.addPropertyWithValue('dtstart', ICAL.Time.fromDateString(date));
    vevent.addPropertyWithValue('rrule', ICAL.Recur.fromString('FREQ=YEARLY'));
    for (const minutesBefore of reminders) {
      const alarm = vevent.addSubcomponent(new ICAL.Component('valarm'));
      alarm.addPropertyWithValue('action', 'DISPLAY');
      alarm.addPropertyWithValue('description', title);
      alarm.addPropertyWithValue('trigger', ICAL.Duration.fromSeconds(-60 * minutesBefore));
    }
  }
  return calendar.toString();
}
