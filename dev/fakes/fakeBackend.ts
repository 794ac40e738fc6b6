import { v4 as createUuid } from 'uuid';
import type { FamilyContext } from '../../functions/src/family/familyDatabase';
import { handleFamilyRequest } from '../../functions/src/family/familyRequests';
import { deleteGrants } from '../../functions/src/family/shares';
import { handlePush, parseSinceRevision } from '../../functions/src/requests';
import { INITIAL_COUNTERS, mergePush } from '../../src/features/sync/mergePush';
import {
  buildPullResponse,
  MAX_PULL_EVENT_COUNT,
  type FunctionName,
  type PushRequest,
  type SyncRecord,
} from '../../src/features/sync/protocol';
import { AccountError, type Credentials } from '../../src/services/account';
import type { Clock } from '../../src/services/system';
import { createFakeFamilyDatabase, type FakeAccountData } from './fakeFamilyDatabase';

export type FakeBackend = ReturnType<typeof createFakeBackend>;

export type FakeUser = Credentials & FakeAccountData & { userId: string; isEmailConfirmed: boolean };

function listRecordsSince({ storedEvents }: FakeUser, sinceRevision: number): SyncRecord[] {
  return [...storedEvents.values()]
    .map(({ record }) => record)
    .filter(({ revision }) => revision > sinceRevision)
    .sort((first, second) => first.revision - second.revision);
}

/** The real rules of the functions over maps, in place of Auth and Firestore. Phones can share one. */
export function createFakeBackend(clock: Pick<Clock, 'getNowMs'>, pageSize = MAX_PULL_EVENT_COUNT) {
  const usersByEmail = new Map<string, FakeUser>();
  const sentEmails: { recipient: string; openLink(): void }[] = [];
  const familyDatabase = createFakeFamilyDatabase(userId =>
    [...usersByEmail.values()].find(user => user.userId === userId),
  );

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

  function createFamilyContext({ userId, email }: FakeUser): FamilyContext {
    return {
      database: familyDatabase,
      userId,
      email,
      nowMs: clock.getNowMs(),
      getRandomIndex: length => Math.floor(Math.random() * length),
      hashCode: code => code,
    };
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
        await deleteGrants(createFamilyContext(user));
        return {};
      default:
        return handleFamilyRequest(createFamilyContext(user), name, body);
    }
  }

  return { usersByEmail, sentEmails, createUser, sendConfirmation, handleRequest };
}
