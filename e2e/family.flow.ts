// This flow needs the emulators: `npm run test:emulated` starts them.
import { expect, type Page } from '@playwright/test';
import { createEmulatorUser } from '../dev/emulatorClient';
import { buildEvent } from '../dev/sampleEvents';
import { signIn } from './support/account';
import { getButton, getVisibleText, openApp, openFromMore, openTab, pressButton } from './support/app';
import { enterText, openEvent, pickFieldValue } from './support/events';
import { test } from './support/twoPhones';

const EVENT = buildEvent({ title: 'Navjote of Zarin', type: 'navjote', date: '2024-08-20', repeat: 'none' });

test.slow();

async function signInAndOpenFamily(page: Page) {
  await signIn(page, await createEmulatorUser());
  await pressButton(page, 'Back');
  await openFromMore(page, /^Family/);
}

async function returnToForeground(page: Page) {
  await page.evaluate(() => window.divo.fakes.appState.emit(true));
}

async function waitForPush(page: Page) {
  await page.waitForFunction(() => window.divo.runtime.eventStore.getState().pendingRecords.length === 0);
}

async function expectReminders(page: Page, times: string[]) {
  const listFireTimes = () =>
    page.evaluate(() => window.divo.fakes.pushGateway.listPending().map(({ fireAtMs }) => fireAtMs));
  await expect.poll(listFireTimes).toEqual(times.map(time => Date.parse(`${time}+05:30`)));
}

test("a relative follows, is reminded on the owner's corrected date, and is removed", async ({
  page: owner,
  secondPage: follower,
}) => {
  await openApp(owner, { events: [EVENT] });
  await signInAndOpenFamily(owner);
  await pressButton(owner, 'Invite a relative');
  await pressButton(owner, 'Share and continue');
  await enterText(owner, 'Your name', 'Freny');
  await pressButton(owner, 'Make the invitation');
  await pressButton(owner, 'Send the invitation');
  await pressButton(owner, 'Done');
  await waitForPush(owner);

  await openApp(follower);
  await signInAndOpenFamily(follower);
  await pressButton(follower, 'Enter a code');
  await enterText(
    follower,
    'Invitation code',
    await owner.evaluate(() => window.divo.fakes.sharing.sharedTexts.join()),
  );
  await enterText(follower, 'Your name', 'Dinaz');
  await pressButton(follower, 'Follow their dates');
  await expect(getButton(follower, /^From Freny/)).toContainText('1 event');
  await pressButton(follower, 'Back');
  await openTab(follower, 'Today');
  await expect(getButton(follower, /Navjote of Zarin/)).toContainText('From Freny');
  await expectReminders(follower, ['2024-08-19T19:00', '2024-08-20T08:00']);

  await pressButton(owner, 'Back');
  await openEvent(owner, EVENT);
  await pressButton(owner, 'Edit');
  await pickFieldValue(owner, 'Date', '2024-08-22');
  await pressButton(owner, 'Save');
  await expect(getButton(owner, 'Edit')).toBeVisible();
  await waitForPush(owner);
  await returnToForeground(follower);
  await expectReminders(follower, ['2024-08-21T19:00', '2024-08-22T08:00']);

  await pressButton(owner, 'Back');
  await openFromMore(owner, /^Family/);
  await pressButton(owner, 'Remove Dinaz');
  await pressButton(owner, 'Remove');
  await expect(getVisibleText(owner, 'Nobody follows your dates yet.')).toBeVisible();
  await returnToForeground(follower);
  await expect(getVisibleText(follower, /^You no longer follow the dates of Freny/)).toBeVisible();
  await expectReminders(follower, []);
});
