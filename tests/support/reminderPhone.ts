import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { seedStorage } from '../../dev/seedStorage';
import { createReminderRuntime } from '../../src/runtime/reminderRuntime';
import { createTaskDependencies } from '../../src/store/taskDependencies';

/** Starts the reminder task of a new process, with no UI and no other task, on what `services` has stored. */
export async function startReminders(services) {
  const dependencies = createTaskDependencies(services);
  const reminders = createReminderRuntime(dependencies);
  await Promise.all([
    dependencies.settingsStore.loadState(),
    dependencies.eventStore.loadState(),
    reminders.loadState(),
  ]);
  await reminders.refreshReminders('launch');
  return {
    ...dependencies,
    ...services,
    reminders,
    reconcileReminders: () => reminders.refreshReminders('dataChange'),
  };
}

/** Stores `settings` and `events`, and starts the reminder task. */
export async function launchReminders({ now, timeZone, settings, events } = {}) {
  const services = createFakeServices({ now, timeZone });
  await seedStorage(services, { settings, events });
  return startReminders(services);
}
