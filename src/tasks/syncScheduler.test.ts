import { setImmediate as flushPromises, setTimeout as waitForTimers } from 'node:timers/promises';
import { createFakeAccountServices } from '../../dev/fakes/fakeAccount';
import { buildEvent } from '../../dev/sampleEvents';
import {
  createBackend,
  createPhonePair,
  createPhoneServices,
  createFailingInterceptor,
  forwardRequest,
  summarizePhone,
} from '../../tests/support/syncPhone';
import { HOUR_MS } from '../features/calendar/durations';
import { createAppRuntime } from '../runtime/createAppRuntime';

async function startRuntime(services) {
  const runtime = createAppRuntime(services);
  await runtime.loadState();
  runtime.startForegroundTasks();
  await waitForTimers(0);
  await flushPromises();
  return runtime;
}

/** `recordRequests` runs an action, and resolves to the names of the functions that it caused to be called. */
async function startSignedIn() {
  const { phoneA } = await createPhonePair();
  const { services, interceptRequests } = phoneA;
  const runtime = await startRuntime(services);
  async function recordRequests(action) {
    const { requestNames } = services.account.state;
    requestNames.length = 0;
    await action();
    await flushPromises();
    return [...requestNames];
  }
  return { runtime, services, interceptRequests, recordRequests };
}

async function createPhoneWithUnpulledEvent() {
  const { phoneA, phoneB } = await createPhonePair();
  await phoneB.saveEvent(buildEvent({ title: 'From B' }));
  await phoneB.runSync();
  return phoneA;
}

afterEach(() => jest.restoreAllMocks());

test('syncs at launch', async () => {
  const { services } = await createPhoneWithUnpulledEvent();

  const runtime = await startRuntime(services);

  expect(summarizePhone(runtime).events).toEqual(['From B']);
});

test('syncs in a background fetch with no UI', async () => {
  const runtime = createAppRuntime((await createPhoneWithUnpulledEvent()).services);

  await runtime.runBackgroundFetch();

  expect(summarizePhone(runtime).events).toEqual(['From B']);
});

test('syncs once after an edit', async () => {
  const { runtime, recordRequests } = await startSignedIn();

  const requestNames = await recordRequests(() => runtime.eventStore.saveEvents([buildEvent()]));

  expect(requestNames).toEqual(['pushEvents', 'pullEvents', 'pullShares']);
});

test('syncs on foreground', async () => {
  const { services, recordRequests } = await startSignedIn();

  expect(await recordRequests(() => services.appState.emit(true))).toEqual(['pullEvents', 'pullShares']);
});

test('syncs on regaining the network', async () => {
  const { services, recordRequests } = await startSignedIn();
  services.network.emit(false);

  expect(await recordRequests(() => services.network.emit(true))).toEqual(['pullEvents', 'pullShares']);
});

test('does not sync after a change of settings', async () => {
  const { runtime, recordRequests } = await startSignedIn();

  expect(await recordRequests(() => runtime.settingsStore.updateState({ theme: 'dark' }))).toEqual([]);
});

test('doubles the delay between retries', async () => {
  const { runtime, services, interceptRequests, recordRequests } = await startSignedIn();
  interceptRequests(...Array(3).fill(createFailingInterceptor('unreachable')));
  await runtime.account.syncNow();

  const retrySeconds = [];
  for (let second = 1; second <= 120; second++) {
    const requestNames = await recordRequests(() => services.clock.advanceBy(1_000));
    retrySeconds.push(...requestNames.filter(name => name === 'pullEvents').map(() => second));
  }

  expect(retrySeconds).toEqual([5, 15, 35]);
});

test('retries when only pullShares has failed', async () => {
  const { runtime, services, interceptRequests, recordRequests } = await startSignedIn();
  interceptRequests(forwardRequest, createFailingInterceptor('serverError'));
  await runtime.account.syncNow();

  expect(await recordRequests(() => services.clock.advanceBy(5_000))).toContain('pullShares');
});

test('does not retry in the background', async () => {
  const { runtime, services, interceptRequests, recordRequests } = await startSignedIn();
  interceptRequests(createFailingInterceptor('serverError'));
  await runtime.account.syncNow();
  services.appState.emit(false);

  expect(await recordRequests(() => services.clock.advanceBy(HOUR_MS))).toEqual([]);
});

test('does not retry a revoked sign-in', async () => {
  const { runtime, services, interceptRequests, recordRequests } = await startSignedIn();
  interceptRequests(createFailingInterceptor('unauthenticated'), createFailingInterceptor('unauthenticated'));
  await runtime.account.syncNow();

  expect(await recordRequests(() => services.clock.advanceBy(HOUR_MS))).toEqual([]);
});

test('reports an offline edit in the status and logs no error', async () => {
  const { runtime, services, recordRequests } = await startSignedIn();
  const logError = jest.spyOn(console, 'error');
  services.network.emit(false);

  await recordRequests(() => runtime.eventStore.saveEvents([buildEvent()]));

  expect(runtime.account.statusStore.getState().failureCode).toBe('unreachable');
  expect(logError).not.toHaveBeenCalled();
});

test('uses no account service while signed out', async () => {
  const services = createPhoneServices(createFakeAccountServices(createBackend()));
  const readProperty = jest.fn(Reflect.get);
  const runtime = await startRuntime({
    ...services,
    account: new Proxy(services.account, { get: readProperty }),
  });

  await runtime.eventStore.saveEvents([buildEvent()]);
  await runtime.runBackgroundFetch();

  expect(readProperty).not.toHaveBeenCalled();
});
