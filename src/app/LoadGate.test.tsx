import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildEvent } from '../../dev/sampleEvents';
import { seedStorage } from '../../dev/seedStorage';
import { launchSignedIn } from '../../tests/support/accountApp';
import { pressButton, renderApp, restartApp } from '../../tests/support/launchApp';
import { createAppRuntime } from '../runtime/createAppRuntime';

async function createSeededServices() {
  const services = createFakeServices();
  await seedStorage(services, { events: [buildEvent({ title: 'Freny' })] });
  return services;
}

test('shows a failed read as an error', async () => {
  const services = await createSeededServices();
  services.storage.failures.read = true;

  await renderApp(services);

  expect(screen.getByText('Divo could not open your data')).toBeOnTheScreen();
});

test('shows the events when a failed read is retried', async () => {
  const services = await createSeededServices();
  services.storage.failures.read = true;
  await renderApp(services);
  services.storage.failures.read = false;

  await pressButton('Try again');

  expect(await screen.findByText('Freny')).toBeOnTheScreen();
});

test('asks for an update when the data has a newer version', async () => {
  const services = await createSeededServices();
  services.storage.entries.set('settings', '{"version":3,"data":{}}');

  await renderApp(services);

  expect(screen.getByText('Please update Divo')).toBeOnTheScreen();
});

test('writes nothing when the data has a newer version', async () => {
  const services = await createSeededServices();
  services.storage.entries.set('settings', '{"version":3,"data":{}}');
  const expectedEntries = new Map(services.storage.entries);

  await renderApp(services);

  expect(services.storage.entries).toEqual(expectedEntries);
});

test('reports an event that a headless task quarantined', async () => {
  const services = await createSeededServices();
  services.storage.entries.set('event:corrupt', '{"version":1,"da');
  await createAppRuntime(services).runBackgroundFetch();

  await renderApp(services);

  expect(screen.getByRole('alert')).toHaveTextContent(/1 saved event could not be read/);
});

test('does not repeat an acknowledged quarantine report', async () => {
  const services = await createSeededServices();
  services.storage.entries.set('event:corrupt', '{"version":1,"da');
  await renderApp(services);
  await pressButton('OK');

  await restartApp(services);

  expect(screen.queryByRole('alert')).toBeNull();
});

describe('on a full disk', () => {
  async function restartWithUnreadableRecords(keys) {
    const { services } = await launchSignedIn([buildEvent({ title: 'Freny', reminders: [0] })]);
    keys.forEach(key => services.storage.entries.set(key, '{"vers'));
    services.storage.failures.write = true;
    await restartApp(services);
    return services;
  }

  // The tasks log each cache that they cannot write.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('shows the readable event when every other record is unreadable', async () => {
    await restartWithUnreadableRecords([
      'settings',
      'session',
      'sunTimes',
      'notificationLog',
      'event:corrupt',
      'journal:v1:corrupt',
    ]);

    expect(screen.getByText('Freny')).toBeOnTheScreen();
  });

  test.each([
    ['session', /sign-in could not be read/],
    ['journal:v1:corrupt', /recently added events could not be read/],
  ])('reports that %s is unreadable', async (key, expectedText) => {
    await restartWithUnreadableRecords([key]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps the reminders when the session is unreadable', async () => {
    const { pushGateway } = await restartWithUnreadableRecords(['session']);

    expect(JSON.stringify([...pushGateway.pending.values()])).toContain('Freny');
  });
});
