import { LONDON } from '../../../../tests/support/cities';
import { DEFAULT_SETTINGS } from '../../settings/settingsSchema';
import { listDifferingPreferences, mergeSettings } from './mergeSettings';

function buildSettings(overrides) {
  return { ...DEFAULT_SETTINGS, ...overrides };
}

test('keeps the Geh alerts of both the phone and the backup', () => {
  const current = buildSettings({ gahAlertIds: ['havan', 'ushahin'] });
  const backup = buildSettings({ gahAlertIds: ['havan', 'uzirin'] });

  expect(mergeSettings(current, backup, []).gahAlertIds).toEqual(['havan', 'ushahin', 'uzirin']);
});

test("keeps the phone's reminder for a festival that both have", () => {
  const reminder = { festivalId: 'navroze', enabled: true, minutesBefore: 0 };
  const current = buildSettings({ festivalReminders: [reminder] });
  const backup = buildSettings({ festivalReminders: [{ ...reminder, minutesBefore: 780 }] });

  expect(mergeSettings(current, backup, []).festivalReminders).toEqual([reminder]);
});

test('restores a festival reminder that was switched off on the phone', () => {
  const reminder = { festivalId: 'navroze', enabled: true, minutesBefore: 0 };
  const current = buildSettings({ festivalReminders: [{ ...reminder, enabled: false, minutesBefore: 780 }] });
  const backup = buildSettings({ festivalReminders: [reminder] });

  expect(mergeSettings(current, backup, []).festivalReminders).toEqual([reminder]);
});

test('switches off no festival reminder', () => {
  const reminder = { festivalId: 'navroze', enabled: true, minutesBefore: 0 };
  const current = buildSettings({ festivalReminders: [reminder] });
  const backup = buildSettings({ festivalReminders: [{ ...reminder, enabled: false }] });

  expect(mergeSettings(current, backup, []).festivalReminders).toEqual([reminder]);
});

test('drops unknown and repeated temple ids', () => {
  const templeId = 'iranshah-atash-behram-udvada';
  const backup = buildSettings({ followedTempleIds: [templeId, 'unknown', templeId] });

  expect(mergeSettings(DEFAULT_SETTINGS, backup, []).followedTempleIds).toEqual([templeId]);
});

test("offers the backup's language", () => {
  expect(listDifferingPreferences(DEFAULT_SETTINGS, buildSettings({ language: 'gu' }))).toEqual(['language']);
});

test('takes only the selected preferences', () => {
  const backup = buildSettings({ theme: 'dark', reckoning: 'kadmi' });

  expect(mergeSettings(DEFAULT_SETTINGS, backup, ['theme'])).toEqual(buildSettings({ theme: 'dark' }));
});

test.each([
  ['sun', []],
  ['meanNoon', ['timetable']],
])('compares a %s timetable with the default by value', (kind, expectedKeys) => {
  const backup = buildSettings({ timetable: { kind, agiaryTimes: null } });

  expect(listDifferingPreferences(DEFAULT_SETTINGS, backup)).toEqual(expectedKeys);
});

test('restores the folded time zone notice with its city', () => {
  const backup = buildSettings({ city: LONDON, foldedNoticeCityId: LONDON.id });

  expect(mergeSettings(DEFAULT_SETTINGS, backup, ['city']).foldedNoticeCityId).toBe(LONDON.id);
});

test('does not offer a default city that the user never chose', () => {
  expect(
    listDifferingPreferences(buildSettings({ city: LONDON, hasChosenCity: true }), DEFAULT_SETTINGS),
  ).toEqual([]);
});
