import type {
  FamilyFunctionName,
  InvitationResponse,
  ListOwner,
  ShareIds,
} from '../features/family/familyProtocol';
import {
  invitationResponseSchema,
  listOwnerSchema,
  sharesResponseSchema,
} from '../features/family/familySchemas';
import { applyShareRemoval, applySharesResponse, buildKnownRevisions } from '../features/family/familyState';
import { AccountError } from '../services/account';
import type { TaskDependencies } from '../store/taskDependencies';
import { createWriteQueue } from '../store/writeQueue';
import { callAsUser } from './syncEvents';

/** Calls the family sharing functions as the signed-in user. A refusal rejects with AccountError. */
export function createFamilyRequests({ services, eventStore, familyStore }: TaskDependencies) {
  /** Keeps a pull that started before a removal from bringing the share back. */
  const enqueueRequest = createWriteQueue();

  function getCaller() {
    const { session } = eventStore.getState();
    if (!services.account || !session) {
      throw new AccountError('unauthenticated', 'session must not be null');
    }
    return { account: services.account, session };
  }

  function pullShares(): Promise<void> {
    return enqueueRequest(async () => {
      const caller = getCaller();
      const knownRevisions = buildKnownRevisions(familyStore.getState());
      const body = await callAsUser(caller, 'pullShares', { knownRevisions });
      const response = sharesResponseSchema.validateSync(body, { strict: true });
      await familyStore.commitForUser(caller.session.userId, state => applySharesResponse(state, response));
    });
  }

  function removeShare(ids: ShareIds): Promise<void> {
    return enqueueRequest(async () => {
      const caller = getCaller();
      await callAsUser(caller, 'removeShare', ids);
      await familyStore.commitForUser(caller.session.userId, state => applyShareRemoval(state, ids));
    });
  }

  /** Stores `displayName` first, so that the next form offers it also after a failure. */
  async function callWithName(name: FamilyFunctionName, body: { displayName: string }): Promise<object> {
    await familyStore.updateChoices({ displayName: body.displayName });
    return callAsUser(getCaller(), name, body);
  }

  async function createInvitation(body: { displayName: string }): Promise<InvitationResponse> {
    return invitationResponseSchema.validateSync(await callWithName('createInvitation', body), {
      strict: true,
    });
  }

  /** The list itself arrives with the next sync. */
  async function acceptInvitation(body: { code: string; displayName: string }): Promise<ListOwner> {
    return listOwnerSchema.validateSync(await callWithName('acceptInvitation', body), { strict: true });
  }

  return { pullShares, removeShare, createInvitation, acceptInvitation };
}
