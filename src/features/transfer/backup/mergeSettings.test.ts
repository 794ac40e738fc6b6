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

test('takes only the selected preferences', () => {
  const backup = buildSettings({ theme: 'dark', reckoning: 'kadmi' });

  expect(mergeSettings(DEFAULT_SETTINGS, backup, ['theme'])).toEqual(buildSettings({ theme: 'dark' }));
});

test('does not offer a default city that the user never chose', () => {
  expect(
    listDifferingPreferences(buildSettings({ city: LONDON, hasChosenCity: true }), DEFAULT_SETTINGS),
  ).toEqual([]);
});
