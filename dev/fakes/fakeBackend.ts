import { v4 as createUuid } from 'uuid';
import { handlePush, parseSinceRevision } from '../../functions/src/requests';
import {
  INITIAL_COUNTERS,
  mergePush,
  type AccountCounters,
  type ServerEvent,
} from '../../src/features/sync/mergePush';
import {
  buildPullResponse,
  MAX_PULL_EVENT_COUNT,
  type FunctionName,
  type PushRequest,
  type SyncRecord,
} from '../../src/features/sync/protocol';
import { AccountError, type Credentials } from '../../src/services/account';
import type { Clock } from '../../src/services/system';

export type FakeBackend = ReturnType<typeof createFakeBackend>;

export type FakeUser = Credentials & {
  userId: string;
  isEmailConfirmed: boolean;
  counters: AccountCounters;
  storedEvents: Map<string, ServerEvent>;
};

function listRecordsSince({ storedEvents }: FakeUser, sinceRevision: number): SyncRecord[] {
  return [...storedEvents.values()]
    .map(({ record }) => record)
    .filter(({ revision }) => revision > sinceRevision)
    .sort((first, second) => first.revision - second.revision);
}

/** The real validation and merge rules over maps, in place of Auth and Firestore. Phones can share one. */
export function createFakeBackend(clock: Pick<Clock, 'getNowMs'>, pageSize = MAX_PULL_EVENT_COUNT) {
  const usersByEmail = new Map<string, FakeUser>();
  const sentEmails: { recipient: string; openLink(): void }[] = [];

  function createUser(credentials: Credentials, { isEmailConfirmed = true } = {}): FakeUser {
    if (usersByEmail.has(credentials.email)) {
      throw new AccountError('emailInUse');
    }
    const user = {
      ...credentials,
      userId: createUuid(),
      isEmailConfirmed,
      counters: INITIAL_COUNTERS,
      storedEvents: new Map(),
    };
    usersByEmail.set(user.email, user);
    return user;
  }

  /** Opening the link makes `recipient` the confirmed address of `user`. */
  function sendConfirmation(user: FakeUser, recipient = user.email): void {
    function openLink(): void {
      usersByEmail.delete(user.email);
      usersByEmail.set(recipient, Object.assign(user, { email: recipient, isEmailConfirmed: true }));
    }
    sentEmails.push({ recipient, openLink });
  }

  async function storeEvents(user: FakeUser, request: PushRequest) {
    const { userId: ownerId, counters, storedEvents } = user;
    const result = mergePush(request, { ownerId, nowMs: clock.getNowMs(), counters, storedEvents });
    user.counters = result.counters;
    result.changedEvents.forEach(event => storedEvents.set(event.record.id, event));
    return result.response;
  }

  async function handleRequest(user: FakeUser, name: FunctionName, body: object): Promise<object> {
    switch (name) {
      case 'pushEvents':
        return handlePush(body, request => storeEvents(user, request));
      case 'pullEvents': {
        const sinceRevision = parseSinceRevision(body);
        return buildPullResponse(listRecordsSince(user, sinceRevision), sinceRevision, pageSize);
      }
      case 'deleteAccount':
        usersByEmail.delete(user.email);
        return {};
    }
  }

  return { usersByEmail, sentEmails, createUser, sendConfirmation, handleRequest };
}
