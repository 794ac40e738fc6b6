import { launchApp, openTab, pressButton } from './launchApp';

export async function openTransfer(options) {
  const { runtime, services } = await launchApp(options);
  await openTab('More');
  await pressButton(/^Backup, export and import/);
  return {
    runtime,
    services,
    files: services.fileExchange,
    getEvents: () => runtime.eventStore.getState().events,
  };
}
