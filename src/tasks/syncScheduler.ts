import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '../features/calendar/durations';
import type { Session } from '../features/sync/replica';
import { planRetry } from '../features/sync/syncChanges';
import { getFailureCode, type AccountServices, type FailureCode } from '../services/account';
import type { TaskDependencies } from '../store/taskDependencies';
import { createSerialTask } from './serialTask';
import { syncEvents } from './syncEvents';

type SyncResult = {
  /** Why the user's own events did not sync. */
  failureCode: FailureCode | null;
  /** Why the followed lists and the followers were not refreshed. */
  sharesFailureCode: FailureCode | null;
};

/** The failure codes describe the last sync that finished. */
export type SyncStatus = SyncResult & { isSyncing: boolean };

const IDLE_STATUS: SyncStatus = { isSyncing: false, failureCode: null, sharesFailureCode: null };
const INITIAL_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Only the user can correct these failures, so they are not retried on a timer. */
export function needsUserAction(failureCode: FailureCode | null): boolean {
  return (
    failureCode === 'unauthenticated' || failureCode === 'deletionStarted' || failureCode === 'userDisabled'
  );
}

/** Runs one sync at a time, publishes its status, and retries with exponential backoff in the foreground. */
export function createSyncScheduler(
  { services, eventStore }: TaskDependencies,
  pullShares: () => Promise<void>,
) {
  const { clock } = services;
  const { setState: setStatus, ...statusStore } = createStore(() => IDLE_STATUS);
  let isForeground = false;
  let isManualRunRequested = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let cancelRetry: (() => void) | undefined;

  async function attemptEventSync(account: AccountServices, session: Session): Promise<FailureCode | null> {
    try {
      if (isManualRunRequested) {
        isManualRunRequested = false;
        await eventStore.commitInSession(session.id, planRetry);
      }
      await syncEvents({ account, session, eventStore, clock });
      return null;
    } catch (error) {
      return getFailureCode(error);
    }
  }

  async function attemptSync(account: AccountServices, session: Session): Promise<SyncResult> {
    const failureCode = await attemptEventSync(account, session);
    // A further request would fail for the same reason.
    if (failureCode === 'unreachable' || needsUserAction(failureCode)) {
      return { failureCode, sharesFailureCode: failureCode };
    }
    return { failureCode, sharesFailureCode: await pullShares().then(() => null, getFailureCode) };
  }

  function scheduleRetry(failureCode: FailureCode | null): void {
    if (failureCode === null) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } else if (isForeground && !needsUserAction(failureCode)) {
      cancelRetry = clock.startTimer(() => void runSync(), retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  /** Never rejects: being offline is normal, so a failure is reported through `statusStore`. */
  const runSync = createSerialTask(async () => {
    cancelRetry?.();
    const { session } = eventStore.getState();
    if (!services.account || !session) {
      return;
    }
    setStatus({ isSyncing: true });
    const result = await attemptSync(services.account, session);
    if (eventStore.getState().session?.id === session.id) {
      setStatus({ isSyncing: false, ...result });
      scheduleRetry(result.failureCode ?? result.sharesFailureCode);
    }
  });

  /** Also sends the edits that the server has rejected before. */
  function runManualSync(): Promise<void> {
    isManualRunRequested = true;
    return runSync();
  }

  function setForeground(isNowForeground: boolean): void {
    isForeground = isNowForeground;
    if (!isForeground) {
      cancelRetry?.();
    }
  }

  function startRetries(): () => void {
    setForeground(true);
    let wasOnline = true;
    const unsubscribeFromAppState = services.appState.subscribe(setForeground);
    const unsubscribeFromNetwork = services.network.subscribe(isOnline => {
      if (isOnline && !wasOnline) {
        void runSync();
      }
      wasOnline = isOnline;
    });
    return () => {
      unsubscribeFromAppState();
      unsubscribeFromNetwork();
      setForeground(false);
    };
  }

  return { statusStore, runSync, runManualSync, startRetries, resetStatus: () => setStatus(IDLE_STATUS) };
}
