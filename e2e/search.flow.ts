import { expect, test } from '@playwright/test';
import { buildEvent, buildSampleEvents } from '../dev/sampleEvents';
import { getButton, getVisibleText, openApp, pressButton } from './support/app';
import { enterQuery, openSearch, openSearchResult } from './support/search';

const RESULT_NAMES_BY_QUERY = {
  navroz: /Navroze The Parsi New Year/,
  papeti: /Pateti/,
  nowruz: /Jamshedi Navroz/,
  gambhar: /Maidyozarem Gahambar/,
  'bahram roj': /Behram Roj For the Yazad/,
  ardibesht: /^Roj Ardibehesht Truth/,
  આદર: /^Roj Adar Fire/,
};

test('finds each entry by another spelling', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Search');

  for (const [query, resultName] of Object.entries(RESULT_NAMES_BY_QUERY)) {
    await enterQuery(page, query);
    await expect(getButton(page, resultName)).toBeInViewport();
  }
});

test('shows the results of a new query from their top', async ({ page }) => {
  await openApp(page);
  await openSearch(page, 'meher');
  await getButton(page, /^Roj Meher Light/).hover();
  // The list grows in batches, so one scroll can stop at its current end.
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getButton(page, /^Roj Meher Light/)).not.toBeInViewport({ timeout: 500 });
  }).toPass();

  await enterQuery(page, 'adar');

  await expect(getButton(page, /^Roj Adar Fire/)).toBeInViewport();
});

test('opens one of 1,000 events by an emoji in its notes', async ({ page }) => {
  const notes = 'Order the 🎂 by Monday';
  await openApp(page, { events: [...buildSampleEvents(999), buildEvent({ title: 'Tehmina', notes })] });

  await openSearchResult(page, '🎂', /Tehmina/);

  await expect(getVisibleText(page, notes)).toBeVisible();
});
