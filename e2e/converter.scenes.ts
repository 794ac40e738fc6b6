import type { Page } from '@playwright/test';
import { openFromMore, pressButton, selectOption } from './support/app';
import { enterText, pickFieldValue } from './support/events';
import { defineScene } from './support/scenes';

async function enterYear(page: Page, yearText: string) {
  await openFromMore(page, /^Date converter/);
  await selectOption(page, 'Roj to date');
  await enterText(page, 'Year', yearText);
}

defineScene('converter', {}, async page => {
  await openFromMore(page, /^Date converter/);
  await pickFieldValue(page, 'Date', '1969-07-27');
});

defineScene('converter-kadmi-day', {}, async page => {
  await openFromMore(page, /^Date converter/);
  await selectOption(page, /Kadmi/);
  await pressButton(page, /^15 August 2025/);
});

defineScene('converter-roj', {}, page => enterYear(page, '1964'));

defineScene('converter-error', { settings: { nameScript: 'gujarati' } }, page => enterYear(page, '9999'));
