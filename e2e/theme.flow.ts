import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';
import { openApp, openFromMore, openTab, pressButton, selectOption } from './support/app';

const MAX_DARK_BRIGHTNESS = 70;
const MORE_ROWS = [
  /^Times/,
  /^Festivals/,
  /^Date converter/,
  /^Fire temples/,
  /^Your city/,
  /^Notifications/,
  /^Account/,
  /^Backup/,
  /^About/,
];

/** Returns the mean grey level of the screen, from 0 to 255. */
async function measureBrightness(page: Page) {
  const pixels = await sharp(await page.screenshot())
    .greyscale()
    .raw()
    .toBuffer();
  return pixels.reduce((sum, level) => sum + level, 0) / pixels.length;
}

test('acceptance check 12: the dark theme applies to every tab and settings screen', async ({ page }) => {
  await openApp(page);
  expect(await measureBrightness(page)).toBeGreaterThan(MAX_DARK_BRIGHTNESS);

  await openFromMore(page, /^Theme/);
  await selectOption(page, 'Dark');

  for (const tabName of ['Today', 'Calendar', 'Agenda', 'Prayers', 'More']) {
    await openTab(page, tabName);
    expect(await measureBrightness(page), tabName).toBeLessThan(MAX_DARK_BRIGHTNESS);
  }
  for (const buttonName of [...MORE_ROWS, /^Search$/]) {
    await pressButton(page, buttonName);
    expect(await measureBrightness(page), buttonName.source).toBeLessThan(MAX_DARK_BRIGHTNESS);
    await pressButton(page, 'Back');
  }
});
