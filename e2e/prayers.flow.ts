import { expect, test, type Page } from '@playwright/test';
import { hyphenateText } from '../src/features/prayers/hyphenation';
import { convertScript } from '../src/features/prayers/prayerScript';
import { getTextStyle } from '../src/theme/typography';
import { PRAYER_SCRIPTS } from '../src/types/prayer';
import { listVocabulary } from '../tests/support/prayers';
import { getButton, getVisibleText, openApp, openTab, pressButton, selectOption } from './support/app';

/** The reader's line width on a screen that is 320 wide, and its largest font size. */
const NARROWEST_LINE_WIDTH = 280;
const LARGEST_FONT_SIZE = 39.6;

/** Longer than a list needs to scroll to its row and report the position. */
const POSITION_DELAY_MS = 700;

/** Returns the key of the top row on the screen. */
async function readRowKey(page: Page) {
  await page.waitForTimeout(POSITION_DELAY_MS);
  return page.evaluate(() => window.divo.runtime.bookmarkStore.getState().bookmarks[0]?.rowKey);
}

async function scrollIntoMeherNiyayesh(page: Page) {
  await pressButton(page, 'Pray now');
  await pressButton(page, /^Contents/);
  await selectOption(page, 'Meher Niyayesh');
  await page.getByRole('heading', { name: 'Meher Niyayesh' }).hover();
  await page.mouse.wheel(0, 1000);
  await expect.poll(() => readRowKey(page)).toMatch(/^niyayesh-meher:0:\d\d$/);
  return readRowKey(page);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Prayers');
});

test('keeps the position when the text size and the script change', async ({ page }) => {
  const rowKey = await scrollIntoMeherNiyayesh(page);

  await pressButton(page, 'Larger text');
  await pressButton(page, 'Larger text');
  await pressButton(page, 'Prayer script');
  await selectOption(page, 'Gujarati');

  await expect.poll(() => readRowKey(page)).toBe(rowKey);
});

test('keeps the position when an earlier prayer is left out', async ({ page }) => {
  const rowKey = await scrollIntoMeherNiyayesh(page);

  await pressButton(page, 'Choose prayers');
  await page.getByRole('switch', { name: 'Sarosh Baj' }).click();
  await pressButton(page, 'Back');

  await expect.poll(() => readRowKey(page)).toBe(rowKey);
});

test('resumes at the same line after a reload', async ({ page }) => {
  await scrollIntoMeherNiyayesh(page);

  await page.reload();
  await openTab(page, 'Prayers');
  await pressButton(page, 'Continue');

  await expect(getVisibleText(page, 'pa se gavashni pa patet hom.')).toBeInViewport();
});

test('marks the daily prayers as finished at their end', async ({ page }) => {
  await pressButton(page, 'Pray now');
  await pressButton(page, /^Contents/);
  await selectOption(page, 'Doa Tandorosti');
  await page.getByRole('heading', { name: 'Doa Tandorosti' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100', { timeout: 500 });
  }).toPass();
  await pressButton(page, 'Done');

  await expect(getButton(page, 'Pray again')).toBeVisible();
});

test('counts 21 recitations for a journey', async ({ page }) => {
  await pressButton(page, 'Leaving home and travel');
  await pressButton(page, /for a journey/);

  for (let count = 0; count < 21; count++) {
    await pressButton(page, new RegExp(`^${count} of 21`));
  }

  await expect(getVisibleText(page, 'Complete')).toBeVisible();
});

test('every hyphenated word fits the narrowest line, as the fonts draw it', async ({ page }) => {
  const parts = PRAYER_SCRIPTS.flatMap(script => listVocabulary().map(word => convertScript(word, script)))
    .flatMap(word => hyphenateText(word, NARROWEST_LINE_WIDTH / LARGEST_FONT_SIZE).split('\n'))
    .map(text => ({ text, font: `${LARGEST_FONT_SIZE}px ${getTextStyle('prayer', text).fontFamily}` }));

  const widths = await page.evaluate(async partsJson => {
    const textParts: typeof parts = JSON.parse(partsJson);
    await Promise.all([...new Set(textParts.map(({ font }) => font))].map(font => document.fonts.load(font)));
    const context = document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
    return textParts.map(({ text, font }) => Object.assign(context, { font }).measureText(text).width);
  }, JSON.stringify(parts));

  expect(parts.filter((_, index) => (widths[index] ?? Infinity) > NARROWEST_LINE_WIDTH)).toEqual([]);
});
