import { ACCOUNT_DELETED_CODE } from '../../src/features/sync/protocol';

/** A refusal that is sent to the caller as `{ error: { code, message } }`. */
export class RequestError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: 400 | 401 | 405 | 413, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function assertNotDeleted(hasDeletionMarker: boolean): void {
  if (hasDeletionMarker) {
    throw new RequestError(401, ACCOUNT_DELETED_CODE, 'deletion of this account has started');
  }
}
