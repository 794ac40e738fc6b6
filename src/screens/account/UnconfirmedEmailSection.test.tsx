import { screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { openAccount } from '../../../tests/support/accountApp';
import { enterText, launchApp, pressButton, performAction } from '../../../tests/support/launchApp';
import { createBackend, createPhone } from '../../../tests/support/syncPhone';

const MISTYPED_EMAIL = 'name@gmial.example';
const CORRECT_EMAIL = 'name@gmail.example';

async function openNewAccount() {
  const backend = createBackend();
  const { account, services } = await createPhone(backend);
  await account.signUp({ ...TEST_LOGIN, email: MISTYPED_EMAIL });
  await account.syncNow();
  await launchApp({ services });
  await openAccount();
  return { backend, services };
}

function openLastLinkAndReturn({ backend, services }) {
  backend.sentEmails.at(-1).openLink();
  return performAction(() => services.appState.emit(true));
}

test('shows a new address as unconfirmed', async () => {
  await openNewAccount();

  expect(screen.getByText('Address not confirmed')).toBeVisible();
});

test('disappears on return from the link', async () => {
  const phone = await openNewAccount();

  await openLastLinkAndReturn(phone);

  expect(screen.queryByText('Address not confirmed')).toBeNull();
});

test('sends a new link', async () => {
  const { backend } = await openNewAccount();

  await pressButton('Send a new link');

  expect(backend.sentEmails).toHaveLength(2);
});

test('says why a new link was not sent', async () => {
  const { services } = await openNewAccount();
  services.network.emit(false);

  await pressButton('Send a new link');

  expect(screen.getByText(/could not connect/)).toBeVisible();
});

test('signs in with the corrected address after its link is opened', async () => {
  const phone = await openNewAccount();
  await pressButton('Correct the address');
  await enterText('E-mail address', CORRECT_EMAIL);
  await enterText('Password', TEST_LOGIN.password);
  await pressButton('Send link');
  await openLastLinkAndReturn(phone);

  await enterText('Password', TEST_LOGIN.password);
  await pressButton('Sign in again');

  expect(screen.getByText(CORRECT_EMAIL)).toBeVisible();
});
