import { expect, test, type Page } from '@playwright/test';
import { getButton, getVisibleText, openApp, pressButton } from './support/app';

function openLink(page: Page, url: string) {
  return page.evaluate(link => window.divo.fakes.links.emit(link), url);
}

test.use({ viewport: { width: 320, height: 568 } });

test('a link to another festival shows it from the top', async ({ page }) => {
  await openApp(page);
  await openLink(page, 'divo://festival/navroze');
  await getButton(page, /1398 YZ/).scrollIntoViewIfNeeded();

  await openLink(page, 'divo://festival/khordad-sal');

  await expect(page.getByRole('heading', { name: 'Khordad Sal' })).toBeInViewport();
});

test('a link to Times returns from the Choghadiya to the current Gah', async ({ page }) => {
  await openApp(page);
  await pressButton(page, /Choghadiya/);
  const currentGahLabel = getVisibleText(page, 'Current Geh, until 12:43 pm');
  await expect(currentGahLabel).not.toBeInViewport();

  await openLink(page, 'divo://times');

  await expect(currentGahLabel).toBeInViewport();
});
