import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { launchSignedIn, openAccount } from '../../../tests/support/accountApp';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  performAction,
} from '../../../tests/support/launchApp';
import { createBackend, createPhone, listServerRecords } from '../../../tests/support/syncPhone';

const EVENT = buildEvent({ reminders: [0] });

async function openSignInForm(events = []) {
  const backend = createBackend();
  const { services } = await createPhone(backend);
  await launchApp({ services, events });
  await openAccount();
  return { backend, services };
}

async function submitCredentials({ email, password }, buttonName = 'Sign in') {
  await enterText('E-mail address', email);
  await enterText('Password', password);
  await pressButton(buttonName);
}

async function launchWithRevokedSignIn() {
  const app = await launchSignedIn([]);
  app.backend.usersByEmail.get(TEST_LOGIN.email).password = 'new-password';
  await performAction(() => app.runtime.eventStore.saveEvents([EVENT]));
  await openTab('Agenda');
  await pressButton('Open Account');
  return app;
}

describe('signed out', () => {
  test('says that sync is unavailable in a build with no Firebase configuration', async () => {
    await launchApp();

    await openAccount();

    expect(screen.getByText('Sync is unavailable')).toBeVisible();
  });

  test('signs in with an address that has capitals and stray spaces', async () => {
    await openSignInForm();

    await submitCredentials({
      ...TEST_LOGIN,
      email: `\u200E ${TEST_LOGIN.email.toUpperCase().replace('.', '. ')} `,
    });

    expect(screen.getByText(TEST_LOGIN.email)).toBeVisible();
    expect(screen.getByText('Last synced today at 10:00 am')).toBeVisible();
  });

  test('shows each invalid field of a new account', async () => {
    await openSignInForm();
    await pressControl('radio', 'New account');

    await submitCredentials({ email: 'freny@example', password: 'short' }, 'Create account');

    expect(screen.getByText(/^Enter a full e-mail address/)).toBeVisible();
    expect(screen.getByText('Use at least 8 characters.')).toBeVisible();
  });

  test('explains a wrong password and keeps the address', async () => {
    await openSignInForm();

    await submitCredentials({ ...TEST_LOGIN, password: 'incorrect' });

    expect(screen.getByRole('alert')).toHaveTextContent(/do not match/);
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(TEST_LOGIN.email);
  });

  test('explains a sign-in with no network', async () => {
    const { services } = await openSignInForm();
    services.network.emit(false);

    await submitCredentials(TEST_LOGIN);

    expect(screen.getByRole('alert')).toHaveTextContent(/could not connect/);
  });

  test('shows a spinner during a slow sign-in', async () => {
    const { services } = await openSignInForm();
    services.account.auth.signIn = () => new Promise(() => {});

    await submitCredentials(TEST_LOGIN);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  });

  test('lets the user leave during a slow sign-in', async () => {
    const { services } = await openSignInForm();
    services.account.auth.signIn = () => new Promise(() => {});

    await submitCredentials(TEST_LOGIN);

    expect(screen.getByRole('button', { name: 'Back' })).toBeEnabled();
  });

  test('sends a password reset link to the typed address', async () => {
    const { services } = await openSignInForm();
    const sendPasswordReset = jest.spyOn(services.account.auth, 'sendPasswordReset');
    await enterText('E-mail address', 'Freny@Example.com ');

    await pressButton('Forgot your password?');
    await pressButton('Send link');

    expect(sendPasswordReset).toHaveBeenCalledWith('freny@example.com');
    expect(screen.getByText('Check your e-mail')).toBeVisible();
  });
});

