import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import type { FamilyFunctionName } from '../../src/features/family/familyProtocol';
import { FUNCTIONS_REGION } from '../../src/features/sync/protocol';
import { createAccountRepository } from './accountRepository';
import { handleFamilyRequest } from './family/familyRequests';
import { createFamilyContext } from './family/firestoreFamily';
import { deleteGrants } from './family/shares';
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

function defineFamilyFunction(name: FamilyFunctionName) {
  return defineFunction((caller, body) =>
    handleFamilyRequest(createFamilyContext(firestore, caller), name, body),
  );
}

export const pushEvents = defineFunction(({ userId }, body) =>
  handlePush(body, createAccountRepository(firestore, userId).storeEvents),
);

export const pullEvents = defineFunction(({ userId }, body) =>
  createAccountRepository(firestore, userId).readChanges(parseSinceRevision(body)),
);

export const createInvitation = defineFamilyFunction('createInvitation');
export const acceptInvitation = defineFamilyFunction('acceptInvitation');
export const removeShare = defineFamilyFunction('removeShare');
export const pullShares = defineFamilyFunction('pullShares');

/** The auth user is deleted last, so that the owner can retry after any earlier failure. */
export const deleteAccount = defineFunction(async caller => {
  await createAccountRepository(firestore, caller.userId).deleteData();
  await deleteGrants(createFamilyContext(firestore, caller));
  try {
    await auth.deleteUser(caller.userId);
  } catch (error) {
    // A concurrent request has already deleted the user.
    if (getErrorCode(error) !== 'auth/user-not-found') {
      throw error;
    }
  }
  return {};
});
