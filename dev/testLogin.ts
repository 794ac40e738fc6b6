import type { Credentials } from '../src/services/account';

export const TEST_LOGIN: Credentials = { email: 'freny@example.com', password: 'divo-test-login' };

/** The other side of family sharing. */
export const RELATIVE_TEST_LOGIN: Credentials = { ...TEST_LOGIN, email: 'dinaz@example.com' };

/** `npm run dev` creates these accounts in the Auth emulator. */
export const TEST_LOGINS = [TEST_LOGIN, RELATIVE_TEST_LOGIN];
