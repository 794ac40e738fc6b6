import { buildEvent } from '../../../dev/sampleEvents';
import { listUpcomingEvents } from '../agenda/occurrences';
import { buildDayAfterSunrise } from '../events/deviceDay';
import { listEventOccurrences, listOccurrenceDates } from '../events/recurrence';
import { getFollowedEventId, listFollowedEvents, mergeCalendarEvents } from './followedEvents';
import { selectSharedFields } from './sharedEvents';

const EVENT = buildEvent({ title: 'Rustom Mistry', reminders: [] });
const YEAR_2025 = { startDate: '2025-01-01', endDate: '2025-12-31' };

/** Each of `sharedEvents` comes from another owner. `choice` applies to the first. */
function buildCalendar(ownEvents, sharedEvents, choice = {}) {
  const lists = sharedEvents.map((event, index) => ({
    ownerId: `owner${index}`,
    ownerName: 'Freny',
    events: [selectSharedFields(event)],
  }));
  const eventChoices = { [getFollowedEventId('owner0', sharedEvents[0].id)]: choice };
  return mergeCalendarEvents(
    ownEvents,
    listFollowedEvents({ lists, eventChoices, defaultReminderMinutes: 780 }),
    'Asia/Kolkata',
  );
}

test("gives a followed event the follower's usual reminders", () => {
  expect(buildCalendar([], [EVENT])[0].reminders).toEqual([780, 0]);
});

test('converts chosen reminders when the owner removes the time', () => {
  const choice = { reminders: { timing: 'timed', leadTimes: [1440, 60] } };

  expect(buildCalendar([], [EVENT], choice)[0].reminders).toEqual([1440, 0]);
});

test('omits a hidden event', () => {
  expect(buildCalendar([], [EVENT], { isHidden: true })).toEqual([]);
});

test('tells apart the events of three accounts that have one id', () => {
  const events = buildCalendar(
    [EVENT],
    [
      { ...EVENT, title: 'Homi' },
      { ...EVENT, title: 'Perin' },
    ],
  );

  expect(new Set(events.map(({ id }) => id)).size).toBe(3);
});

test.each([
  [1, { title: 'rustom  MISTRY.' }],
  [2, { title: 'Rustom Irani' }],
  [2, { type: 'navjote' }],
  [2, { date: '1964-08-21' }],
])('shows %i event(s) when the followed one has %j', (eventCount, fields) => {
  expect(buildCalendar([EVENT], [{ ...EVENT, ...fields }])).toHaveLength(eventCount);
});

describe('a Navjote at 18:00', () => {
  const navjote = { ...EVENT, type: 'navjote', time: '18:00' };

  test.each([
    [1, {}],
    [1, { time: null }],
    [2, { time: '10:30' }],
    [1, { timeZone: 'Asia/Calcutta' }],
    [2, { timeZone: 'America/Toronto' }],
  ])('shows as %i event(s) when the followed one has %j', (eventCount, fields) => {
    expect(buildCalendar([navjote], [{ ...navjote, ...fields }])).toHaveLength(eventCount);
  });

  test('shows once for each time that relatives give it', () => {
    const movedNavjote = { ...navjote, time: '10:30' };

    const events = buildCalendar([], [navjote, movedNavjote, movedNavjote]);

    expect(events.map(({ time }) => time)).toEqual(['18:00', '10:30']);
  });
});

test('shows an event that two relatives share once', () => {
  expect(buildCalendar([], [EVENT, EVENT])).toHaveLength(1);
});

test('gives a merged event the union of the reminders', () => {
  expect(buildCalendar([{ ...EVENT, reminders: [1440, 0] }], [EVENT])[0].reminders).toEqual([1440, 0, 780]);
});

test('gives a merged event the union of the occurrences', () => {
  const [event] = buildCalendar([{ ...EVENT, repeat: 'yearlyGregorian' }], [EVENT]);

  expect(listOccurrenceDates(event, YEAR_2025)).toEqual(['2025-08-05', '2025-08-20']);
});

test('lists an occurrence that both versions have once', () => {
  expect(listEventOccurrences(buildCalendar([EVENT], [EVENT])[0], YEAR_2025)).toHaveLength(1);
});

test('lists an upcoming occurrence that only the followed version has once', () => {
  const events = buildCalendar([{ ...EVENT, repeat: 'none' }], [EVENT]);

  expect(listUpcomingEvents(events, buildDayAfterSunrise('2025-01-01', 'Asia/Kolkata'), 3)).toHaveLength(1);
});

test("takes a ceremony from the version that has the family's arrangements", () => {
  const remembrance = buildEvent({ type: 'remembrance', date: '2025-01-10' });
  const ceremonyDetails = { dasmu: { place: 'Wadiaji' } };
  const [event] = buildCalendar([remembrance], [{ ...remembrance, ceremonyDetails }]);

  const occurrences = listEventOccurrences(event, YEAR_2025).filter(
    ({ observanceId }) => observanceId === 'dasmu',
  );

  expect(occurrences).toMatchObject([{ event: { ceremonyDetails } }]);
});

test('does not merge remembrances that give one ceremony two times', () => {
  const buildRemembrance = time => buildEvent({ type: 'remembrance', ceremonyDetails: { dasmu: { time } } });

  expect(buildCalendar([buildRemembrance('10:00')], [buildRemembrance('09:00')])).toHaveLength(2);
});

test('gives a merged remembrance the zone of the followed version', () => {
  const remembrance = buildEvent({ type: 'remembrance' });

  const [event] = buildCalendar([remembrance], [{ ...remembrance, timeZone: 'Australia/Sydney' }]);

  expect(event.timeZone).toBe('Australia/Sydney');
});

test.each(['America/Toronto', 'Pacific/Auckland'])('keeps the date of a followed Roj in %s', timeZone => {
  const [occurrence] = listUpcomingEvents(
    buildCalendar([], [EVENT]),
    buildDayAfterSunrise('2025-01-01', timeZone),
    1,
  );

  expect(occurrence.date).toBe('2025-08-05');
});
