import type { Unsubscribe } from './system';

export type PushGateway = {
  /** Reports the `divo://` URL of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (url: string) => void): Unsubscribe;
};
