import { nativeState, resetNativeState, runHeadlessTask } from '../../../tests/support/fakeNativeModules';

import { clearAllMockStorages, createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildEvent } from '../../../dev/sampleEvents';
import { seedStorage } from '../../../dev/seedStorage';
import { registerBackgroundTasks } from '../../runtime/backgroundTasks';
import { createAppRuntime } from '../../runtime/createAppRuntime';
import { COLORS_BY_SCHEME } from '../../theme/colors';
import { createDeviceBackgroundScheduler } from './deviceBackgroundScheduler';
import { createDeviceWidgetBridge } from './deviceWidgetBridge';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const SIZES = { small: { width: 160, height: 190 }, medium: { width: 330, height: 190 } };

let services;

/** Starts a process as index.js does, with no UI. Only storage and alarms remain from the last one. */
function startProcess(now) {
  services.clock.setNowMs(new Date(now).getTime());
  const runtime = createAppRuntime({
    ...services,
    backgroundScheduler: createDeviceBackgroundScheduler(),
    widgetBridge: createDeviceWidgetBridge(),
  });
  registerBackgroundTasks(runtime);
  return runtime;
}

async function openApp(now, seed = {}) {
  await seedStorage(services, seed);
  const runtime = startProcess(now);
  await runtime.loadState();
  await runtime.runTasks('launch');
}

async function addWidget(widgetName, size = 'medium') {
  const widget = { info: { widgetName, widgetId: nativeState.widgets.length, ...SIZES[size] }, drawings: [] };
  nativeState.widgets.push(widget);
  await runHeadlessTask('RNWidgetBackgroundTask', { ...widget.info, widgetAction: 'WIDGET_ADDED' });
  return widget;
}

async function fireAlarmInNewProcess() {
  const [{ taskId, fireAtMs }] = nativeState.alarmsByTaskId.values();
  startProcess(fireAtMs);
  await runHeadlessTask('BackgroundFetch', { taskId, timeout: false });
}

function listProps({ props, children }) {
  return [props, ...children.flatMap(listProps)];
}

function listTexts(widget, drawingIndex = -1) {
  return listProps(widget.drawings.at(drawingIndex).light).flatMap(props => props.text ?? []);
}

function listLinks(widget) {
  return listProps(widget.drawings.at(-1).light)
    .filter(props => props.clickAction === 'OPEN_URI')
    .map(props => [props.clickActionData.uri, props.accessibilityLabel]);
}

beforeEach(() => {
  services = createFakeServices();
  jest.spyOn(Date, 'now').mockImplementation(services.clock.getNowMs);
  clearAllMockStorages();
  resetNativeState();
});

describe.each(['small', 'medium'])('the %s Today widget', size => {
  const dayTexts = ['Thu, 15 Aug', 'Hormazd', 'Mah Farvardin', '1394 YZ · Mumbai', 'Navroze'];

  test('shows the Roj, Mah, Geh and year (acceptance check 11)', async () => {
    await openApp('2024-08-15T09:00:00+05:30');
    startProcess('2024-08-15T10:00:00+05:30');

    const widget = await addWidget('TodayWidget', size);

    expect(listTexts(widget)).toEqual([...dayTexts, 'Havan', 'until 12:43\u00a0pm']);
  });

  test('shows the new Geh after a Gah boundary (acceptance check 11)', async () => {
    await openApp('2024-08-15T09:00:00+05:30');
    startProcess('2024-08-15T10:00:00+05:30');
    const widget = await addWidget('TodayWidget', size);

    await fireAlarmInNewProcess();

    expect(listTexts(widget)).toEqual([...dayTexts, 'Rapithwin', 'until 3:43\u00a0pm']);
  });

  test('names the coming Roj before sunrise', async () => {
    await openApp('2024-08-15T05:00:00+05:30');

    expect(listTexts(await addWidget('TodayWidget', size))).toContain('Hormazd from 6:20\u00a0am');
  });

  test('has labelled links to Today and Times', async () => {
    await openApp('2024-08-15T10:00:00+05:30');

    expect(listLinks(await addWidget('TodayWidget', size))).toEqual([
      ['divo://today', 'Roj Hormazd, Mah Farvardin, 1394 YZ, Navroze, Thu, 15 Aug, Mumbai'],
      ['divo://times', 'Geh, Havan, until 12:43\u00a0pm'],
    ]);
  });
});

test('each alarm sets the next, through midnight and sunrise', async () => {
  await openApp('2024-08-15T10:00:00+05:30');
  const widget = await addWidget('TodayWidget');
  const summaries = [];

  for (let index = 0; index < 6; index++) {
    await fireAlarmInNewProcess();
    const texts = listTexts(widget);
    summaries.push([texts[0], texts[1], texts.at(-2)]);
  }

  expect(summaries).toEqual([
    ['Thu, 15 Aug', 'Hormazd', 'Rapithwin'],
    ['Thu, 15 Aug', 'Hormazd', 'Uzirin'],
    ['Thu, 15 Aug', 'Hormazd', 'Aiwisruthrem'],
    ['Fri, 16 Aug', 'Hormazd', 'Aiwisruthrem'],
    ['Fri, 16 Aug', 'Hormazd', 'Ushahin'],
    ['Fri, 16 Aug', 'Bahman', 'Havan'],
  ]);
});

test('sets no alarm while no widget is placed', async () => {
  await openApp('2024-08-15T10:00:00+05:30');

  expect(nativeState.alarmsByTaskId.size).toBe(0);
});

test('sets no further alarm after the last widget is removed', async () => {
  await openApp('2024-08-15T10:00:00+05:30');
  await addWidget('TodayWidget');
  nativeState.widgets = [];

  await fireAlarmInNewProcess();

  expect(nativeState.alarmsByTaskId.size).toBe(0);
});

