import { buildPlan } from '../../../../tests/support/importPlan';
import { expandIcs, finishJob, NOW_MS, parseVevents } from '../../../../tests/support/transfer';
import { ENGLISH, ENGLISH_WITH_GUJARATI_NAMES } from '../../../../tests/support/translators';
import { RECKONINGS } from '../../../types/calendar';
import { listDayOccurrences } from '../../agenda/occurrences';
import { buildDateRange, isInRange, listDates } from '../../calendar/isoDate';
import { describeFestival } from '../../festivals/festivalText';
import { DEFAULT_SETTINGS } from '../../settings/settingsSchema';
import { buildDailyRojCalendar, buildFestivalCalendar } from './almanacCalendars';

function exportCalendar(buildCalendar, settings, t = ENGLISH) {
  return finishJob(buildCalendar({ ...DEFAULT_SETTINGS, ...settings }, NOW_MS, t));
}

test.each(RECKONINGS)('ical.js expands the %s festivals to the days of Agenda for 20 years', reckoning => {
  const settings = { reckoning, muktadDayCount: 18, followedTempleIds: ['iranshah-atash-behram-udvada'] };
  const range = { startDate: '2024-08-15', endDate: '2044-08-15' };
  const expectedDays = listDayOccurrences(range, [], settings)
    .flatMap(day => day.festivals)
    .map(({ date, rule }) => `${date} ${describeFestival(rule, ENGLISH).name}`);

  const days = expandIcs(exportCalendar(buildFestivalCalendar, settings), range.endDate).flatMap(instance =>
    listDates(buildDateRange(instance.date, instance.vevent.duration.toSeconds() / 86_400))
      .filter(date => isInRange(date, range))
      .map(date => `${date} ${instance.summary}`),
  );

  expect(days.sort()).toEqual(expectedDays.sort());
});

test('only a festival with a reminder has an alarm', () => {
  const festivalReminders = [
    { festivalId: 'navroze', enabled: true, minutesBefore: 780 },
    { festivalId: 'khordad-sal', enabled: false, minutesBefore: 780 },
  ];

  const vevents = parseVevents(exportCalendar(buildFestivalCalendar, { festivalReminders }));

  const alarmedEvents = vevents.filter(vevent => vevent.component.getFirstSubcomponent('valarm'));
  expect(alarmedEvents.map(vevent => vevent.summary)).toEqual(['Navroze']);
});

test('the Salgreh of a followed temple has an alarm at the default time', () => {
  const text = exportCalendar(buildFestivalCalendar, { followedTempleIds: ['iranshah-atash-behram-udvada'] });

  expect(text.match(/TRIGGER:.*/g)).toEqual(['TRIGGER:-PT5H']);
});

test('the daily Roj covers 366 days', () => {
  const instances = expandIcs(exportCalendar(buildDailyRojCalendar), '2030-01-01');

  expect(instances).toHaveLength(366);
});

test('the daily Roj starts with that of today', () => {
  const instances = expandIcs(exportCalendar(buildDailyRojCalendar), '2030-01-01');

  expect(instances[0]).toMatchObject({ date: '2024-08-15', summary: 'Roj Hormazd, Mah Farvardin' });
});

test('the daily Roj names a Gatha day', () => {
  const instances = expandIcs(exportCalendar(buildDailyRojCalendar), '2030-01-01');

  expect(instances[364]).toMatchObject({ date: '2025-08-14', summary: 'Gatha Vahishtoisht' });
});

test('the daily Roj follows the script setting', () => {
  const [vevent] = parseVevents(exportCalendar(buildDailyRojCalendar, {}, ENGLISH_WITH_GUJARATI_NAMES));

  expect(vevent.summary).toBe('Roj હોરમઝદ, Mah ફરવરદીન');
});

test.each([buildFestivalCalendar, buildDailyRojCalendar])(
  'importing the result of %p adds nothing',
  buildCalendar => {
    expect(buildPlan(exportCalendar(buildCalendar)).additions).toEqual([]);
  },
);
