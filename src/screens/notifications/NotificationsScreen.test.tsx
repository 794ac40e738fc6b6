import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildEvent, buildSampleEvents } from '../../../dev/sampleEvents';
import {
  launchApp,
  pressButton,
  pressControl,
  restartApp,
  performAction,
} from '../../../tests/support/launchApp';

const birthday = buildEvent({ date: '1964-08-20', repeat: 'yearlyGregorian', reminders: [780] });

async function openNotifications({ system, settings, events = [birthday] } = {}) {
  const services = createFakeServices();
  Object.assign(services.pushGateway.state, system);
  await launchApp({ services, settings, events });
  await performAction(() => services.links.emit('divo://notifications'));
  return services;
}

describe('coming up', () => {
  test('shows when a reminder fires and what it is for', async () => {
    await openNotifications();

    expect(screen.getByRole('button', { name: /Reminds Mon, 19 Aug, 7:00 pm/ })).toHaveTextContent(
      /Rustom.*turns 60/,
    );
  });

  test('shows more rows on request', async () => {
    await openNotifications({ events: buildSampleEvents(20) });

    await pressButton('Show more');

    expect(screen.getAllByText(/^Reminds/)).toHaveLength(13);
  });

  test('shows a reminder that is 13 months away, with its year', async () => {
    await openNotifications({
      events: [buildEvent({ type: 'navjote', date: '2025-09-15', repeat: 'none', reminders: [0] })],
    });

    expect(screen.getByText('Reminds Mon, 15 Sep 2025, 8:00 am')).toBeOnTheScreen();
  });

  test('says what to do when there is no reminder', async () => {
    await openNotifications({ events: [] });

    expect(screen.getByText(/^No event or festival reminders yet/)).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('cancels every reminder with the master switch', async () => {
    const { pushGateway } = await openNotifications();

    await pressControl('switch', 'Reminders and alerts');

    expect(pushGateway.listPending()).toEqual([]);
  });

  test('turns the master switch on from the notice', async () => {
    const { pushGateway } = await openNotifications({ settings: { notificationsEnabled: false } });

    await pressButton('Turn on reminders');

    expect(pushGateway.listPending()[0].payload.title).toBe('Rustom');
  });

  test('applies a new default lead time to a followed temple', async () => {
    await openNotifications({
      settings: { followedTempleIds: ['dadyseth-atash-behram-mumbai'] },
      events: [],
    });

    await pressButton(/^Usual reminder/);
    await pressControl('radio', 'That morning');

    expect(screen.getByText('Reminds Fri, 1 Aug 2025, 8:00 am')).toBeOnTheScreen();
  });

  test('alerts for Second Havan with the Rapithwin switch', async () => {
    const { pushGateway, clock } = await openNotifications({ events: [] });
    await performAction(() => clock.setNowMs(Date.parse('2025-03-12T10:00+05:30')));

    await pressControl('switch', 'Rapithwin or Second Havan');

    const titles = pushGateway.listPending().map(({ payload }) => payload.title);
    expect(titles.slice(0, 2)).toEqual(['Rapithwin Geh', 'Second Havan Geh']);
  });
});

describe('permission', () => {
  test('schedules as soon as the user allows notifications', async () => {
    const { pushGateway } = await openNotifications({ system: { permission: 'undetermined' } });

    await pressButton('Allow notifications');

    expect(pushGateway.listPending()[0].payload.title).toBe('Rustom');
  });

  test('remembers across a restart that the Android prompt was refused', async () => {
    const permission = 'deniedOrUndetermined';
    const services = await openNotifications({ system: { permission, promptResult: permission } });
    await pressButton('Allow notifications');

    await restartApp(services);
    await performAction(() => services.links.emit('divo://notifications'));

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('removes the notice when the user returns with permission granted', async () => {
    const { pushGateway, appState } = await openNotifications({ system: { permission: 'denied' } });

    pushGateway.state.permission = 'granted';
    await performAction(() => appState.emit(true));

    expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
  });

  test.each([
    [{ permission: 'denied' }, 'Open settings', 'notifications'],
    [{ restrictions: ['reminderChannel'] }, 'Open settings', 'reminderChannel'],
    [{ restrictions: ['gahAlertChannel'] }, 'Allow Geh alerts', 'gahAlertChannel'],
    [{ restrictions: ['exactAlarms'] }, 'Allow alarms', 'exactAlarms'],
    [{ restrictions: ['battery'] }, 'Battery settings', 'battery'],
    [{ restrictions: ['powerManager'] }, 'Power settings', 'powerManager'],
    [{ restrictions: ['hibernation'] }, 'App settings', 'hibernation'],
  ])('links to the system settings for %j', async (system, buttonName, expectedPage) => {
    const { pushGateway } = await openNotifications({ system });

    await pressButton(buttonName);

    expect(pushGateway.calls.at(-1)).toEqual({ method: 'openSettings', page: expectedPage });
  });
});

test('sends a test notification', async () => {
  const { pushGateway } = await openNotifications();

  await pressButton('Send a test');

  expect(pushGateway.delivered).toMatchObject([{ payload: { title: 'Test from Divo' } }]);
});

test('says that no test was sent while the channel is blocked', async () => {
  const { pushGateway } = await openNotifications();
  pushGateway.state.restrictions = ['reminderChannel'];

  await pressButton('Send a test');

  expect(screen.getByText(/^No test was sent/)).toBeOnTheScreen();
});

test('offers a retry after a reminder fails to schedule', async () => {
  const { pushGateway } = await openNotifications({ settings: { notificationsEnabled: false } });
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(pushGateway, 'schedule').mockRejectedValueOnce(new Error('Simulated failure'));
  await pressButton('Turn on reminders');

  await pressButton('Try again');

  expect(pushGateway.listPending()[0].payload.title).toBe('Rustom');
  expect(screen.queryByRole('alert')).toBeNull();
});
