import type { HourFormat } from '../features/calendar/clockTime';
import type { Language } from '../types/language';
import type { ThemePreference } from '../types/settings';

export type Unsubscribe = () => void;

export type Clock = {
  getNowMs(): number;
  /** Calls `callback` once after `delayMs`, and returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
};

export type IdleScheduler = {
  /** Runs `task` once no input or render is waiting. No result may depend on it, because it can wait forever. */
  scheduleTask(task: () => void): void;
};

export type AppStateService = {
  /** Reports each move between foreground and background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
};

export type DeviceSettings = {
  getTimeZone(): string;
  getHourFormat(): HourFormat;
  /** Returns the first of the phone's languages that Divo has, or English. */
  getLanguage(): Language;
};

export type NetworkStatus = {
  /** Reports each change of connectivity, and may report the current state first. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type LinkService = {
  /** Reports the URL that launched the app, if any, and each URL that is opened later. */
  subscribe(listener: (url: string) => void): Unsubscribe;
};

export type UrlOpener = {
  /** Opens `url` in another app, such as the browser. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
};

export type Display = {
  /** Makes native controls, such as the date dialog and the navigation bar, follow the app's theme. */
  setTheme(theme: ThemePreference): void;
  /** Prevents the screen from locking until the returned function is called. */
  keepAwake(): () => void;
};

export type Haptics = { playSelection(): void; playSuccess(): void };

export type Sharing = { shareText(text: string): Promise<void> };

export type Splash = { hide(): void };
