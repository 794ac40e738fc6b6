import { expect, type Locator, type Page } from '@playwright/test';
import type { Seed } from '../../dev/preview/previewWindow';

export type AppOptions = Seed & { now?: string; fontScale?: string };

/** The emulated system text size, such as 2 for 200%. Empty for the default size. */
export const FONT_SCALE = process.env.FONT_SCALE ?? '';

/**
 * Playwright clicks faster than a person can read, so each click is stamped one more second late. The second
 * click of `dblclick` is not, and stays a double tap.
 */
export async function offsetClickTimestamps(page: Page) {
  await page.addInitScript(() => {
    let offsetMs = 0;
    addEventListener(
      'click',
      event => {
        offsetMs += event.detail > 1 ? 0 : 1000;
        Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + offsetMs, configurable: true });
      },
      { capture: true },
    );
  });
}

/** Opens the preview with `settings` and `events` stored. A reload keeps what the app has stored since. */
export async function openApp(
  page: Page,
  { now = '2024-08-15T10:00:00+05:30', fontScale = FONT_SCALE, settings, events }: AppOptions = {},
) {
  await page.addInitScript(`window.divoSeed = ${JSON.stringify({ settings, events })}`);
  await offsetClickTimestamps(page);
  await page.goto(`/?now=${encodeURIComponent(now)}&fontScale=${fontScale}`);
  await expect(page.locator('#phone').getByRole('button').first()).toBeVisible({ timeout: 60_000 });
}

/** Finds text on the visible screen only; the navigator keeps earlier screens mounted. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function openFromMore(page: Page, rowName: RegExp) {
  await openTab(page, 'More');
  await pressButton(page, rowName);
}

/** Completes the open date or time picker with `YYYY-MM-DD` or `HH:mm`. */
export async function pickValue(page: Page, value: string) {
  await page.getByLabel('Picker value').fill(value);
  await pressButton(page, 'Done');
}
