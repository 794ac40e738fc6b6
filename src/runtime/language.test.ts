import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildEvent, buildSampleEvents } from '../../dev/sampleEvents';
import { seedStorage } from '../../dev/seedStorage';
import { TROMSO } from '../../tests/support/cities';
import { listUntranslatedPhrases } from '../../tests/support/untranslatedText';
import { GUJARATI_CATALOG } from '../i18n/locales/gu';
import { GAH_IDS } from '../types/times';
import { createAppRuntime } from './createAppRuntime';

const TIMED_EVENT = buildEvent({ time: '18:30', timeZone: 'America/Los_Angeles', reminders: [60] });

const SCENARIOS = [
  { name: 'each type of event', events: [TIMED_EVENT, ...buildSampleEvents(7)] },
  { name: 'more reminders than the phone holds', events: buildSampleEvents(1000) },
  { name: 'Gah alerts', settings: { gahAlertIds: [...GAH_IDS] } },
  {
    name: 'festivals and a temple in another reckoning',
    settings: {
      reckoning: 'kadmi',
      festivalReminders: [{ festivalId: 'muktad', enabled: true, minutesBefore: 0 }],
      followedTempleIds: ['dadyseth-atash-behram-mumbai'],
    },
  },
  {
    name: 'a polar night',
    now: '2026-12-21T12:00:00+01:00',
    settings: { city: TROMSO },
    events: [TIMED_EVENT],
  },
];

async function runTasksAndSwitchToGujarati({ now = '2024-07-01T10:00:00+05:30', settings, events = [] }) {
  const services = createFakeServices({ now });
  await seedStorage(services, { settings, events });
  const runtime = createAppRuntime(services);
  await runtime.runBackgroundFetch();
  await runtime.settingsStore.updateState({ language: 'gu' });
  await runtime.runTasks('dataChange');
  return { ...services, userTexts: events.map(({ title }) => title) };
}

/** Lists the strings at any depth of `value`, apart from links. */
function listTexts(value) {
  if (typeof value === 'string') {
    return value.startsWith('divo://') ? [] : [value];
  }
  return Object.values(value ?? {}).flatMap(listTexts);
}

describe.each(SCENARIOS)('after a change to Gujarati, with $name', scenario => {
  test('no notification has English text', async () => {
    const { pushGateway, userTexts } = await runTasksAndSwitchToGujarati(scenario);

    const texts = pushGateway
      .listPending()
      .flatMap(({ payload: { channel, ...fields } }) => listTexts(fields));

    expect(texts).not.toHaveLength(0);
    expect(listUntranslatedPhrases(texts, userTexts)).toEqual([]);
  });

  test('the widget snapshot has no English text', async () => {
    const { widgetBridge, userTexts } = await runTasksAndSwitchToGujarati(scenario);

    const texts = listTexts(JSON.parse(widgetBridge.state.snapshotText));

    expect(texts).not.toHaveLength(0);
    expect(listUntranslatedPhrases(texts, userTexts)).toEqual([]);
  });
});

test('a change of language renames the notification channels, also when no reminder is pending', async () => {
  const { pushGateway } = await runTasksAndSwitchToGujarati({});

  expect(pushGateway.state.channelNames).toEqual(GUJARATI_CATALOG.notifications.channels);
});

test('the check reports English, also beside data', () => {
  const texts = ['Rustom · 6:30 pm', 'Sunrise in Mumbai', 'શહેર: Oslo, Norway', 'freny@example.com'];

  expect(listUntranslatedPhrases(texts, ['Rustom'])).toEqual(['pm', 'Sunrise in Mumbai']);
});
