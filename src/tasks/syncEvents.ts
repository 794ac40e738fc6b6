import { deriveDeviceId } from '../features/sync/derivedIds';
import { MAX_PUSH_EVENT_COUNT, type FunctionName, type PushRequest } from '../features/sync/protocol';
import { isRejected, type Session } from '../features/sync/replica';
import { buildPushedEvent, planPullResult, planPushResult } from '../features/sync/syncChanges';
import { parsePullResponse, parsePushResponse } from '../features/sync/wireSchemas';
import { getFailureCode, type AccountServices } from '../services/account';
import type { Clock } from '../services/system';
import type { EventStore } from '../store/eventStore';

type Caller = { account: AccountServices; session: Pick<Session, 'id' | 'userId'> };
type SyncContext = Caller & { eventStore: EventStore; clock: Clock };

/** Calls a Cloud Function as the session's user. A 401 refreshes the ID token once. */
export async function callAsUser({ account, session }: Caller, name: FunctionName, body: object) {
  async function sendRequest(options: { forceRefresh: boolean }): Promise<object> {
    return account.syncApi.callFunction(name, body, await account.auth.getIdToken(session.userId, options));
  }
  try {
    return await sendRequest({ forceRefresh: false });
  } catch (error) {
    if (getFailureCode(error) !== 'unauthenticated') {
      throw error;
    }
    return sendRequest({ forceRefresh: true });
  }
}

/** Resolves to false when there was nothing to push. */
async function pushNextBatch(context: SyncContext, installationId: string): Promise<boolean> {
  const { session, pendingRecords } = context.eventStore.getState();
  const pushableRecords = pendingRecords.filter(record => !isRejected(record));
  const editSessionId = pushableRecords[0]?.pendingEdit.sessionId;
  if (session?.id !== context.session.id || editSessionId === undefined) {
    return false;
  }
  // A request has one `deviceId`, so the edits held from an earlier session go in batches of their own.
  const batch = pushableRecords
    .filter(({ pendingEdit }) => pendingEdit.sessionId === editSessionId)
    .slice(0, MAX_PUSH_EVENT_COUNT);
  const request: PushRequest = {
    deviceId: deriveDeviceId(installationId, editSessionId),
    events: batch.map(buildPushedEvent),
  };
  const response = parsePushResponse(await callAsUser(context, 'pushEvents', request));
  await context.eventStore.commitInSession(session.id, replica => planPushResult(replica, batch, response));
  return true;
}

/** Resolves to true when there is a further page. */
async function pullNextPage(context: SyncContext): Promise<boolean> {
  const { eventStore, clock } = context;
  const { session } = eventStore.getState();
  if (session?.id !== context.session.id) {
    return false;
  }
  const page = parsePullResponse(await callAsUser(context, 'pullEvents', { sinceRevision: session.cursor }));
  await eventStore.commitInSession(session.id, replica => planPullResult(replica, page, clock.getNowMs()));
  return page.hasMore;
}

async function repeatUntilDone(runStep: () => Promise<boolean>): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await runStep();
  }
}

/** Pushes the pending edits, then pulls. It stops, and discards any response, once the session has ended. */
export async function syncEvents(context: SyncContext): Promise<void> {
  const installationId = await context.account.getInstallationId();
  const pullChanges = () => repeatUntilDone(() => pullNextPage(context));
  try {
    await repeatUntilDone(() => pushNextBatch(context, installationId));
  } catch (error) {
    // A server that fails to store may still deliver the other phones' edits.
    if (getFailureCode(error) === 'serverError') {
      await pullChanges();
    }
    throw error;
  }
  await pullChanges();
}
