import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openApp, openTab, pressButton } from './support/app';

test.beforeEach(async ({ page }) => {
  await openApp(page, { now: '2025-08-01T10:00+05:30' });
  await openTab(page, 'Calendar');
});

test('acceptance check 2: Day Detail shows Vahishtoisht and Pateti on 2025-08-14', async ({ page }) => {
  await pressButton(page, /^Thursday, 14 August 2025/);

  await expect(getVisibleText(page, 'Vahishtoisht')).toBeVisible();
  await expect(getButton(page, /^Pateti/)).toBeVisible();
});

test('a swipe to the left shows the next month', async ({ page }) => {
  await getButton(page, /^Friday, 8 August/).dragTo(getButton(page, /^Monday, 4 August/), { steps: 8 });

  await expect(getVisibleText(page, 'September 2025')).toBeVisible();
});

test('Day Detail names Poonam', async ({ page }) => {
  await pressButton(page, /^Saturday, 9 August 2025.*Poonam/);

  await expect(getVisibleText(page, 'Poonam')).toBeVisible();
});

test('a drag brings the next month into view before the finger lifts', async ({ page }) => {
  await getButton(page, /^Friday, 8 August/).hover();
  await page.mouse.down();

  await page.mouse.move(80, 400, { steps: 16 });

  await expect(page.getByLabel(/^Monday, 1 September/)).toBeInViewport();
});
