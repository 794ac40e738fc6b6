import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { FUNCTIONS_REGION } from '../../src/features/sync/protocol';
import { createAccountRepository } from './accountRepository';
import { createRequestHandler, getErrorCode, type Operation } from './requestHandler';
import { handlePush, parseSinceRevision } from './requests';

const app = initializeApp();
const auth = getAuth(app);
const firestore = getFirestore(app);

function defineFunction(operation: Operation) {
  return onRequest(
    { region: FUNCTIONS_REGION, invoker: 'public', memory: '512MiB', maxInstances: 10, timeoutSeconds: 300 },
    createRequestHandler(operation, { auth, logError }),
  );
}

export const pushEvents = defineFunction((userId, body) =>
  handlePush(body, createAccountRepository(firestore, userId).storeEvents),
);

export const pullEvents = defineFunction((userId, body) =>
  createAccountRepository(firestore, userId).readChanges(parseSinceRevision(body)),
);

/** The auth user is deleted last, so that the owner can retry after any earlier failure. */
export const deleteAccount = defineFunction(async userId => {
  await createAccountRepository(firestore, userId).deleteData();
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    // A concurrent request has already deleted the user.
    if (getErrorCode(error) !== 'auth/user-not-found') {
      throw error;
    }
  }
  return {};
});
