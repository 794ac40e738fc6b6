import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openApp, openFromMore, pressButton, selectOption } from './support/app';
import { enterText, pickFieldValue, selectFieldOption } from './support/events';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openFromMore(page, /^Date converter/);
});

test('converts a birth before sunrise and saves it as an event', async ({ page }) => {
  await pickFieldValue(page, 'Date', '1980-07-16');
  await page.getByRole('switch', { name: 'Before sunrise' }).click();
  await expect(page.getByRole('radio', { name: /Shenshai/ })).toContainText('Roj Din, Mah Bahman');

  await pressButton(page, 'Save as event');
  await enterText(page, 'Title', 'Freny');
  await pressButton(page, 'Save');

  await expect(getButton(page, /Roj birthday · turns 45/)).toContainText('4 Jul 2025');
});

test('finds the date of a Roj and Mah in a given year', async ({ page }) => {
  await selectOption(page, 'Roj to date');
  await selectFieldOption(page, 'Roj', 'Ardibehesht');
  await selectFieldOption(page, 'Mah', 'Aspandarmad');

  await enterText(page, 'Year', '1338');

  await expect(getVisibleText(page, 'Sunday, 27 July 1969')).toBeVisible();
});
