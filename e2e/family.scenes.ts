import type { Page } from '@playwright/test';
import { buildEvent, buildSampleEvents } from '../dev/sampleEvents';
import { RELATIVE_TEST_LOGIN, TEST_LOGIN } from '../dev/testLogin';
import type { Credentials } from '../src/services/account';
import { signIn } from './support/account';
import { getButton, getVisibleText, openFromMore, pressButton } from './support/app';
import { enterText, startEvent } from './support/events';
import { defineScene } from './support/scenes';

const EVENTS = [buildEvent({ title: 'Aban Mistry', date: '1951-09-02' }), ...buildSampleEvents(7)];
const SHARED_EVENTS = EVENTS.map(event => ({ ...event, isShared: true }));

async function openFamily(page: Page) {
  await page.goto(`${page.url()}&backend=memory`);
  await signIn(page, TEST_LOGIN);
  await pressButton(page, 'Back');
  await openFromMore(page, /^Family/);
}

async function switchAccount(page: Page, login: Credentials) {
  await page.evaluate(async credentials => {
    await window.divo.runtime.account.signOut('hold');
    await window.divo.runtime.account.signIn(credentials);
  }, login);
}

async function openFamilyAsFollower(page: Page) {
  await openFamily(page);
  const invitation = await page.evaluate(() =>
    window.divo.runtime.account.family.createInvitation({ displayName: 'Freny' }),
  );
  await switchAccount(page, RELATIVE_TEST_LOGIN);
  await page.evaluate(async ({ code }) => {
    await window.divo.runtime.account.family.acceptInvitation({ code, displayName: 'Dinaz' });
    await window.divo.runtime.account.syncNow();
  }, invitation);
}

defineScene('family-signed-out', {}, page => openFromMore(page, /^Family/));

defineScene('family-owner', { events: SHARED_EVENTS }, async page => {
  await openFamilyAsFollower(page);
  await switchAccount(page, TEST_LOGIN);
  await getButton(page, 'Remove Dinaz').waitFor();
});

defineScene('family-checklist', { events: EVENTS }, async page => {
  await openFamily(page);
  await pressButton(page, 'Invite a relative');
});

defineScene('family-invitation', { events: EVENTS }, async page => {
  await openFamily(page);
  await pressButton(page, 'Invite a relative');
  await pressButton(page, 'Share and continue');
  await enterText(page, 'Your name', 'Freny');
  // The first quarter of a code's alphabet is digits, which the check for English text allows.
  await page.evaluate(() => {
    const { random } = Math;
    Math.random = () => random() / 4;
  });
  await pressButton(page, 'Make the invitation');
  await getButton(page, 'Send the invitation').waitFor();
});

defineScene('family-wrong-code', {}, async page => {
  await openFamily(page);
  await pressButton(page, 'Enter a code');
  await enterText(page, 'Invitation code', 'K7QMX-4HT9B');
  await enterText(page, 'Your name', 'Freny');
  await pressButton(page, 'Follow their dates');
  await getVisibleText(page, /^That code did not work/).waitFor();
});

defineScene('family-followed-list', { events: SHARED_EVENTS }, async page => {
  await openFamilyAsFollower(page);
  await pressButton(page, /^From Freny/);
});

defineScene('family-followed-event', { events: SHARED_EVENTS }, async page => {
  await openFamilyAsFollower(page);
  await pressButton(page, /^From Freny/);
  await pressButton(page, /^Aban Mistry/);
  await getButton(page, 'Make my own copy').scrollIntoViewIfNeeded();
});

defineScene('family-editor-switch', { events: SHARED_EVENTS }, async page => {
  await startEvent(page, 'Aban Mistry');
  await page.getByRole('switch', { name: 'Share with family' }).scrollIntoViewIfNeeded();
});
