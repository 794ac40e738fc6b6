import type { HourFormat } from '../../src/features/calendar/clockTime';
import { isInRange } from '../../src/features/calendar/isoDate';
import type { PickerRequest } from '../../src/services/dateTimePicker';
import type { LocationResult } from '../../src/services/location';
import type { Language } from '../../src/types/language';

export function createFakeDeviceSettings(timeZone: string) {
  const state = { timeZone, hourFormat: '12h' as HourFormat, language: 'en' as Language };
  return {
    state,
    getTimeZone: () => state.timeZone,
    getHourFormat: () => state.hourFormat,
    getLanguage: () => state.language,
  };
}

/** Reports a position in Navsari until `state.result` is replaced. */
export function createFakeLocation() {
  const state = { result: { status: 'found', coordinates: { lat: 20.95, lng: 72.92 } } as LocationResult };
  return { state, requestLocation: async () => state.result };
}

/** Each `open` resolves to the next of `queuedValues`, or is cancelled when there is none. */
export function createFakeDateTimePicker() {
  const queuedValues: string[] = [];
  return {
    kind: 'dialog' as const,
    queuedValues,
    /** Cancels when no value is queued, or when the queued date is outside `range`. */
    async open({ mode, range }: PickerRequest) {
      const value = queuedValues.shift();
      return value !== undefined && (mode === 'time' || isInRange(value, range)) ? value : null;
    },
  };
}

export function createFakeDisplay() {
  const state = { theme: 'system', isKeptAwake: false };
  return {
    state,
    setTheme(theme: string) {
      state.theme = theme;
    },
    keepAwake() {
      state.isKeptAwake = true;
      return () => {
        state.isKeptAwake = false;
      };
    },
  };
}

export function createFakeSharing() {
  const sharedTexts: string[] = [];
  return { sharedTexts, shareText: async (text: string) => void sharedTexts.push(text) };
}

export function createFakeUrlOpener() {
  const openedUrls: string[] = [];
  const state = { isFailing: false };
  return {
    openedUrls,
    state,
    async openUrl(url: string) {
      if (state.isFailing) {
        throw new Error(`no app handles url (${url})`);
      }
      openedUrls.push(url);
    },
  };
}
