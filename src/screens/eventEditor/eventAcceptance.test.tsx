import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { getStoredEvents, launchOnNewEvent, selectFieldOption } from '../../../tests/support/eventActions';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '../../../tests/support/launchApp';

async function saveRojBirthday() {
  await enterText('Title', 'Test');
  await selectFieldOption('Repeat', 'Yearly by Roj');
  await pressButton('Save');
}

test('acceptance check 3: a Roj birthday is in Agenda, Calendar and Search, and recurs after 365 days', async () => {
  await launchOnNewEvent();

  await saveRojBirthday();
  expect(screen.getByRole('button', { name: 'Roj birthday · turns 1' })).toHaveTextContent(/15 Aug 2025/);

  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Test' })).toBeOnTheScreen();

  await openTab('Calendar');
  expect(screen.getByRole('button', { name: /15 August 2024.*1 event/ })).toBeOnTheScreen();

  await pressButton('Search');
  await enterText('Search Divo', 'Test');
  expect(await screen.findByRole('button', { name: 'Test' })).toBeOnTheScreen();
});

test('acceptance check 4: an edit and a deletion update the list, and the reminder is cancelled', async () => {
  const { services } = await launchApp({
    events: [buildEvent({ date: '2024-08-16', repeat: 'none', reminders: [0] })],
  });
  await openTab('Agenda');

  await pressButton('Rustom');
  await pressButton('Edit');
  await enterText('Title', 'Rusi');
  await pressButton('Save');
  await pressButton('Back');
  expect(services.pushGateway.listPending()).toMatchObject([
    { payload: { title: expect.stringContaining('Rusi') } },
  ]);

  await pressButton('Rusi');
  await pressButton('Edit');
  await pressButton('Delete event');
  await pressButton('Delete');
  expect(screen.getByRole('heading', { name: 'Agenda' })).toBeOnTheScreen();
  expect(screen.queryByText('Rusi')).toBeNull();
  expect(services.pushGateway.listPending()).toEqual([]);
});

test('acceptance check 8: with notifications denied, the event saves and the notice shows', async () => {
  const { runtime, services } = await launchOnNewEvent();
  services.pushGateway.state.permission = 'denied';

  await saveRojBirthday();

  expect(getStoredEvents(runtime)).toMatchObject([{ title: 'Test', reminders: [780, 0] }]);
  expect(screen.getByRole('heading', { name: 'Test' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('asks for the permission on saving, and then schedules the reminders', async () => {
  const { services } = await launchOnNewEvent();
  services.pushGateway.state.permission = 'undetermined';

  await saveRojBirthday();

  expect(services.pushGateway.state.permission).toBe('granted');
  expect(services.pushGateway.listPending()[0].fireAtMs).toBe(Date.parse('2025-08-14T19:00:00+05:30'));
});

test('shows a saved event on Today after a restart', async () => {
  const { services } = await launchOnNewEvent();
  await saveRojBirthday();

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

  await enterText('Title', 'Our Agiary');
  await selectFieldOption('Roj', 'Adar');
  await pressControl('radio', 'Kadmi');
  await pressButton('Save');

  expect(getStoredEvents(runtime)).toMatchObject([
    { type: 'custom', rojIndex: 9, mahIndex: 1, reckoning: 'kadmi', date: '2024-07-24' },
  ]);
});