describe('signing in on a phone that has events', () => {
  async function submitWithEvents() {
    const phone = await openSignInForm([EVENT, buildEvent()]);
    await submitCredentials(TEST_LOGIN);
    return phone;
  }

  test('says how many will move, and to which address', async () => {
    await submitWithEvents();

    expect(
      screen.getByText(`The 2 events on this phone will move to ${TEST_LOGIN.email}`, { exact: false }),
    ).toBeVisible();
  });

  test('stays signed out with the events after Cancel', async () => {
    await submitWithEvents();

    await pressButton('Cancel');

    expect(screen.getByText(/Signing in adds your 2 events/)).toBeVisible();
  });

  test('uploads them once the user agrees', async () => {
    const { backend } = await submitWithEvents();

    await pressButton('Move and sign in');

    expect(listServerRecords(backend)).toHaveLength(2);
  });
});

describe('signed in', () => {
  test('launches signed in while Firebase has not answered', async () => {
    const { services } = await launchSignedIn([EVENT]);
    services.account.auth.getIdToken = () => new Promise(() => {});

    await restartApp(services);
    await openAccount();

    expect(screen.getByText(TEST_LOGIN.email)).toBeVisible();
    expect(screen.getByText('Syncing…')).toBeVisible();
  });

  test('does not claim to be up to date after it skipped an unreadable event', async () => {
    const { backend, otherPhone } = await launchSignedIn([]);
    await otherPhone.saveEvent(EVENT);
    await otherPhone.runSync();
    listServerRecords(backend)[0].type = 'wedding';
    await openAccount();

    await pressButton('Sync now');

    expect(screen.getByText('Not all synced')).toBeVisible();
  });

  test('schedules the reminders of the events in the account', async () => {
    const { services } = await launchSignedIn([EVENT]);

    expect(services.pushGateway.pending.size).toBeGreaterThan(0);
  });

  test('sign-out cancels the reminders of the events in the account', async () => {
    const { services } = await launchSignedIn([EVENT]);
    await openAccount();

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(services.pushGateway.pending.size).toBe(0);
  });

  test('sign-out says how many changes could not be synced', async () => {
    const { services, runtime } = await launchSignedIn([]);
    services.network.emit(false);
    await performAction(() => runtime.eventStore.saveEvents([EVENT, buildEvent()]));
    await openAccount();

    await pressButton('Sign out');

    expect(screen.getByText(/^2 changes could not be synced/)).toBeVisible();
  });

  test('allows sign-out after 5 seconds when the server hangs', async () => {
    const { services } = await launchSignedIn([EVENT]);
    services.account.state.interceptors.push(() => new Promise(() => {}));
    await openAccount();
    await pressButton('Sign out');

    await performAction(() => services.clock.advanceBy(5_000));
    await pressButton('Yes, sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  test('sends a password reset link to the address of the account', async () => {
    const { services } = await launchSignedIn([]);
    const sendPasswordReset = jest.spyOn(services.account.auth, 'sendPasswordReset');
    await openAccount();

    await pressButton('Forgot your password?');
    await pressButton('Send link');

    expect(sendPasswordReset).toHaveBeenCalledWith(TEST_LOGIN.email);
  });

  test('does not delete the account after a wrong password', async () => {
    const { backend } = await launchSignedIn([EVENT]);
    await openAccount();

    await pressButton('Delete account');
    await enterText('Password', 'incorrect');
    await pressButton('Delete everything');

    expect(screen.getByRole('alert')).toHaveTextContent(/do not match/);
    expect(backend.usersByEmail.has(TEST_LOGIN.email)).toBe(true);
  });

  test('syncs again after a revoked sign-in is renewed', async () => {
    await launchWithRevokedSignIn();

    await enterText('Password', 'new-password');
    await pressButton('Sign in again');

    expect(screen.getByText('Up to date')).toBeVisible();
    expect(screen.getByText('1 event')).toBeVisible();
  });

  test('can erase the unsynced changes of a revoked sign-in', async () => {
    const { runtime } = await launchWithRevokedSignIn();

    await pressButton('Sign out');
    await pressButton(/^Erase/);

    expect(runtime.eventStore.getState().records.size).toBe(0);
  });
});
