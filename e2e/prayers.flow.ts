import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openApp, openTab, pressButton } from './support/app';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Prayers');
});

test('expands a counted prayer in the Kusti sequence', async ({ page }) => {
  await pressButton(page, /^Kusti prayers/);

  await pressButton(page, 'Yatha Ahu Vairyo (2)');

  await expect(getVisibleText(page, 'yim dregubyo dadat vastarem.')).toBeVisible();
});

test('keeps the text size after a reload', async ({ page }) => {
  const firstLine = getVisibleText(page, 'Ashem vohu vahishtem asti,');
  await pressButton(page, /^Ashem Vohu/);
  await pressButton(page, 'Larger text');
  await expect(firstLine).toHaveCSS('font-size', '26.4px');

  await page.reload();
  await openTab(page, 'Prayers');
  await pressButton(page, /^Ashem Vohu/);

  await expect(firstLine).toHaveCSS('font-size', '26.4px');
});

test('counts 21 recitations for a journey', async ({ page }) => {
  await pressButton(page, /for a journey/);

  for (let count = 0; count < 21; count++) {
    await pressButton(page, new RegExp(`^${count} of 21`));
  }

  await expect(getVisibleText(page, 'Complete')).toBeVisible();
});

test('scrolls to the last Roj invocation and opens it', async ({ page }) => {
  const lastRow = getButton(page, /^Roj Aneran invocation/);
  await getButton(page, /^Kusti prayers/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(lastRow).toBeAttached({ timeout: 500 });
  }).toPass();

  await lastRow.click();

  await expect(getVisibleText(page, 'Chinvat-peretum Mazdadhatam.')).toBeVisible();
});
