// These flows need the emulators: `npm run test:emulated` starts them.
import { expect, type Page } from '@playwright/test';
import {
  buildUniqueLogin,
  connectAsAdmin,
  createEmulatorUser,
  readAccountDocuments,
} from '../dev/emulatorClient';
import { buildEmulatorConfig } from '../dev/emulatorConfig';
import { buildEvent } from '../dev/sampleEvents';
import { enterCredentials, enterPassword, expectUpToDate, openAccount, signIn } from './support/account';
import { getButton, getVisibleText, openApp, openTab, pressButton, selectOption } from './support/app';
import { pickFieldValue } from './support/events';
import { test } from './support/twoPhones';

const EVENT = buildEvent({ title: 'Jashan at home', type: 'custom', date: '2024-08-16', repeat: 'none' });

test.slow();

/** Starts on a screen that is one level above the tabs. */
async function returnToAgenda(page: Page) {
  await pressButton(page, 'Back');
  await openTab(page, 'Agenda');
  await selectOption(page, 'Mine');
}

async function saveTitle(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

async function renameEventOffline(page: Page, title: string) {
  await page.evaluate(() => window.divo.fakes.network.emit(false));
  await returnToAgenda(page);
  await pressButton(page, /^Jashan at home/);
  await pressButton(page, 'Edit');
  await saveTitle(page, title);
  await pressButton(page, 'Back');
  await openAccount(page);
  await expect(getVisibleText(page, '1 change waiting')).toBeVisible();
}

async function restoreNetwork(page: Page) {
  await page.evaluate(() => window.divo.fakes.network.emit(true));
  await expectUpToDate(page);
}

test('acceptance check 9: an event created on phone A appears on phone B after a refresh', async ({
  page,
  secondPage,
}) => {
  const login = buildUniqueLogin();
  await openApp(page);
  await openAccount(page);
  await selectOption(page, 'New account');
  await enterCredentials(page, login);
  await pressButton(page, 'Create account');
  await expectUpToDate(page);
  await openApp(secondPage);
  await signIn(secondPage, { ...login, email: ` ${login.email.toUpperCase()} ` });

  await returnToAgenda(page);
  await pressButton(page, 'Add event');
  await pickFieldValue(page, 'Date of birth', '2024-08-15');
  await saveTitle(page, 'રુસ્તમ 🪔');
  await pressButton(page, 'Back');
  await openAccount(page);
  await expectUpToDate(page);
  await pressButton(secondPage, 'Sync now');

  await returnToAgenda(secondPage);
  await expect(getButton(secondPage, /^રુસ્તમ 🪔/)).toBeVisible();
});

test('acceptance check 10: deleting the account empties the cloud and the phone, and signs out', async ({
  page,
}) => {
  const user = await createEmulatorUser();
  await openApp(page, { events: [EVENT] });
  await signIn(page, user);
  expect((await readAccountDocuments(user)).events).toHaveLength(1);

  await pressButton(page, 'Delete account');
  await enterPassword(page, user.password);
  await pressButton(page, 'Delete everything');

  await expect(getButton(page, 'Sign in')).toBeVisible({ timeout: 60_000 });
  expect(await readAccountDocuments(user)).toEqual({ user: undefined, events: [] });
  await returnToAgenda(page);
  await expect(getVisibleText(page, /^Nothing of yours/)).toBeVisible();
});

test('a deletion whose response was lost is completed by a retry', async ({ page }) => {
  const user = await createEmulatorUser();
  await openApp(page, { events: [EVENT] });
  await signIn(page, user);
  await page.route('**/deleteAccount', route => route.fetch().then(() => route.abort()));
  await pressButton(page, 'Delete account');
  await enterPassword(page, user.password);
  await pressButton(page, 'Delete everything');
  await getVisibleText(page, /^Divo could not connect/).waitFor();

  await pressButton(page, 'Delete everything');

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('two offline edits of one event can both be kept', async ({ page, secondPage }) => {
  const user = await createEmulatorUser();
  await openApp(page, { events: [EVENT] });
  await signIn(page, user);
  await openApp(secondPage);
  await signIn(secondPage, user);
  await renameEventOffline(page, 'Jashan in Navsari');
  await renameEventOffline(secondPage, 'Jashan in Udvada');
  await restoreNetwork(page);
  await restoreNetwork(secondPage);

  await returnToAgenda(secondPage);
  await pressButton(secondPage, 'Compare versions');
  await pressButton(secondPage, 'Keep both');
  await pressButton(secondPage, 'Done');

  await expect(getButton(secondPage, /^Jashan in (Navsari|Udvada)/)).toHaveCount(2);
});

test('stays signed in after a restart with no network', async ({ page }) => {
  const { authEmulatorUrl, functionsUrl } = buildEmulatorConfig();
  await openApp(page, { events: [EVENT] });
  await signIn(page, await createEmulatorUser());
  await page.route(`{${authEmulatorUrl},${functionsUrl}}/**`, route => route.abort());

  await page.reload();
  await openAccount(page);
  await expect(getVisibleText(page, 'No connection')).toBeVisible();
  await expect(getVisibleText(page, '1 event')).toBeVisible();

  await page.unrouteAll();
  await pressButton(page, 'Sync now');
  await expectUpToDate(page);
});

test('keeps the events and asks for a sign-in after the account is deleted elsewhere', async ({ page }) => {
  const user = await createEmulatorUser();
  await openApp(page, { events: [EVENT] });
  await signIn(page, user);
  await connectAsAdmin().auth.deleteUser(user.userId);

  await pressButton(page, 'Sync now');

  await expect(getButton(page, 'Sign in again')).toBeVisible();
  await expect(getVisibleText(page, '1 event')).toBeVisible();
});
