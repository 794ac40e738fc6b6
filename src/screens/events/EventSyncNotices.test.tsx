import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { launchSignedIn } from '../../../tests/support/accountApp';
import { pressButton, performAction } from '../../../tests/support/launchApp';

const EVENT = buildEvent({ title: 'Jashan', type: 'custom', date: '2024-08-16', repeat: 'none' });
const OTHER_EVENT = buildEvent({
  title: 'Gahambar lunch',
  type: 'custom',
  date: '2024-08-17',
  repeat: 'none',
});

function editEvent({ runtime }) {
  return performAction(() => runtime.eventStore.saveEvents([{ ...EVENT, notes: 'In Udvada' }]));
}

async function launchWithStoppedSync() {
  const app = await launchSignedIn([EVENT, OTHER_EVENT]);
  app.backend.usersByEmail.get(TEST_LOGIN.email).password = 'new-password';
  await editEvent(app);
}

async function launchWithConflict() {
  const app = await launchSignedIn([EVENT, OTHER_EVENT]);
  await app.otherPhone.saveEvent({ ...EVENT, notes: 'In Navsari' });
  await app.otherPhone.runSync();
  await editEvent(app);
}

async function launchWithRejection() {
  const app = await launchSignedIn([EVENT, OTHER_EVENT]);
  const rejectedEvents = [{ id: EVENT.id, reason: 'Refused' }];
  app.services.account.state.interceptors.push(async () => ({ events: [], rejectedEvents }));
  await editEvent(app);
}

describe.each([
  ['stopped sync', launchWithStoppedSync, 'Open Account'],
  ['an open conflict', launchWithConflict, 'Compare versions'],
  ['a rejected edit', launchWithRejection, 'See why'],
])('%s', (_, launchWithProblem, name) => {
  test('shows on Today', async () => {
    await launchWithProblem();

    expect(screen.getByRole('button', { name })).toBeVisible();
  });

  test('shows on the affected event', async () => {
    await launchWithProblem();

    await pressButton(/^Jashan/);

    expect(screen.getByRole('button', { name })).toBeVisible();
  });

  test('does not show on another event', async () => {
    await launchWithProblem();

    await pressButton(/^Gahambar lunch/);

    expect(screen.queryByRole('button', { name })).toBeNull();
  });
});
