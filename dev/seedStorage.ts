import type { Services } from '../src/services/services';
import { createCore } from '../src/store/coreStores';
import type { Seed } from './preview/previewWindow';

/** Stores `seed` as an earlier run of the app would have, with onboarding complete unless it says otherwise. */
export async function seedStorage(services: Services, { settings, events = [] }: Seed): Promise<void> {
  const { settingsStore, eventStore } = createCore(services);
  await Promise.all([settingsStore.load(), eventStore.load()]);
  await settingsStore.update({ hasCompletedOnboarding: true, hasChosenCity: true, ...settings });
  await eventStore.saveEvents(events);
}
