import type { Page } from '@playwright/test';
import { pressButton } from './support/app';
import { startEvent } from './support/events';
import { defineScene } from './support/scenes';

async function pickMonth(page: Page) {
  await startEvent(page, 'Gool Mami');
  await page.getByRole('switch', { name: 'Year not known' }).click();
  await pressButton(page, /^Day and month:/);
  await pressButton(page, 'September');
}

defineScene('editor-no-year-days', {}, pickMonth);

defineScene('editor-no-year', {}, async page => {
  await pickMonth(page);
  await pressButton(page, '12');
});

defineScene('editor-add-another', {}, async page => {
  await pickMonth(page);
  await pressButton(page, '12');
  await pressButton(page, 'Save and add another');
});
