import type { Auth } from 'firebase-admin/auth';
import type { HttpsFunction, Request } from 'firebase-functions/https';
import { isPlainObject } from '../../src/features/objects';
import { RequestError } from './requestError';

/** About twice the size of a full batch of the largest valid events. */
const MAX_BODY_BYTES = 5_000_000;

const INVALID_TOKEN_CODES: unknown[] = [
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
];

type Dependencies = {
  auth: Pick<Auth, 'verifyIdToken'>;
  logError(message: string, details: object): void;
};

/** The claims of a verified ID token. */
export type Caller = { userId: string; email: string };

export type Operation = (caller: Caller, body: object) => Promise<object>;

export function getErrorCode(error: unknown): unknown {
  return isPlainObject(error) ? error.code : undefined;
}

/**
 * Any other failure of the verification is an outage, which must not look like a revoked sign-in.
 * firebase-admin also reports a failed fetch of Google's public keys as `auth/argument-error`, and only
 * the message differs: each one about the token names it.
 */
function isInvalidTokenError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'auth/argument-error'
    ? String(error).includes('ID token')
    : INVALID_TOKEN_CODES.includes(code);
}

async function authenticateUser(request: Request, auth: Dependencies['auth']): Promise<Caller> {
  const idToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (idToken === undefined) {
    throw new RequestError(401, 'unauthenticated', 'the Authorization header must be "Bearer <ID token>"');
  }
  try {
    const checkRevoked = true;
    const { uid, email = '' } = await auth.verifyIdToken(idToken, checkRevoked);
    return { userId: uid, email };
  } catch (error) {
    throw isInvalidTokenError(error)
      ? new RequestError(401, 'unauthenticated', 'the ID token is invalid, expired or revoked')
      : error;
  }
}

function readBody(request: Request): object {
  if (!request.is('application/json') || !isPlainObject(request.body)) {
    throw new RequestError(
      400,
      'invalid-request',
      'the body must be a JSON object, sent as application/json',
    );
  }
  const byteCount = request.rawBody?.length ?? 0;
  if (byteCount > MAX_BODY_BYTES) {
    const message = `the body (${byteCount} bytes) must not exceed ${MAX_BODY_BYTES} bytes`;
    throw new RequestError(413, 'body-too-large', message);
  }
  return request.body;
}

/** Omits the error's message, which can quote a title or a note. */
function describeFailure(error: unknown): object {
  const { name, stack = '' } = error instanceof Error ? error : { name: typeof error };
  return {
    name,
    code: getErrorCode(error),
    frames: stack.split('\n').filter(line => line.startsWith('    at ')),
  };
}

/** Wraps `operation` as an authenticated JSON POST endpoint. */
export function createRequestHandler(operation: Operation, { auth, logError }: Dependencies) {
  return async function handleRequest(request: Request, response: Parameters<HttpsFunction>[1]) {
    try {
      if (request.method !== 'POST') {
        response.set('Allow', 'POST');
        throw new RequestError(405, 'method-not-allowed', `method (${request.method}) must be POST`);
      }
      const caller = await authenticateUser(request, auth);
      response.json(await operation(caller, readBody(request)));
    } catch (error) {
      if (error instanceof RequestError) {
        response.status(error.status).json({ error: { code: error.code, message: error.message } });
      } else {
        logError('Request failed', describeFailure(error));
        response.status(500).json({ error: { code: 'internal', message: 'the request failed; retry it' } });
      }
    }
  };
}
