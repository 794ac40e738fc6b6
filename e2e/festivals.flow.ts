import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openApp, openFromMore, pressButton, selectOption } from './support/app';
import { enterQuery } from './support/search';

test('finds Muktad and shows its next five dates for the selected length', async ({ page }) => {
  await openApp(page, { now: '2024-08-07T10:00:00+05:30' });
  await openFromMore(page, /^Muktad/);
  await selectOption(page, /^18 days/);

  await pressButton(page, /^Festivals/);
  await enterQuery(page, 'mukhtad');
  await pressButton(page, /Muktad.*day 4 of 18/);

  await expect(getButton(page, /YZ$/)).toHaveText([
    /Sun, 4 Aug to Wed, 21 Aug 2024/,
    /2025/,
    /2026/,
    /2027/,
    /2028/,
  ]);
});

test('opens the Roj from Today, and keeps its Salgreh reminder after a reload', async ({ page }) => {
  const salgrehSwitch = page.getByRole('switch', { name: 'Remind me of the Salgreh' });
  await openApp(page);
  await pressButton(page, /YZ$/);
  await expect(getVisibleText(page, 'Dadar Hormazd')).toBeVisible();
  await salgrehSwitch.click();
  await expect(salgrehSwitch).toBeChecked();

  await page.reload();
  await pressButton(page, /YZ$/);

  await expect(salgrehSwitch).toBeChecked();
});
