// Metro defers named imports, so axios is evaluated at the first request.
import { create as createHttpClient, isAxiosError, type AxiosError } from 'axios';
import { isPlainObject } from '../../features/objects';
import type { FunctionName } from '../../features/sync/protocol';
import { AccountError, classifyErrorResponse, type AccountErrorCode, type SyncApi } from '../account';

function getTimeoutMs(name: FunctionName): number {
  return name === 'deleteAccount' ? 120_000 : 30_000;
}

function classifyError({ response }: AxiosError<{ error?: { code?: string } } | null>): AccountErrorCode {
  return response ? classifyErrorResponse(response.status, response.data?.error?.code) : 'unreachable';
}

export function createFunctionsClient(functionsUrl: string): SyncApi {
  return {
    async callFunction(name, body, idToken) {
      try {
        const { data } = await createHttpClient({ baseURL: functionsUrl }).post(name, body, {
          headers: { Authorization: `Bearer ${idToken}` },
          timeout: getTimeoutMs(name),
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
