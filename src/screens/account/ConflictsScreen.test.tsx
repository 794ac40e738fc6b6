import { fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildEvent } from '../../../dev/sampleEvents';
import { signedIn } from '../../../tests/fixtures/phone-storage-v1.json';
import { launchSignedIn } from '../../../tests/support/accountApp';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  performAction,
} from '../../../tests/support/launchApp';

const EVENT = buildEvent({ title: 'Dinner', date: '2024-08-16', repeat: 'none' });

async function openOwnAgenda() {
  await openTab('Agenda');
  await pressControl('radio', 'Mine');
}

async function launchWithConflict() {
  const { otherPhone, runtime, services } = await launchSignedIn([EVENT]);
  await otherPhone.saveEvent({ ...EVENT, title: 'Dinner in Navsari' });
  await otherPhone.runSync();
  await performAction(() =>
    runtime.eventStore.saveEvents([{ ...EVENT, title: 'Dinner in Udvada', time: '19:30', reminders: [60] }]),
  );
  await openOwnAgenda();
  return { services };
}

test('a conflict copy is not in Agenda', async () => {
  await launchWithConflict();

  expect(screen.getByText(/^Dinner/)).toHaveTextContent('Dinner in Navsari');
});

test('a conflict copy schedules no reminder', async () => {
  const { services } = await launchWithConflict();

  expect(services.pushGateway.pending.size).toBe(0);
});

test('shows the fields in which the two versions differ', async () => {
  await launchWithConflict();

  await pressButton('Compare versions');

  expect(screen.getByLabelText('In your calendar')).toHaveTextContent(/Navsari.*Time \(differs\)None/);
  expect(screen.getByLabelText('Set aside')).toHaveTextContent(/Udvada.*Time \(differs\)7:30 pm/);
});

test.each([
  ['In your calendar', 'Dinner in Navsari'],
  ['Set aside', 'Dinner in Udvada'],
])('"Use this one" under "%s" leaves only "%s"', async (versionName, expectedTitle) => {
  await launchWithConflict();
  await pressButton('Compare versions');
  const button = within(screen.getByLabelText(versionName)).getByRole('button', { name: 'Use this one' });

  await performAction(() => void fireEvent.press(button));
  await pressButton('Done');

  expect(screen.getByText(/^Dinner/)).toHaveTextContent(expectedTitle);
});

test('reports a choice that could not be saved, and keeps both versions', async () => {
  const { services } = await launchWithConflict();
  await pressButton('Compare versions');
  services.storage.failures.write = true;

  await pressButton('Dismiss');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not save/);
  expect(screen.getByLabelText('Set aside')).toBeVisible();
});

describe('a choice for the first of two conflicts', () => {
  async function resolveFirstConflict() {
    const events = [EVENT, buildEvent()];
    const { otherPhone, runtime } = await launchSignedIn(events);
    await otherPhone.eventStore.saveEvents(events.map(event => ({ ...event, notes: 'In Navsari' })));
    await otherPhone.runSync();
    await performAction(() =>
      runtime.eventStore.saveEvents(events.map(event => ({ ...event, notes: 'In Udvada' }))),
    );
    await openOwnAgenda();
    await pressButton('Compare versions');
    const [button] = screen.getAllByRole('button', { name: 'Use this one' });
    await performAction(() => void fireEvent.press(button));
  }

  test('leaves no choice for a second tap to land on', async () => {
    await resolveFirstConflict();

    expect(screen.queryByRole('button', { name: /Use this one|Keep both|Dismiss/ })).toBeNull();
  });

  test('leads to the second on request', async () => {
    await resolveFirstConflict();

    await pressButton('Show the next');

    expect(screen.getByLabelText('Set aside')).toHaveTextContent(/Rustom/);
  });
});

describe("a deletion that lost to another phone's edit", () => {
  async function launchWithLostDeletion() {
    const { otherPhone, runtime } = await launchSignedIn([EVENT]);
    otherPhone.services.clock.advanceBy(1000);
    await otherPhone.saveEvent({ ...EVENT, title: 'Dinner in Navsari' });
    await otherPhone.runSync();
    await performAction(() => runtime.eventStore.deleteEvents([EVENT.id]));
    await openOwnAgenda();
  }

  test('is reported in Agenda', async () => {
    await launchWithLostDeletion();

    expect(screen.getByText(/^1 event that you deleted is back/)).toBeVisible();
  });

  test('is reported on the event', async () => {
    await launchWithLostDeletion();

    await pressButton(/Dinner in Navsari/);

    expect(screen.getByText(/^You deleted this event/)).toBeVisible();
  });

  test.each([
    ['Keep it', 1],
    ['Delete it again', 0],
  ])('is settled by "%s"', async (buttonName, expectedEventCount) => {
    await launchWithLostDeletion();
    await pressButton('Keep or delete');

    await pressButton(buttonName);
    await pressButton('Done');

    expect(screen.queryAllByText('Dinner in Navsari')).toHaveLength(expectedEventCount);
  });
});

test('shows a rejected event with the reason', async () => {
  await launchSignedIn([{ ...EVENT, notes: 'x'.repeat(501) }]);
  await openOwnAgenda();

  await pressButton('See why');

  expect(screen.getByRole('button', { name: /^Dinner/ })).toHaveTextContent(
    /Keep the notes to 500 characters/,
  );
});

test('shows a rejection that version 1 stored as a sentence', async () => {
  const services = createFakeServices();
  Object.entries(signedIn).forEach(([key, value]) =>
    services.storage.entries.set(key, JSON.stringify(value)),
  );
  await renderApp(services);
  await openOwnAgenda();

  await pressButton('See why');

  expect(screen.getByText('An account holds at most 10,000 events.')).toBeVisible();
});

test('pull to refresh in Agenda brings an event from another phone', async () => {
  const { otherPhone } = await launchSignedIn([]);
  await openOwnAgenda();
  await otherPhone.saveEvent(EVENT);
  await otherPhone.runSync();

  await performAction(() => fireEvent(screen.getByRole('radio', { name: 'Mine' }), 'refresh'));

  expect(screen.getByText('Dinner')).toBeVisible();
});
