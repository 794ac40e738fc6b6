import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { seedStorage } from '../../dev/seedStorage';
import { createReminderRuntime } from '../../src/runtime/reminderRuntime';
import { createCore } from '../../src/store/coreStores';

/** Starts the reminder task of a new process, with no UI and no other task, on what `services` has stored. */
export async function startReminders(services) {
  const core = createCore(services);
  const reminders = createReminderRuntime(core);
  await Promise.all([core.settingsStore.load(), core.eventStore.load(), reminders.load()]);
  await reminders.run('launch');
  return { ...core, ...services, reminders, reconcile: () => reminders.run('dataChange') };
}

/** Stores `settings` and `events`, and starts the reminder task. */
export async function launchReminders({ now, timeZone, settings, events } = {}) {
  const services = createFakeServices({ now, timeZone });
  await seedStorage(services, { settings, events });
  return startReminders(services);
}
