import { expect, test } from '@playwright/test';
import {
  getButton,
  getVisibleText,
  openApp,
  openFromMore,
  openTab,
  pressButton,
  selectOption,
} from './support/app';
import { enterQuery } from './support/search';

test('puts a followed temple in Agenda, Calendar and the reminders', async ({ page }) => {
  await openApp(page, { now: '2024-09-10T10:00:00+05:30' });
  await openFromMore(page, /^Fire temples/);
  await enterQuery(page, 'anjuman bombay');

  await page.getByRole('switch', { name: 'Anjuman Atash Behram', exact: true }).click();
  await pressButton(page, 'Back');

  for (const tabName of ['Agenda', 'Calendar']) {
    await openTab(page, tabName);
    await expect(getVisibleText(page, 'Anjuman Atash Behram Salgreh')).toBeVisible();
  }
  await expect
    .poll(() => page.evaluate(() => window.divo.fakes.pushGateway.listPending()[0]?.fireAtMs))
    .toBe(Date.parse('2024-09-15T19:00:00+05:30'));
});

test('adds an unlisted Agiary by Roj and Mah', async ({ page }) => {
  await openApp(page);
  await openFromMore(page, /^Fire temples/);

  await enterQuery(page, 'Our Agiary');
  await pressButton(page, 'Add my Agiary');
  await pressButton(page, /^Roj:/);
  await selectOption(page, /Bahman/);
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Next dates')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Our Agiary Roj Bahman, Mah Farvardin Fri, 16 Aug 2024/)).toBeVisible();
});
