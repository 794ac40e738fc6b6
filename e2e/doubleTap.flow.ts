import { expect, test } from '@playwright/test';
import { getButton, openApp } from './support/app';
import { startEvent } from './support/events';
import { openSearchResult } from './support/search';

test('removes one of two reminders with a double tap', async ({ page }) => {
  await openApp(page);
  await startEvent(page, 'Meher');
  const removeButtons = getButton(page, /^Remove reminder/);

  await removeButtons.first().dblclick();

  await expect(removeButtons).toHaveCount(1);
});

test('counts both taps of a double tap on the prayer counter', async ({ page }) => {
  await openApp(page);
  await openSearchResult(page, 'journey', /21 times/);

  await getButton(page, /^0 of 21/).dblclick();

  await expect(getButton(page, /^2 of 21/)).toBeVisible();
});
