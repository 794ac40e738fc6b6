import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildEvent } from '../../dev/sampleEvents';
import { seedStorage } from '../../dev/seedStorage';
import { buildFestivalSettings, expectFireTimes, omitRenewalNotice } from '../../tests/support/reminderPlan';
import { DAY_MS } from '../features/calendar/durations';
import { createAppRuntime } from '../runtime/createAppRuntime';

const TWO_WEEKS_MINUTES = 20_160;
const JASHAN = buildEvent({
  type: 'custom',
  repeat: 'none',
  date: '2027-01-08',
  time: '18:30',
  reminders: [60],
});

async function startRuntime(services) {
  const runtime = createAppRuntime(services);
  await runtime.runBackgroundFetch();
  return runtime;
}

async function launchRuntime({ now = '2027-01-08T17:45+05:30', ...seed } = {}) {
  const services = createFakeServices({ now });
  await seedStorage(services, seed);
  return startRuntime(services);
}

async function listPendingWithinMonth({ runTasks, services: { clock, pushGateway } }) {
  await runTasks('dataChange');
  return omitRenewalNotice(pushGateway.listPending()).filter(
    ({ fireAtMs }) => fireAtMs < clock.getNowMs() + 30 * DAY_MS,
  );
}

describe('after the last lead time', () => {
  test.each([
    ['2027-07-25T10:00+05:30', buildFestivalSettings('muktad', TWO_WEEKS_MINUTES), '2027-08-05'],
    ['2027-08-14T20:00+05:30', buildFestivalSettings('navroze', 780), '2027-08-15'],
    ['2027-07-31T20:00+05:30', { followedTempleIds: ['dadyseth-atash-behram-mumbai'] }, '2027-08-01'],
  ])('at %s, turning on %j reminds at 08:00 on the day', async (now, settings, expectedDate) => {
    const runtime = await launchRuntime({ now });

    await runtime.settingsStore.updateState(settings);

    expectFireTimes(await listPendingWithinMonth(runtime), [`${expectedDate}T08:00+05:30`]);
  });

  test('a saved event reminds at its start', async () => {
    const runtime = await launchRuntime();

    await runtime.eventStore.saveEvents([JASHAN]);

    expectFireTimes(await listPendingWithinMonth(runtime), ['2027-01-08T18:30+05:30']);
  });

  test('both the Roj birthday and the Gregorian one remind', async () => {
    const runtime = await launchRuntime();
    const event = buildEvent({
      date: '2019-01-15',
      repeat: 'yearlyGregorianAndParsi',
      reminders: [TWO_WEEKS_MINUTES],
    });

    await runtime.eventStore.saveEvents([event]);

    expectFireTimes(await listPendingWithinMonth(runtime), [
      '2027-01-13T08:00+05:30',
      '2027-01-15T08:00+05:30',
    ]);
  });

  test('a remembrance does not remind of Chaharum after its dawn', async () => {
    const runtime = await launchRuntime({ now: '2027-01-10T20:00+05:30' });

    await runtime.eventStore.saveEvents([
      buildEvent({ type: 'remembrance', date: '2027-01-08', reminders: [0] }),
    ]);

    expect((await listPendingWithinMonth(runtime)).filter(({ id }) => id.includes('chaharum'))).toEqual([]);
  });

  test('turning on the master switch reminds of a stored event', async () => {
    const runtime = await launchRuntime({ settings: { notificationsEnabled: false }, events: [JASHAN] });

    await runtime.settingsStore.updateState({ notificationsEnabled: true });

    expectFireTimes(await listPendingWithinMonth(runtime), ['2027-01-08T18:30+05:30']);
  });

  test('neither a launch nor an unrelated change adds a reminder', async () => {
    const runtime = await launchRuntime({
      now: '2027-08-14T20:00+05:30',
      settings: buildFestivalSettings('navroze', 780),
      events: [buildEvent({ type: 'custom', repeat: 'none', date: '2027-08-15', reminders: [780] })],
    });

    await runtime.settingsStore.updateState({ theme: 'dark' });
    await runtime.eventStore.saveEvents([JASHAN]);

    expect(await listPendingWithinMonth(runtime)).toEqual([]);
  });
});

describe('an extra reminder', () => {
  async function launchAndSave() {
    const runtime = await launchRuntime();
    await runtime.eventStore.saveEvents([JASHAN]);
    await runtime.runTasks('dataChange');
    return runtime;
  }

  test('survives a restart', async () => {
    const { services } = await launchAndSave();

    const runtime = await startRuntime(services);

    expectFireTimes(await listPendingWithinMonth(runtime), ['2027-01-08T18:30+05:30']);
  });

  test.each([
    [[15], ['2027-01-08T18:15+05:30']],
    [[], []],
  ])('is cancelled when the lead times become %j', async (reminders, expectedInstants) => {
    const runtime = await launchAndSave();

    await runtime.eventStore.saveEvents([{ ...JASHAN, reminders }]);

    expectFireTimes(await listPendingWithinMonth(runtime), expectedInstants);
  });
});
