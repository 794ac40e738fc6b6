import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { getStoredEvents, launchOnEvent, pickValue } from '../../../tests/support/eventActions';
import { enterText, pressButton, performAction } from '../../../tests/support/launchApp';

const EVENT = buildEvent();

async function startEditing(event = EVENT) {
  const app = await launchOnEvent(event);
  await pressButton('Edit');
  return app;
}

test('keeps every field that was not touched', async () => {
  const event = buildEvent({
    type: 'remembrance',
    reckoning: 'kadmi',
    rojIndex: 7,
    mahIndex: 3,
    time: '05:15',
    timeZone: 'Europe/London',
    reminders: [7, 4321],
    notes: ' Book the Agiary\n',
    observanceDateOverrides: { dasmu: '1964-08-30' },
  });
  const { runtime } = await startEditing(event);

  await enterText('Title', 'Rustom Mama');
  await pressButton('Save');

  expect(getStoredEvents(runtime)).toMatchObject([{ ...event, title: 'Rustom Mama' }]);
});

test('says that the event was deleted while the editor was open', async () => {
  const { runtime } = await startEditing();
  await enterText('Title', 'Rustom Mama');

  await performAction(() => runtime.eventStore.deleteEvents([EVENT.id]));

  expect(screen.getByText(/Saving brings it back/)).toBeOnTheScreen();
});

test('restores an event that was deleted while the editor was open', async () => {
  const { runtime } = await startEditing();
  await enterText('Title', 'Rustom Mama');
  await performAction(() => runtime.eventStore.deleteEvents([EVENT.id]));

  await pressButton('Save');

  expect(getStoredEvents(runtime)).toMatchObject([{ ...EVENT, title: 'Rustom Mama' }]);
});

test('removes the zone with the time', async () => {
  const { runtime } = await startEditing(buildEvent({ time: '18:30', timeZone: 'Europe/London' }));

  await pressButton('Remove the time');
  await pressButton('Save');

  expect(getStoredEvents(runtime)).toMatchObject([{ time: null, timeZone: null }]);
});

test('turns "The evening before" into "1 day before" when a time is added', async () => {
  const { runtime, services } = await startEditing(buildEvent({ type: 'navjote', reminders: [780, 0] }));

  await pickValue(services, 'Time: All day', '16:00');
  await pressButton('Save');

  expect(getStoredEvents(runtime)).toMatchObject([{ reminders: [1440, 0] }]);
});

test('names the stored date that entry by Roj and Mah removes', async () => {
  await startEditing(buildEvent({ date: '1980-07-16' }));

  await pressButton('Enter by Roj and Mah');

  expect(screen.getByText(/removes the date, 16 July 1980/)).toBeOnTheScreen();
});

test('says on the event that its reminder could not be scheduled', async () => {
  const { services } = await startEditing(buildEvent({ reminders: [0] }));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(services.pushGateway, 'schedule').mockRejectedValue(new Error('Simulated failure'));

  await enterText('Title', 'Rustom Mama');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Some reminders may not be set/);
});

test('leaves without asking after a change is undone', async () => {
  await startEditing();

  await enterText('Title', 'Other');
  await enterText('Title', EVENT.title);
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('keeps the event when deletion is not confirmed', async () => {
  const { runtime } = await startEditing();

  await pressButton('Delete event');
  await pressButton('Keep it');

  expect(getStoredEvents(runtime)).toHaveLength(1);
});

test('reports a failed deletion', async () => {
  const { runtime, services } = await startEditing();
  services.storage.failures.write = true;

  await pressButton('Delete event');
  await pressButton('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be deleted/);
  expect(getStoredEvents(runtime)).toHaveLength(1);
});
