// Metro defers named imports, so axios is evaluated at the first request.
import { create as createHttpClient, isAxiosError, type AxiosError } from 'axios';
import { isPlainObject } from '../../features/objects';
import { ACCOUNT_DELETED_CODE, type FunctionName } from '../../features/sync/protocol';
import { AccountError, type AccountErrorCode, type SyncApi } from '../account';

const TIMEOUTS_MS: Record<FunctionName, number> = {
  pushEvents: 30_000,
  pullEvents: 30_000,
  deleteAccount: 120_000,
};

function classifyError({ response }: AxiosError<{ error?: { code?: string } } | null>): AccountErrorCode {
  if (!response) {
    return 'unreachable';
  }
  if (response.status !== 401) {
    return 'serverError';
  }
  return response.data?.error?.code === ACCOUNT_DELETED_CODE ? 'deletionStarted' : 'unauthenticated';
}

export function createFunctionsClient(functionsUrl: string): SyncApi {
  return {
    async callFunction(name, body, idToken) {
      try {
        const { data } = await createHttpClient({ baseURL: functionsUrl }).post(name, body, {
          headers: { Authorization: `Bearer ${idToken}` },
          timeout: TIMEOUTS_MS[name],
        });
        if (!isPlainObject(data)) {
          throw new AccountError('serverError', `the response of ${name} must be a JSON object`);
        }
        return data;
      } catch (error) {
        // An AxiosError holds the token and the request body, so only its message is kept.
        throw isAxiosError(error) ? new AccountError(classifyError(error), error.message) : error;
      }
    },
  };
}
