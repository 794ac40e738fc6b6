import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PushGateway } from '../pushGateway';

/** Registers notifee's event handlers. A tap that precedes the subscriber is buffered for it. */
export function startTapListener(): PushGateway['subscribeToTaps'] {
  let listener: ((url: string) => void) | null = null;
  let bufferedUrl: string | null = null;
  let hasReceivedTap = false;

  function handleTap(notification: Notification | undefined): void {
    const url = notification?.data?.url;
    if (typeof url !== 'string') {
      return;
    }
    hasReceivedTap = true;
    if (listener) {
      listener(url);
    } else {
      bufferedUrl = url;
    }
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

  return function subscribeToTaps(newListener) {
    listener = newListener;
    if (bufferedUrl !== null) {
      listener(bufferedUrl);
      bufferedUrl = null;
    }
    if (Platform.OS === 'android') {
      readLaunchTap().catch(console.error);
    }
    return () => {
      listener = null;
    };
  };
}
