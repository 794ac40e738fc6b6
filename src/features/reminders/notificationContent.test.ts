import { buildEvent } from '../../../dev/sampleEvents';
import { buildFestivalSettings, buildPlan } from '../../../tests/support/reminderPlan';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';

function getFirstPayload(options) {
  return buildPlan(options)[0].payload;
}

test('names the day, the age and the Roj of a birthday, and links to the event', () => {
  const event = buildEvent({ date: '1964-08-20', repeat: 'yearlyGregorian', reminders: [780] });

  expect(getFirstPayload({ events: [event] })).toEqual({
    channel: 'reminders',
    title: 'Rustom',
    body: 'Tuesday, 20 August · Birthday · turns 60\nRoj Khordad, Mah Farvardin',
    url: `divo://event/${event.id}`,
  });
});

test('names the time and the zone of a timed event', () => {
  const event = buildEvent({
    type: 'navjote',
    date: '2024-08-20',
    time: '18:30',
    timeZone: 'Europe/London',
    reminders: [60],
  });

  expect(getFirstPayload({ events: [event] }).body).toContain(
    'Tuesday, 20 August · 6:30\u00a0pm London time · 11:00\u00a0pm your time · Navjote',
  );
});

test('gives the Roj in the reckoning of the event', () => {
  const event = buildEvent({ date: '2023-08-21', reckoning: 'kadmi', reminders: [0] });

  expect(getFirstPayload({ events: [event] }).body).toContain('Roj Khordad, Mah Ardibehesht (Kadmi)');
});

test('gives the previous Roj for an event before sunrise', () => {
  const event = buildEvent({ date: '2024-08-20', repeat: 'none', isBeforeSunrise: true, reminders: [780] });

  expect(getFirstPayload({ events: [event] }).body).toContain('Roj Aspandarmad');
});

test('names the observance of a remembrance, with no age', () => {
  const event = buildEvent({ type: 'remembrance', date: '2010-01-23', reminders: [0] });

  expect(getFirstPayload({ events: [event] }).body).toBe(
    'Sunday, 19 January · Baj\nRoj Dae-pa-Adar, Mah Shehrevar',
  );
});

test('gives a solemn festival its dates and no greeting', () => {
  expect(getFirstPayload({ settings: buildFestivalSettings('muktad') })).toEqual({
    channel: 'reminders',
    title: 'Muktad',
    body: '10 days from Tuesday, 5 August\nRoj Ashtad, Mah Aspandarmad',
    url: 'divo://festival/muktad',
  });
});

test('names the period, the city and the Roj of a Gah', () => {
  expect(getFirstPayload({ settings: { gahAlertIds: ['rapithwin'] } })).toEqual({
    channel: 'gahAlerts',
    title: 'Rapithwin Geh',
    body: '12:43\u00a0pm to 3:43\u00a0pm in Mumbai\nThursday, 15 August · Roj Hormazd, Mah Farvardin',
    url: 'divo://pray',
  });
});

test('gives Ushahin the date after midnight and the Roj that is still running', () => {
  expect(getFirstPayload({ settings: { gahAlertIds: ['ushahin'] } }).body).toContain(
    'Friday, 16 August · Roj Hormazd',
  );
});

test('writes the Gah, the Roj and the Mah in Gujarati', () => {
  const settings = { gahAlertIds: ['havan'], nameScript: 'gujarati' };

  expect(getFirstPayload({ now: '2024-08-15T05:00+05:30', settings })).toMatchObject({
    title: 'હાવન Geh',
    body: expect.stringContaining('Roj હોરમઝદ, Mah ફરવરદીન'),
  });
});

test('writes the name of a Roj celebration in Gujarati', () => {
  const settings = { ...buildFestivalSettings('hormazd-roj'), nameScript: 'gujarati' };

  expect(getFirstPayload({ settings }).title).toBe('હોરમઝદ Roj');
});

test('does not attribute the Gah times of a position outside a city to that city', () => {
  const city = { ...DEFAULT_SETTINGS.city, isOutsideCity: true };

  expect(getFirstPayload({ settings: { city, gahAlertIds: ['havan'] } }).body).toContain('near Mumbai');
});

test('names no age and no Roj for a birthday with no year', () => {
  const event = buildEvent({
    date: '2023-08-20',
    repeat: 'yearlyGregorian',
    isYearKnown: false,
    reminders: [0],
  });

  expect(getFirstPayload({ events: [event] }).body).toBe('Tuesday, 20 August · Birthday');
});
