import { applyNetworkStatus } from '../../dev/fakes/applyNetworkStatus';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeAccountServices } from '../../dev/fakes/fakeAccount';
import { createFakeBackend } from '../../dev/fakes/fakeBackend';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { TEST_LOGIN } from '../../dev/testLogin';
import { MINUTE_MS } from '../../src/features/calendar/durations';
import { createAccountRuntime } from '../../src/runtime/accountRuntime';
import { AccountError } from '../../src/services/account';
import { createTaskDependencies } from '../../src/store/taskDependencies';

export const OTHER_LOGIN = { ...TEST_LOGIN, email: `other.${TEST_LOGIN.email}` };

/** Creates a backend with two accounts. By default its clock is a day ahead of the phones' clocks. */
export function createBackend({
  clock = createFakeClock(Date.parse('2024-08-16T10:00+05:30')),
  pageSize,
} = {}) {
  const backend = createFakeBackend(clock, pageSize);
  backend.createUser(TEST_LOGIN);
  backend.createUser(OTHER_LOGIN);
  return backend;
}

export function createPhoneServices(accountServices) {
  const services = createFakeServices();
  return { ...services, account: applyNetworkStatus(accountServices, services.network) };
}

/** Opens the event store and the account of a phone. It syncs only at sign-in and when told to. */
export async function openPhone(services) {
  const dependencies = createTaskDependencies(services);
  await dependencies.eventStore.loadState();
  const account = createAccountRuntime(dependencies);
  return {
    ...dependencies,
    account,
    runSync: () => account.syncOnTrigger('foreground'),
    saveEvent: event => dependencies.eventStore.saveEvents([event]),
    getState: dependencies.eventStore.getState,
    getFailureCode: () => account.statusStore.getState().failureCode,
    interceptRequests: (...interceptors) => services.account.state.interceptors.push(...interceptors),
    async signIn(login = TEST_LOGIN) {
      await account.signIn(login);
      await account.syncOnTrigger('foreground');
    },
  };
}

export function createPhone(backend) {
  return openPhone(createPhoneServices(createFakeAccountServices(backend)));
}

/** Returns two phones that are signed in to one account and have both synced `events`. */
export async function createPhonePair(events = [], backend = createBackend()) {
  const [phoneA, phoneB] = [await createPhone(backend), await createPhone(backend)];
  await phoneA.eventStore.saveEvents(events);
  await phoneA.signIn();
  await phoneB.signIn();
  return { backend, phoneA, phoneB };
}

export async function syncInOrder(...phones) {
  for (const phone of phones) {
    await phone.runSync();
  }
}

/** B edits `event` first and A a minute later. Both then hold "Edit A", with "Edit B" as a conflict copy. */
export async function createConflict(event) {
  const { backend, phoneA, phoneB } = await createPhonePair([event]);
  await phoneB.saveEvent({ ...event, title: 'Edit B' });
  phoneA.services.clock.advanceBy(MINUTE_MS);
  await phoneA.saveEvent({ ...event, title: 'Edit A' });
  await syncInOrder(phoneB, phoneA, phoneB);
  return { backend, phoneA, phoneB, copyId: phoneB.getState().conflictCopies[0].id };
}

export function listTitles(events) {
  return events.map(({ title }) => title).sort();
}

/** Returns the titles in the calendar, and those of the conflict copies. */
export function summarizePhone({ eventStore }) {
  const { events, conflictCopies } = eventStore.getState();
  return { events: listTitles(events), copies: listTitles(conflictCopies) };
}

export function describeTrash({ eventStore }) {
  return eventStore
    .getState()
    .trashEntries.map(({ content, cause }) => `${content.title}: ${cause}`)
    .sort();
}

export function listServerRecords(backend, { email } = TEST_LOGIN) {
  return [...backend.usersByEmail.get(email).storedEvents.values()]
    .map(({ record }) => record)
    .filter(({ deleted }) => !deleted);
}

export function forwardRequest(sendRequest) {
  return sendRequest();
}

export function createFailingInterceptor(code) {
  return () => Promise.reject(new AccountError(code));
}

export async function loseResponse(sendRequest) {
  await sendRequest();
  throw new AccountError('unreachable');
}

/** Times the request out, and appends a function that delivers it late to `lateRequests`. */
export function delayRequest(lateRequests) {
  return async sendRequest => {
    lateRequests.push(sendRequest);
    throw new AccountError('unreachable');
  };
}

/** Runs `action` after the server has handled the request and before the phone receives the response. */
export function runBeforeResponse(action) {
  return async sendRequest => {
    const response = await sendRequest();
    await action();
    return response;
  };
}

/** Lets `writeCount` more writes succeed and fails the rest, as if the process had died. Returns an undo function. */
export function crashAfterWrites(storage, writeCount) {
  const { setMany, removeMany } = storage;
  let remainingCount = writeCount;
  const limitWrite = write => argument =>
    remainingCount-- > 0 ? write(argument) : Promise.reject(new Error('Simulated crash'));
  Object.assign(storage, { setMany: limitWrite(setMany), removeMany: limitWrite(removeMany) });
  return () => Object.assign(storage, { setMany, removeMany });
}
