import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeAccountServices } from '../../dev/fakes/fakeAccount';
import { createFakeBackend } from '../../dev/fakes/fakeBackend';
import { buildEvent } from '../../dev/sampleEvents';
import { seedStorage } from '../../dev/seedStorage';
import { LONDON } from '../../tests/support/cities';
import { createAppRuntime } from '../runtime/createAppRuntime';

const EVENT = buildEvent({ title: 'Freny', date: '2024-08-20', repeat: 'none' });
const CREDENTIALS = { email: 'freny@example.com', password: 'correct password' };

function waitForTasks() {
  return new Promise(resolve => setImmediate(resolve));
}

async function startRuntime({ settings, events = [EVENT], backend } = {}) {
  const services = { ...createFakeServices(), account: backend ? createFakeAccountServices(backend) : null };
  await seedStorage(services, { settings, events });
  const runtime = createAppRuntime(services);
  await runtime.runBackgroundFetch();
  return { runtime, ...services };
}

function listDrawnTitles(widgetBridge) {
  return widgetBridge.state.content.eventsEntry.rows.map(row => row.title);
}

test('stores no snapshot before onboarding is complete', async () => {
  const { widgetBridge } = await startRuntime({ settings: { hasCompletedOnboarding: false } });

  expect(widgetBridge.state.snapshotText).toBeNull();
});

test.each([
  ['the end of the Gah', '2024-08-15T10:00:00+05:30', '2024-08-15T12:43:00+05:30'],
  ['midnight', '2024-08-15T22:00:00+05:30', '2024-08-16T00:00:00+05:30'],
])('schedules the next run for %s', async (_, now, expectedInstant) => {
  const { runtime, clock, backgroundScheduler } = await startRuntime();

  clock.setNowMs(Date.parse(now));
  await runtime.widgets.refreshWidgets();

  expect(backgroundScheduler.state.runAtMs).toBe(Date.parse(expectedInstant));
});

test('schedules the next run for the midnight of a phone in another zone', async () => {
  const { runtime, deviceSettings, backgroundScheduler } = await startRuntime();

  deviceSettings.state.timeZone = 'America/Los_Angeles';
  await runtime.widgets.refreshWidgets();

  expect(backgroundScheduler.state.runAtMs).toBe(Date.parse('2024-08-15T00:00-07:00'));
});

test('draws an edited event', async () => {
  const { runtime, widgetBridge } = await startRuntime();

  await runtime.eventStore.saveEvents([{ ...EVENT, title: 'Freny Aunty' }]);
  await waitForTasks();

  expect(listDrawnTitles(widgetBridge)).toEqual(['Freny Aunty']);
});

test.each([
  [{ city: LONDON }, { cityName: 'London', gahName: 'Ushahin' }],
  [{ reckoning: 'kadmi' }, { mahText: 'Mah Ardibehesht' }],
  [{ muktadDayCount: 18 }, { festivalText: 'Navroze · Muktad' }],
  [{ nameScript: 'gujarati' }, { gahName: 'હાવન' }],
])('draws a change to the setting %j', async (setting, expectedFields) => {
  const { runtime, widgetBridge } = await startRuntime();

  await runtime.settingsStore.updateState(setting);
  await waitForTasks();

  expect(widgetBridge.state.content.todayEntry).toMatchObject(expectedFields);
});

test('draws the earlier date after the clock is set back', async () => {
  const { runtime, clock, widgetBridge } = await startRuntime();

  clock.setNowMs(Date.parse('2024-08-14T10:00:00+05:30'));
  await runtime.runBackgroundFetch();

  expect(widgetBridge.state.content.todayEntry.dayName).toBe('Vahishtoisht');
});

test.each([
  ['the theme', runtime => runtime.settingsStore.updateState({ theme: 'dark' })],
  ['the notes of an event', runtime => runtime.eventStore.saveEvents([{ ...EVENT, notes: 'Order sev' }])],
])('neither stores nor draws after a change of %s', async (_, applyChange) => {
  const { runtime, widgetBridge } = await startRuntime();
  Object.assign(widgetBridge.state, { snapshotText: null, content: null });

  await applyChange(runtime);
  await waitForTasks();

  expect(widgetBridge.state).toEqual({ snapshotText: null, content: null });
});

test('rejects when the snapshot cannot be written', async () => {
  const { runtime, deviceSettings, widgetBridge } = await startRuntime();
  jest.spyOn(widgetBridge, 'writeSnapshot').mockRejectedValueOnce(new Error('Simulated write failure'));
  deviceSettings.state.hourFormat = '24h';

  await expect(runtime.widgets.refreshWidgets()).rejects.toThrow('Simulated write failure');
});

test('repeats a failed write on the next run', async () => {
  const { runtime, deviceSettings, widgetBridge } = await startRuntime();
  jest.spyOn(widgetBridge, 'writeSnapshot').mockRejectedValueOnce(new Error('Simulated write failure'));
  deviceSettings.state.hourFormat = '24h';
  await runtime.widgets.refreshWidgets().catch(() => {});

  await runtime.widgets.refreshWidgets();

  expect(widgetBridge.state.snapshotText).toContain('until 19:06');
});

describe('with an account', () => {
  async function startSignedInRuntime() {
    const backend = createFakeBackend(createFakeServices().clock);
    const phone = await startRuntime({ backend });
    await phone.runtime.account.signUp(CREDENTIALS);
    await waitForTasks();
    return { ...phone, backend };
  }

  test('draws an event that a background sync pulls', async () => {
    const { runtime, widgetBridge, backend } = await startSignedInRuntime();
    const events = [buildEvent({ title: 'Homi', date: '2024-08-18', repeat: 'none' })];
    const otherPhone = await startRuntime({ backend, events });
    await otherPhone.runtime.account.signIn(CREDENTIALS);
    await waitForTasks();

    await runtime.runBackgroundFetch();

    expect(listDrawnTitles(widgetBridge)).toEqual(['Homi', 'Freny']);
  });

  test('removes the events from the snapshot and the widget on sign-out', async () => {
    const { runtime, widgetBridge } = await startSignedInRuntime();

    await runtime.account.signOut('erase');
    await waitForTasks();

    expect(widgetBridge.state.snapshotText).not.toContain('Freny');
    expect(listDrawnTitles(widgetBridge)).toEqual([]);
  });
});

describe('a change while the app is in view', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  async function renameEventInForeground() {
    const phone = await startRuntime();
    phone.runtime.startForegroundTasks();
    await jest.advanceTimersByTimeAsync(0);
    await phone.runtime.eventStore.saveEvents([{ ...EVENT, title: 'Meher' }]);
    await waitForTasks();
    return phone;
  }

  test('is not drawn before the screen can render it', async () => {
    const { widgetBridge } = await renameEventInForeground();

    expect(listDrawnTitles(widgetBridge)).not.toContain('Meher');
  });

  test('is drawn after a short delay', async () => {
    const { widgetBridge } = await renameEventInForeground();

    await jest.advanceTimersByTimeAsync(100);

    expect(listDrawnTitles(widgetBridge)).toContain('Meher');
  });

  test('is drawn at once when the app moves to the background', async () => {
    const { appState, widgetBridge } = await renameEventInForeground();

    appState.emit(false);
    await waitForTasks();

    expect(listDrawnTitles(widgetBridge)).toContain('Meher');
  });
});
