import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PushGateway } from '../pushGateway';
import { createUrlEmitter } from '../urlEmitter';

/** Registers notifee's event handlers. A tap that precedes the subscriber is buffered for it. */
export function startTapListener(): PushGateway['subscribeToTaps'] {
  const urls = createUrlEmitter();
  let hasReceivedTap = false;

  function handleTap(notification: Notification | undefined): void {
    const url = notification?.data?.url;
    if (typeof url !== 'string') {
      return;
    }
    hasReceivedTap = true;
    urls.emit(url);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  /** The tap that starts the process on Android may also arrive as an event. On iOS it always does. */
  async function readLaunchTap(): Promise<void> {
    const launch = await notifee.getInitialNotification();
    if (!hasReceivedTap) {
      handleTap(launch?.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return function subscribeToTaps(listener) {
    if (Platform.OS === 'android') {
      readLaunchTap().catch(console.error);
    }
    return urls.subscribe(listener);
  };
}