describe('an update request', () => {
  test('draws from a week-old snapshot without reading the events', async () => {
    await openApp('2024-08-08T10:00:00+05:30');
    startProcess('2024-08-15T06:25:00+05:30');
    const getMany = jest.spyOn(services.storage, 'getMany');

    const widget = await addWidget('TodayWidget');

    expect(listTexts(widget)).toEqual(expect.arrayContaining(['Hormazd', 'Mah Farvardin', 'Havan']));
    expect(getMany.mock.calls).toEqual([[['notificationLog']]]);
  });

  test('restores a lost alarm', async () => {
    await openApp('2024-08-15T10:00:00+05:30');
    nativeState.alarmsByTaskId.clear();

    const widget = await addWidget('TodayWidget');
    await fireAlarmInNewProcess();

    expect(listTexts(widget)).toContain('Rapithwin');
  });

  test('sets the backup alarm of the next reminder in its own process', async () => {
    const events = [buildEvent({ date: '2024-08-16', repeat: 'none', reminders: [0] })];
    await openApp('2024-08-15T10:00:00+05:30', { events });
    nativeState.alarmsByTaskId.clear();
    startProcess('2024-08-15T11:00:00+05:30');

    await addWidget('TodayWidget');

    expect([...nativeState.alarmsByTaskId.keys()]).toContain(`alarm-${Date.parse('2024-08-16T08:01+05:30')}`);
  });

  test('extends a snapshot that has under 30 days left', async () => {
    await openApp('2024-07-01T10:00:00+05:30');
    startProcess('2024-08-15T10:00:00+05:30');

    await addWidget('TodayWidget');

    const snapshot = JSON.parse(await createAsyncStorage('widgets').getItem('snapshot'));
    expect(snapshot.expiresAtMs).toBe(Date.parse('2024-10-15T00:00:00+05:30'));
  });

  test('draws no stale Roj from an expired snapshot, and replaces it', async () => {
    await openApp('2024-01-01T10:00:00+05:30');
    startProcess('2024-08-15T10:00:00+05:30');

    const widget = await addWidget('TodayWidget');

    expect(listTexts(widget, 0)).toContain('Open the app');
    expect(listTexts(widget)).toContain('Hormazd');
  });

  test('asks to open the app in the language of an expired snapshot', async () => {
    await openApp('2024-01-01T10:00:00+05:30');
    const storage = createAsyncStorage('widgets');
    await storage.setItem('snapshot', (await storage.getItem('snapshot')).replace('Open the app', 'ઍપ ખોલો'));
    startProcess('2024-08-15T10:00:00+05:30');

    expect(listTexts(await addWidget('TodayWidget'), 0)).toContain('ઍપ ખોલો');
  });

  test('replaces a corrupt snapshot in the process that wrote it', async () => {
    await openApp('2024-08-15T10:00:00+05:30');
    await createAsyncStorage('widgets').setItem('snapshot', '{"version":1,"tod');

    expect(listTexts(await addWidget('TodayWidget'))).toContain('Hormazd');
  });
});

describe.each(['TodayWidget', 'EventsWidget'])('%s', widgetName => {
  test('shows "Open the app" when there is no snapshot', async () => {
    startProcess('2024-08-15T10:00:00+05:30');

    expect(listTexts(await addWidget(widgetName))).toEqual(['Open the app', 'Tap to update']);
  });

  test('shows "Open the app" for a corrupt snapshot that cannot be rebuilt', async () => {
    await openApp('2024-08-15T09:00:00+05:30');
    await createAsyncStorage('widgets').setItem('snapshot', '{"version":1,"tod');
    services.storage.failures.read = true;
    startProcess('2024-08-15T10:00:00+05:30');
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    expect(listTexts(await addWidget(widgetName))).toEqual(['Open the app', 'Tap to update']);
  });

  test('is drawn in light and dark', async () => {
    await openApp('2024-08-15T10:00:00+05:30');

    expect((await addWidget(widgetName)).drawings.at(-1)).toMatchObject({
      light: { props: { backgroundColor: COLORS_BY_SCHEME.light.background } },
      dark: { props: { backgroundColor: COLORS_BY_SCHEME.dark.background } },
    });
  });
});

describe('the Events widget', () => {
  const events = [15, 16, 17, 18].map(day =>
    buildEvent({ title: `Cousin ${day}`, date: `1964-08-${day}`, repeat: 'yearlyGregorian' }),
  );

  test.each([
    ['small', ['Cousin 15', 'Cousin 16']],
    ['medium', ['Cousin 15', 'Cousin 16', 'Cousin 17']],
  ])('lists the next events that fit the %s size', async (size, expectedTitles) => {
    await openApp('2024-08-15T10:00:00+05:30', { events });

    const texts = listTexts(await addWidget('EventsWidget', size));

    expect(texts.filter(text => text.startsWith('Cousin'))).toEqual(expectedTitles);
  });

  test('has labelled links to Agenda and to each event', async () => {
    await openApp('2024-08-15T10:00:00+05:30', { events });

    expect(listLinks(await addWidget('EventsWidget', 'small'))).toEqual([
      ['divo://agenda', 'Upcoming events'],
      [`divo://event/${events[0].id}`, 'Cousin 15, Birthday · turns 60, Today'],
      [`divo://event/${events[1].id}`, 'Cousin 16, Birthday · turns 60, Tomorrow'],
    ]);
  });

  test('says when there are no upcoming events', async () => {
    await openApp('2024-08-15T10:00:00+05:30');

    expect(listTexts(await addWidget('EventsWidget'))).toContain('No upcoming events');
  });
});
