import { expect, test } from '@playwright/test';
import { buildEvent } from '../dev/sampleEvents';
import {
  getButton,
  getVisibleText,
  openApp,
  openFromMore,
  openTab,
  pressButton,
  selectOption,
} from './support/app';

const events = [buildEvent({ title: 'Freny', date: '2023-08-21', repeat: 'yearlyParsi' })];

test('loads dates beyond 90 days on scroll', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Agenda');
  await getButton(page, /^Navroze/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getButton(page, /^Tir Parab/)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('lists a Roj birthday once, and its next year on request', async ({ page }) => {
  await openApp(page, { events });
  await openTab(page, 'Agenda');
  await selectOption(page, 'Mine');
  await expect(getButton(page, /^Freny/)).toHaveCount(1);

  await pressButton(page, 'Show later dates');

  await expect(getButton(page, /^Freny/)).toHaveText([/turns 1/, /turns 2/]);
});

test('moves the festivals and no personal event when the reckoning changes', async ({ page }) => {
  await openApp(page, { events });
  await openFromMore(page, /^Reckoning/);
  await selectOption(page, /^Kadmi/);

  await openTab(page, 'Agenda');
  await expect(getButton(page, /^Ardibehesht Parab/)).toBeInViewport();
  await expect(getButton(page, /^Navroze/)).toHaveCount(0);

  await selectOption(page, 'Mine');
  await expect(getVisibleText(page, 'Tue, 20 Aug')).toBeVisible();
});

test('returns to today from far down the list', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Agenda');
  await getButton(page, /^Navroze/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getButton(page, 'Back to today')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });

  await pressButton(page, 'Back to today');

  await expect(getVisibleText(page, 'Thu, 15 Aug')).toBeInViewport();
});
