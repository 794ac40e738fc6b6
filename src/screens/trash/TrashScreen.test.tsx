import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { getStoredEvents, launchOnEvent } from '../../../tests/support/eventActions';
import { openTab, pressButton, performAction } from '../../../tests/support/launchApp';

const EVENT = buildEvent({ title: 'Dinner', date: '2024-08-20', repeat: 'none', reminders: [0] });

async function deleteInEditor(event = EVENT) {
  const app = await launchOnEvent(event);
  await pressButton('Edit');
  await pressButton('Delete event');
  await pressButton('Delete');
  return app;
}

async function openTrash() {
  await openTab('More');
  await pressButton(/^Recently removed/);
}

test('Undo on the toast brings back a deleted event with its reminder', async () => {
  const { services } = await deleteInEditor();

  await pressButton('Undo');

  expect(screen.getByText('Dinner')).toBeVisible();
  expect(services.pushGateway.pending.size).toBe(1);
});

test('Undo says that a shared event has returned as a private one', async () => {
  await deleteInEditor({ ...EVENT, isShared: true });

  await pressButton('Undo');

  expect(screen.getByRole('alert')).toHaveTextContent(/your family no longer sees it/);
});

test('"Share again" shares the event that Undo brought back', async () => {
  const { runtime } = await deleteInEditor({ ...EVENT, isShared: true });
  await pressButton('Undo');

  await pressButton('Share again');

  expect(getStoredEvents(runtime)).toMatchObject([{ isShared: true }]);
});

test('a failed Undo points to Recently removed', async () => {
  const { services } = await deleteInEditor();
  services.storage.failures.write = true;

  await pressButton('Undo');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not save.*Recently removed/);
});

test('lists a deleted event with the date of its deletion', async () => {
  await deleteInEditor();

  await openTrash();

  expect(screen.getByLabelText('Dinner')).toHaveTextContent(/Deleted on 15 August 2024/);
});

test('Restore moves an event back to the calendar', async () => {
  const { runtime } = await deleteInEditor();
  await openTrash();

  await pressButton('Restore');

  expect(screen.getByText('Nothing to bring back')).toBeVisible();
  expect(getStoredEvents(runtime)).toMatchObject([EVENT]);
});

test('shows how an entry differs from the version that it would replace', async () => {
  const { runtime } = await deleteInEditor();
  await performAction(() => runtime.eventStore.saveEvents([{ ...EVENT, notes: 'At the Gymkhana' }]));

  await openTrash();

  expect(screen.getByLabelText('Dinner')).toHaveTextContent(/Notes \(differs\)None.*moves here/);
});

test('names a removed Agiary as a Salgreh', async () => {
  await deleteInEditor({ ...EVENT, type: 'custom', repeat: 'yearlyParsi', isTempleSalgreh: true });

  await openTrash();

  expect(screen.getByText(/^Salgreh/)).toBeVisible();
});
