// Waits for the Auth emulator, and creates the test login in it.
import { inMemoryPersistence } from 'firebase/auth';
import { setTimeout as sleep } from 'node:timers/promises';
import { getFailureCode } from '../src/services/account';
import { createFirebaseAuth } from '../src/services/firebase/firebaseAuth';
import { buildEmulatorConfig } from './emulatorConfig';
import { TEST_LOGIN } from './testLogin';

const RETRY_DELAY_MS = 1_000;
const TIMEOUT_MS = 300_000;

async function seedTestLogin(): Promise<void> {
  const auth = createFirebaseAuth(buildEmulatorConfig(), () => inMemoryPersistence);
  const attemptSignUp = () => auth.signUp(TEST_LOGIN).then(() => null, getFailureCode);
  const deadlineMs = Date.now() + TIMEOUT_MS;
  let failureCode = await attemptSignUp();
  while (failureCode === 'unreachable' && Date.now() < deadlineMs) {
    await sleep(RETRY_DELAY_MS);
    failureCode = await attemptSignUp();
  }
  if (failureCode === null || failureCode === 'emailInUse') {
    console.log(`Test login: ${TEST_LOGIN.email}, password ${TEST_LOGIN.password}`);
  } else {
    console.error(`The Auth emulator did not create the test login (${failureCode}).`);
    process.exitCode = 1;
  }
}

void seedTestLogin();
