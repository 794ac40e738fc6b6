import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import {
  getButton,
  getVisibleText,
  offsetClickTimestamps,
  openApp,
  openFromMore,
  openTab,
  pressButton,
  selectOption,
} from './support/app';

test('acceptance check 1: a fresh install shows Hormazd, Farvardin, 1394 and Navroze', async ({ page }) => {
  await offsetClickTimestamps(page);
  await page.goto('/?now=2024-08-15T10:00+05:30');

  await pressButton(page, 'Choose my city');
  await page.getByRole('searchbox').fill('bombay');
  await pressButton(page, /^Mumbai/);
  await pressButton(page, 'Allow notifications');

  await expect(getVisibleText(page, 'Hormazd')).toBeVisible();
  await expect(getVisibleText(page, 'Mah Farvardin · 1394 YZ')).toBeVisible();
  await expect(getButton(page, /^Navroze/)).toBeVisible();
});

test('changes the Roj when the clock passes sunrise', async ({ page }) => {
  await page.setViewportSize({ width: 1100, height: 900 });
  await openApp(page, { now: '2024-08-15T06:00+05:30' });
  await expect(getVisibleText(page, 'Vahishtoisht')).toBeVisible();

  await pressButton(page, '+1 hour');

  await expect(getVisibleText(page, 'Hormazd')).toBeVisible();
});

test('shows the names in Gujarati after the setting changes', async ({ page }) => {
  await openApp(page);

  await openFromMore(page, /^Roj and Geh names/);
  await selectOption(page, 'Gujarati');
  await openTab(page, 'Today');

  await expect(getVisibleText(page, 'હોરમઝદ')).toBeVisible();
});

test('names the festival in view on a small phone, under the city notice', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openApp(page, { settings: { hasChosenCity: false } });

  await expect(getVisibleText(page, 'Navroze')).toBeInViewport({ ratio: 1 });
});

test('sends wishes as a square image', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Send wishes');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Send this card')]);

  expect(await sharp(await download.path()).metadata()).toMatchObject({
    format: 'png',
    width: 1074,
    height: 1074,
  });
});
