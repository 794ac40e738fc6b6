import { expect, type Page } from '@playwright/test';
import type { Credentials } from '../../src/services/account';
import { getVisibleText, openFromMore, pressButton } from './app';

export async function openAccount(page: Page) {
  await openFromMore(page, /^Account/);
}

export async function enterPassword(page: Page, password: string) {
  await page.getByLabel('Password', { exact: true }).fill(password);
}

export async function enterCredentials(page: Page, { email, password }: Credentials) {
  await page.getByLabel('E-mail address').fill(email);
  await enterPassword(page, password);
}

export async function expectUpToDate(page: Page) {
  await expect(getVisibleText(page, 'Up to date')).toBeVisible({ timeout: 60_000 });
}

/** Starts on a tab, and ends on Account after the first sync. */
export async function signIn(page: Page, credentials: Credentials) {
  await openAccount(page);
  await enterCredentials(page, credentials);
  const hasEvents = await page.evaluate(() => window.divo.runtime.eventStore.getState().events.length > 0);
  await pressButton(page, 'Sign in');
  if (hasEvents) {
    await pressButton(page, 'Move and sign in');
  }
  await expectUpToDate(page);
}
