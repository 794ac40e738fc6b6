import { launchApp, openTab, pressButton } from './launchApp';
import { createPhonePair } from './syncPhone';

export async function openAccount() {
  await openTab('More');
  await pressButton(/^Account/);
}

/** Opens the app signed in, with `events` synced to it and to `otherPhone`. */
export async function launchSignedIn(events) {
  const { backend, phoneA, phoneB } = await createPhonePair(events);
  return { backend, otherPhone: phoneB, ...(await launchApp({ services: phoneA.services })) };
}
