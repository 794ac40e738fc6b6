import { expect, test, type Page } from '@playwright/test';
import { getVisibleText, openApp, pressButton } from './support/app';

function getSlots(page: Page) {
  return page.getByRole('group', { name: /, (Good|Neutral|Bad)/ });
}

test('acceptance check 5: Havan is current at 10:00, and the day slots span sunrise to sunset', async ({
  page,
}) => {
  await openApp(page, { now: '2024-08-15T10:00+05:30' });

  await pressButton(page, /^Havan Geh/);

  await expect(page.getByRole('group', { name: /^Havan/ })).toContainText('Now');
  await expect(getSlots(page).first()).toContainText('6:20 am –');
  await expect(getSlots(page).nth(7)).toContainText('– 7:06 pm');
});

test('acceptance check 6: a Wednesday starts with Labh, marked good', async ({ page }) => {
  await openApp(page, { now: '2024-08-21T10:00+05:30' });

  await pressButton(page, /^Havan Geh/);

  await expect(getSlots(page).first()).toHaveText(/^Labh.*Good$/);
});

test('acceptance check 7: a new city has approximate times while offline', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);

  await pressButton(page, /^City/);
  await pressButton(page, /^Pune/);
  await pressButton(page, /^Havan Geh/);

  await expect(getVisibleText(page, 'Approximate')).toBeVisible();
  await expect(getSlots(page)).toHaveCount(16);
});

test('the Choghadiya card of Today opens Times on the current slot', async ({ page }) => {
  await openApp(page, { now: '2024-08-15T22:00+05:30' });

  await pressButton(page, /Choghadiya/);

  await expect(getSlots(page).filter({ hasText: 'Now' })).toBeInViewport({ ratio: 1 });
});
