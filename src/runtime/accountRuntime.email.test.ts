import { buildEvent } from '../../dev/sampleEvents';
import { TEST_LOGIN } from '../../dev/testLogin';
import {
  createBackend,
  createPhone,
  createPhonePair,
  listServerRecords,
  openPhone,
} from '../../tests/support/syncPhone';
import { AccountError } from '../services/account';

const MISTYPED_LOGIN = { ...TEST_LOGIN, email: 'name@gmial.example' };
const CORRECT_EMAIL = 'name@gmail.example';

async function signUpWithMistypedAddress() {
  const backend = createBackend();
  const phone = await createPhone(backend);
  await phone.saveEvent(buildEvent());
  await phone.account.signUp(MISTYPED_LOGIN);
  await phone.runSync();
  return { backend, phone };
}

test('sign-up sends the confirmation e-mail', async () => {
  const { backend } = await signUpWithMistypedAddress();

  expect(backend.sentEmails).toMatchObject([{ recipient: MISTYPED_LOGIN.email }]);
});

test('sign-up succeeds when the confirmation e-mail cannot be sent', async () => {
  const phone = await createPhone(createBackend());
  phone.services.account.auth.sendConfirmation = () => Promise.reject(new AccountError('serverError'));

  await phone.account.signUp(MISTYPED_LOGIN);

  expect(phone.getState().session.isEmailConfirmed).toBe(false);
});

test('sync does not wait for the confirmation', async () => {
  const { backend } = await signUpWithMistypedAddress();

  expect(listServerRecords(backend, MISTYPED_LOGIN)).toHaveLength(1);
});

test('a correction needs the password', async () => {
  const { phone } = await signUpWithMistypedAddress();

  await expect(phone.account.requestEmailChange(CORRECT_EMAIL, 'incorrect')).rejects.toThrow(
    'invalidCredentials',
  );
});

test('keeps the address and the requested one across a restart, until the link is opened', async () => {
  const { phone } = await signUpWithMistypedAddress();
  await phone.account.requestEmailChange(CORRECT_EMAIL, TEST_LOGIN.password);

  const restartedPhone = await openPhone(phone.services);

  expect(restartedPhone.getState().session).toMatchObject({
    email: MISTYPED_LOGIN.email,
    requestedEmail: CORRECT_EMAIL,
  });
});

test('a correction back to the current address clears the requested one', async () => {
  const { phone } = await signUpWithMistypedAddress();
  await phone.account.requestEmailChange(CORRECT_EMAIL, TEST_LOGIN.password);

  await phone.account.requestEmailChange(MISTYPED_LOGIN.email, TEST_LOGIN.password);

  expect(phone.getState().session.requestedEmail).toBeUndefined();
});

test('a recovered session gets its address at the next sync', async () => {
  const { services } = (await createPhonePair([buildEvent()])).phoneA;
  services.storage.entries.set('session', '{"vers');
  const phone = await openPhone(services);

  await phone.runSync();

  expect(phone.getState().session.email).toBe(TEST_LOGIN.email);
});
