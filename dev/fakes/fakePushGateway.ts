import type {
  DeliveryRestriction,
  PushGateway,
  SystemPermission,
  SystemSettingsPage,
} from '../../src/services/pushGateway';
import type { Clock } from '../../src/services/system';
import { createUrlEmitter } from '../../src/services/urlEmitter';
import type { NotificationPayload } from '../../src/types/notification';

type FakeNotification = { id: string; fireAtMs: number; payload: NotificationPayload };

type RecordedCall =
  | { method: 'register' }
  | { method: 'schedule' | 'cancel'; id: string }
  | { method: 'openSettings'; page: SystemSettingsPage };

/** A notification centre in memory. Nothing fires until `fireNotification` or `fireDueNotifications`. */
export function createFakePushGateway(clock: Clock) {
  const state = {
    permission: 'granted' as SystemPermission,
    /** The permission after the user answers the system prompt. */
    promptResult: 'granted' as SystemPermission,
    restrictions: [] as DeliveryRestriction[],
    channelNames: {},
  };
  const pending = new Map<string, FakeNotification>();
  const delivered: FakeNotification[] = [];
  const calls: RecordedCall[] = [];
  const taps = createUrlEmitter();

  function listPending(): FakeNotification[] {
    return [...pending.values()].sort((first, second) => first.fireAtMs - second.fireAtMs);
  }

  function fireNotification(id: string): void {
    const notification = pending.get(id);
    if (!notification) {
      throw new RangeError(`id (${id}) is not pending`);
    }
    pending.delete(id);
    delivered.push(notification);
  }

  function fireDueNotifications(): void {
    listPending()
      .filter(({ fireAtMs }) => fireAtMs <= clock.getNowMs())
      .forEach(({ id }) => fireNotification(id));
  }

  const gateway: PushGateway = {
    needsBackupAlarm: false,
    async register() {
      calls.push({ method: 'register' });
      if (state.permission === 'undetermined' || state.permission === 'deniedOrUndetermined') {
        state.permission = state.promptResult;
      }
    },
    async schedule(id, fireAtMs, payload) {
      calls.push({ method: 'schedule', id });
      pending.set(id, { id, fireAtMs, payload });
    },
    async cancel(id) {
      calls.push({ method: 'cancel', id });
      pending.delete(id);
    },
    display: async (payload, id = 'immediate') =>
      void delivered.push({ id, fireAtMs: clock.getNowMs(), payload }),
    async setChannelNames(names) {
      state.channelNames = names;
    },
    listPendingIds: async () => [...pending.keys()],
    getPermission: async () => state.permission,
    listRestrictions: async () => state.restrictions,
    openSettings: async page => void calls.push({ method: 'openSettings', page }),
    subscribeToTaps: taps.subscribe,
  };

  return {
    ...gateway,
    state,
    pending,
    delivered,
    calls,
    listPending,
    fireNotification,
    fireDueNotifications,
    tapNotification: ({ payload }: FakeNotification) => taps.emit(payload.url),
  };
}
