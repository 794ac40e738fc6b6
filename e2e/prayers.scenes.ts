import { expect, type Locator, type Page } from '@playwright/test';
import { TROMSO } from '../tests/support/cities';
import { getButton, getVisibleText, openTab, pressButton } from './support/app';
import { defineScene } from './support/scenes';

async function openPrayer(page: Page, name: RegExp) {
  await openTab(page, 'Prayers');
  await getButton(page, name).first().click();
}

async function scrollToTopEdge(locator: Locator) {
  await locator.evaluate(element => element.scrollIntoView());
}

async function countJourneyPrayer(page: Page, tapCount: number) {
  await openPrayer(page, /for a journey/);
  for (let index = 0; index < tapCount; index++) {
    await pressButton(page, /Tap after each one/);
  }
  await expect(getVisibleText(page, `${tapCount} of 21`)).toBeVisible();
}

defineScene('prayers', {}, page => openTab(page, 'Prayers'));

defineScene('prayers-longest-names', { now: '2024-08-29T21:00:00+05:30' }, page => openTab(page, 'Prayers'));

defineScene(
  'prayers-gatha-gujarati',
  { now: '2025-08-13T14:00:00+05:30', settings: { nameScript: 'gujarati' } },
  page => openTab(page, 'Prayers'),
);

defineScene('prayers-polar-day', { now: '2026-06-21T12:00:00+02:00', settings: { city: TROMSO } }, page =>
  openTab(page, 'Prayers'),
);

defineScene('prayers-occasions', {}, async page => {
  await openTab(page, 'Prayers');
  await scrollToTopEdge(getVisibleText(page, 'Work and travel'));
});

defineScene('prayers-omitted', {}, async page => {
  await openTab(page, 'Prayers');
  // The footer moves down until the list has rendered its last group.
  await expect(async () => {
    await scrollToTopEdge(getVisibleText(page, 'Other Nirangs and prayers'));
    await expect(getButton(page, /^Roj Aneran invocation/)).toBeAttached({ timeout: 500 });
  }).toPass();
  await scrollToTopEdge(getVisibleText(page, 'Other Nirangs and prayers'));
});

defineScene('reader-kusti', {}, page => openPrayer(page, /^Kusti prayers/));

defineScene('reader-invocation', {}, page => openPrayer(page, /^Roj Hormazd invocation/));

defineScene('reader-counted-prayer', {}, async page => {
  await openPrayer(page, /^Kusti prayers/);
  await pressButton(page, 'Yatha Ahu Vairyo (2)');
  await scrollToTopEdge(getVisibleText(page, 'Staomi ashem.'));
});

defineScene(
  'reader-largest-text',
  { now: '2024-08-15T21:00:00+05:30', settings: { readerTextScale: 1.8 } },
  page => openPrayer(page, /^Aiwisruthrem Geh dedication/),
);

defineScene('reader-counter', {}, page => countJourneyPrayer(page, 8));

defineScene('reader-counter-complete', {}, page => countJourneyPrayer(page, 21));

defineScene('reader-referenced-text', {}, async page => {
  await openPrayer(page, /^Sarosh Baj/);
  await scrollToTopEdge(getButton(page, 'Ashem Vohu (3)'));
});
