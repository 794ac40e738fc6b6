import { useEffect, useState } from 'react';
import type { NotificationPermission } from '../../src/types/notification';
import type { FakeServices } from '../fakes/createFakeServices';
import { Checkbox } from './Checkbox';

const POLL_INTERVAL_MS = 250;
const TRAY_ROW_COUNT = 3;
const PERMISSIONS: NotificationPermission[] = ['granted', 'denied', 'undetermined'];

/** Changes the system's settings and returns to the app, as a user would. */
function updateSystemSettings(
  fakes: FakeServices,
  change: Partial<FakeServices['pushGateway']['state']>,
): void {
  Object.assign(fakes.pushGateway.state, change);
  fakes.appState.emit(true);
}

function advanceToNextReminder({ pushGateway, clock }: FakeServices): void {
  const [nextNotification] = pushGateway.listPending();
  if (nextNotification) {
    clock.setNowMs(nextNotification.fireAtMs);
    pushGateway.fireDueNotifications();
  }
}

export function NotificationControls({ fakes }: { fakes: FakeServices }) {
  const { pushGateway } = fakes;
  const [pendingCount, setPendingCount] = useState(0);
  const [deliveredCount, setDeliveredCount] = useState(0);

  useEffect(() => {
    const intervalId = setInterval(() => {
      pushGateway.fireDueNotifications();
      setPendingCount(pushGateway.pending.size);
      setDeliveredCount(pushGateway.delivered.length);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [pushGateway]);

  return (
    <fieldset>
      <legend>
        Notifications: {pendingCount} pending, {deliveredCount} delivered
      </legend>
      <label>
        Notification permission{' '}
        <select
          onChange={({ target }) =>
            updateSystemSettings(fakes, { permission: target.value as NotificationPermission })
          }
        >
          {PERMISSIONS.map(permission => (
            <option key={permission}>{permission}</option>
          ))}
        </select>
      </label>
      <Checkbox
        label="Unrestricted battery"
        onChange={isChecked => updateSystemSettings(fakes, { restrictions: isChecked ? [] : ['battery'] })}
      />
      <button disabled={pendingCount === 0} onClick={() => advanceToNextReminder(fakes)}>
        Fire next reminder
      </button>
      {pushGateway.delivered.slice(-TRAY_ROW_COUNT).map((notification, index) => (
        <button
          key={index}
          style={{ whiteSpace: 'pre-line', textAlign: 'left' }}
          onClick={() => pushGateway.tapNotification(notification)}
        >
          {`Tap: ${notification.payload.title}\n${notification.payload.body}`}
        </button>
      ))}
    </fieldset>
  );
}
