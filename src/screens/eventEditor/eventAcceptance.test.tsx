import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import {
  getStoredEvents,
  launchOnNewEvent,
  pickValue,
  selectFieldOption,
} from '../../../tests/support/eventActions';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '../../../tests/support/launchApp';

async function saveRojBirthday(services) {
  await enterText('Title', 'Test');
  await pickValue(services, /^Date of birth/, '2024-08-15');
  await selectFieldOption('Repeat', 'Yearly by Roj');
  await pressButton('Save');
}

describe('a new Roj birthday (acceptance check 3)', () => {
  beforeEach(async () => {
    const { services } = await launchOnNewEvent();
    await saveRojBirthday(services);
  });

  test('recurs after 365 days', () => {
    expect(screen.getByRole('button', { name: 'Roj birthday · turns 1' })).toHaveTextContent(/15 Aug 2025/);
  });

  test('is listed in Agenda', async () => {
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Test' })).toBeOnTheScreen();
  });

  test('is counted in Calendar', async () => {
    await pressButton('Back');
    await openTab('Calendar');

    expect(screen.getByRole('button', { name: /15 August 2024.*1 event/ })).toBeOnTheScreen();
  });

  test('is found in Search', async () => {
    await pressButton('Back');
    await openTab('Calendar');

    await pressButton('Search');
    await enterText('Search Divo', 'Test');

    expect(await screen.findByRole('button', { name: 'Test' })).toBeOnTheScreen();
  });
});

describe('changing an event (acceptance check 4)', () => {
  async function launchAndRenameEvent() {
    const app = await launchApp({
      events: [buildEvent({ date: '2024-08-16', repeat: 'none', reminders: [0] })],
    });
    await openTab('Agenda');
    await pressButton('Rustom');
    await pressButton('Edit');
    await enterText('Title', 'Rusi');
    await pressButton('Save');
    await pressButton('Back');
    return app;
  }

  async function deleteEvent(title) {
    await pressButton(title);
    await pressButton('Edit');
    await pressButton('Delete event');
    await pressButton('Delete');
  }

  test('an edit updates the reminder', async () => {
    const { services } = await launchAndRenameEvent();

    expect(services.pushGateway.listPending()).toMatchObject([
      { payload: { title: expect.stringContaining('Rusi') } },
    ]);
  });

  test('a deletion removes the event from Agenda', async () => {
    await launchAndRenameEvent();

    await deleteEvent('Rusi');

    expect(screen.getByRole('heading', { name: 'Agenda' })).toBeOnTheScreen();
    expect(screen.queryByText('Rusi')).toBeNull();
  });

  test('a deletion cancels the reminder', async () => {
    const { services } = await launchAndRenameEvent();

    await deleteEvent('Rusi');

    expect(services.pushGateway.listPending()).toEqual([]);
  });
});

describe('with notifications denied (acceptance check 8)', () => {
  test('saves the event with its reminders', async () => {
    const { runtime, services } = await launchOnNewEvent();
    services.pushGateway.state.permission = 'denied';

    await saveRojBirthday(services);

    expect(getStoredEvents(runtime)).toMatchObject([{ title: 'Test', reminders: [780, 0] }]);
  });

  test('shows the notice on the saved event', async () => {
    const { services } = await launchOnNewEvent();
    services.pushGateway.state.permission = 'denied';

    await saveRojBirthday(services);

    expect(screen.getByRole('heading', { name: 'Test' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

test('asks for the permission on saving', async () => {
  const { services } = await launchOnNewEvent();
  services.pushGateway.state.permission = 'undetermined';

  await saveRojBirthday(services);

  expect(services.pushGateway.state.permission).toBe('granted');
});

test('schedules the reminders once the permission is granted on saving', async () => {
  const { services } = await launchOnNewEvent();
  services.pushGateway.state.permission = 'undetermined';

  await saveRojBirthday(services);

  expect(services.pushGateway.listPending()[0].fireAtMs).toBe(Date.parse('2025-08-14T19:00:00+05:30'));
});

test('shows a saved event on Today after a restart', async () => {
  const { services } = await launchOnNewEvent();
  await saveRojBirthday(services);

  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Test' })).toBeOnTheScreen();
});

test('takes the date from Day Detail', async () => {
  await launchApp();
  await openTab('Calendar');
  await pressButton(/^Saturday, 17 August 2024/);

  await pressButton('Add event');

  expect(screen.getByRole('button', { name: 'Date of birth: 17 August 2024' })).toBeOnTheScreen();
});

test('starts "Add my Agiary" on Roj and Mah', async () => {
  const { runtime } = await launchApp();
  await openTab('More');
  await pressButton(/^Fire temples/);
  await pressButton('Add my Agiary');

  await enterText('Name of the Agiary', 'Our Agiary');
  await selectFieldOption('Roj', 'Adar');
  await pressControl('radio', 'Kadmi');
  await pressButton('Save');

  expect(getStoredEvents(runtime)).toMatchObject([
    { type: 'custom', rojIndex: 9, mahIndex: 1, reckoning: 'kadmi', date: '2024-07-24' },
  ]);
});
