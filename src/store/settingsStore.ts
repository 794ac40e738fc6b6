import { SETTINGS_MIGRATIONS } from '../features/formats/migrations';
import { DEFAULT_SETTINGS, settingsSchema } from '../features/settings/settingsSchema';
import type { Language } from '../types/language';
import type { Settings } from '../types/settings';
import { createPersistedStore, type PersistedStore } from './persistedStore';
import type { RecordStorage } from './recordStorage';

export const SETTINGS_KEY = 'settings';

/** `deviceLanguage` applies until settings have been stored. */
export function createSettingsStore(
  storage: RecordStorage,
  deviceLanguage: Language,
): PersistedStore<Settings> {
  const initialState = { ...DEFAULT_SETTINGS, language: deviceLanguage };
  return createPersistedStore<Settings>(storage, {
    key: SETTINGS_KEY,
    format: {
      migrations: SETTINGS_MIGRATIONS,
      parseData: data => settingsSchema.required().validateSync(data, { strict: true }),
      // Onboarding ends with a write, so it would hide the events on a full disk.
      fallbackValue: { ...initialState, hasCompletedOnboarding: true },
    },
    initialState,
  });
}
