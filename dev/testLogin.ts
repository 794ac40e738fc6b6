import type { Credentials } from '../src/services/account';

/** `npm run dev` creates this account in the Auth emulator. */
export const TEST_LOGIN: Credentials = { email: 'freny@example.com', password: 'divo-test-login' };
