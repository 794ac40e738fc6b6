import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { FONT_SCALE, openApp, type AppOptions } from './app';
import { expectNoEnglish, switchToGujarati } from './translation';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];
const LAYOUT_DELAY_MS = 300;

async function saveScreenshots(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `build/screenshots/${name}-${viewport.width}-${colorScheme}.png` });
    }
  }
}

async function checkAccessibility(page: Page, colorScheme: (typeof COLOR_SCHEMES)[number]) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  // The off-screen pages of the calendar are hidden from screen readers, but a browser can still focus them.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .exclude('[data-testid="adjacent-page"]')
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
  expect(seriousViolations, `axe violations in ${colorScheme}`).toEqual([]);
}

/**
 * Declares one state of one screen. `npm run screenshots` captures it. `npm test` checks it with axe in
 * English and the light theme, then in Gujarati and the dark theme, where no English may remain.
 */
export function defineScene(name: string, options: AppOptions, openScene?: (page: Page) => Promise<void>) {
  test(name, async ({ page }, { project }) => {
    await openApp(page, options);
    await openScene?.(page);
    if (project.name === 'screenshots') {
      if (process.env.APP_LANGUAGE === 'gu') {
        await switchToGujarati(page);
      }
      await saveScreenshots(page, FONT_SCALE ? `${name}-x${FONT_SCALE}` : name);
      return;
    }
    await checkAccessibility(page, 'light');
    await switchToGujarati(page);
    await checkAccessibility(page, 'dark');
    await expectNoEnglish(page);
  });
}
