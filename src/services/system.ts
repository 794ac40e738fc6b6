import type { HourFormat } from '../features/calendar/clockTime';

export type Unsubscribe = () => void;

export type Clock = {
  getNowMs(): number;
  /** Calls `callback` once after `delayMs`, and returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
};

export type AppStateService = {
  /** Reports each move between foreground and background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
};

export type DeviceSettings = { getTimeZone(): string; getHourFormat(): HourFormat };

export type NetworkStatus = {
  /** Reports each change of connectivity, and may report the current state first. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type LinkService = {
  /** Reports the URL that launched the app, if any, and each URL that is opened later. */
  subscribe(listener: (url: string) => void): Unsubscribe;
};

export type Haptics = { playSelection(): void; playSuccess(): void };

export type Sharing = { shareText(text: string): Promise<void> };

export type Splash = { hide(): void };
