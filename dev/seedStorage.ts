import type { Services } from '../src/services/services';
import { createTaskDependencies } from '../src/store/taskDependencies';
import type { Seed } from './preview/previewWindow';

/** Stores `seed` as an earlier run of the app would have, with onboarding complete unless it says otherwise. */
export async function seedStorage(services: Services, { settings, events = [] }: Seed): Promise<void> {
  const { settingsStore, eventStore } = createTaskDependencies(services);
  await Promise.all([settingsStore.loadState(), eventStore.loadState()]);
  await settingsStore.updateState({ hasCompletedOnboarding: true, hasChosenCity: true, ...settings });
  await eventStore.saveEvents(events);
}
