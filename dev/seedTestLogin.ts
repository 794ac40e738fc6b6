// Waits for the Auth emulator, and creates the test logins in it.
import { inMemoryPersistence } from 'firebase/auth';
import { setTimeout as sleep } from 'node:timers/promises';
import { getFailureCode, type Credentials } from '../src/services/account';
import { createFirebaseAuth } from '../src/services/firebase/firebaseAuth';
import { buildEmulatorConfig } from './emulatorConfig';
import { TEST_LOGINS } from './testLogin';

const RETRY_DELAY_MS = 1_000;
const TIMEOUT_MS = 300_000;

const auth = createFirebaseAuth(buildEmulatorConfig(), () => inMemoryPersistence);

async function seedTestLogin(login: Credentials): Promise<void> {
  const attemptSignUp = () => auth.signUp(login).then(() => null, getFailureCode);
  const deadlineMs = Date.now() + TIMEOUT_MS;
  let failureCode = await attemptSignUp();
  while (failureCode === 'unreachable' && Date.now() < deadlineMs) {
    await sleep(RETRY_DELAY_MS);
    failureCode = await attemptSignUp();
  }
  if (failureCode === null || failureCode === 'emailInUse') {
    console.log(`Test login: ${login.email}, password ${login.password}`);
  } else {
    console.error(`The Auth emulator did not create ${login.email} (${failureCode}).`);
    process.exitCode = 1;
  }
}

async function seedTestLogins(): Promise<void> {
  for (const login of TEST_LOGINS) {
    await seedTestLogin(login);
  }
}

void seedTestLogins();
