import { create as createHttpClient } from 'axios';
import type { FirebaseConfig } from '../../types/firebaseConfig';
import { AccountError } from '../account';

type RefreshTokenStatus = 'valid' | 'revoked' | 'userDisabled' | 'userDeleted';

const TOKEN_ENDPOINT = 'securetoken.googleapis.com/v1/token';
const TIMEOUT_MS = 30_000;

/**
 * Asks the REST API of Firebase Auth about `refreshToken`, because the SDK does not say why it dropped a
 * user. Rejects with `unreachable` or `serverError` unless the answer is about the token.
 */
export async function fetchRefreshTokenStatus(
  { apiKey, authEmulatorUrl }: FirebaseConfig,
  refreshToken: string,
): Promise<RefreshTokenStatus> {
  const url = authEmulatorUrl ? `${authEmulatorUrl}/${TOKEN_ENDPOINT}` : `https://${TOKEN_ENDPOINT}`;
  const { status, data } = await createHttpClient({ timeout: TIMEOUT_MS, validateStatus: () => true })
    .post(
      `${url}?key=${apiKey}`,
      `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
    )
    .catch(error => {
      throw new AccountError('unreachable', error.message);
    });
  if (status === 200) {
    return 'valid';
  }
  switch (data?.error?.message) {
    case 'TOKEN_EXPIRED':
      return 'revoked';
    case 'USER_DISABLED':
      return 'userDisabled';
    case 'USER_NOT_FOUND':
      return 'userDeleted';
    case 'INVALID_REFRESH_TOKEN':
      // The emulator sends this in place of USER_NOT_FOUND.
      return authEmulatorUrl ? 'userDeleted' : 'revoked';
    default:
      throw new AccountError('serverError', `the token endpoint answered with status ${status}`);
  }
}
