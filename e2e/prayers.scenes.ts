import { expect, type Page } from '@playwright/test';
import { HOUR_MS } from '../src/features/calendar/durations';
import { TROMSO } from '../tests/support/cities';
import { getVisibleText, openTab, pressButton, selectOption } from './support/app';
import { defineScene } from './support/scenes';

const EVENING = '2024-08-19T21:00:00+05:30';

/** Opens the Prayers tab and presses each of `buttonNames`. */
async function openFromPrayers(page: Page, ...buttonNames: (string | RegExp)[]) {
  await openTab(page, 'Prayers');
  for (const name of buttonNames) {
    await pressButton(page, name);
  }
}

async function jumpToEntry(page: Page, name: string) {
  await pressButton(page, /^Contents/);
  await selectOption(page, name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function scrollToText(page: Page, text: string) {
  await getVisibleText(page, text).evaluate(element => element.scrollIntoView());
}

defineScene('prayers', {}, page => openTab(page, 'Prayers'));

defineScene('prayers-resume', { now: EVENING }, async page => {
  await openFromPrayers(page, /^Kusti prayers/, 'Add to favourites');
  await jumpToEntry(page, 'Jasa Me Avanghe Mazda');
  await pressButton(page, 'Back');
  await openFromPrayers(page, /^Roj Aspandarmad invocation/, 'Back', 'Pray now');
  await jumpToEntry(page, 'Sarosh Yasht Vadi');
  await pressButton(page, 'Back');
});

defineScene('prayers-occasions', { now: EVENING }, async page => {
  await openTab(page, 'Prayers');
  await scrollToText(page, 'Nirangs and prayers by occasion');
});

defineScene('prayers-occasion', {}, page => openFromPrayers(page, 'Lamp and worship'));

defineScene('prayers-own-empty', {}, page => openFromPrayers(page, 'My prayers'));

defineScene('prayers-editor', {}, page => openFromPrayers(page, 'Sleep', 'Add your own prayer', 'Save'));

defineScene('prayers-choices', { now: EVENING }, page => openFromPrayers(page, 'Choose prayers'));

defineScene('pray-now', {}, page => openFromPrayers(page, 'Pray now'));

defineScene('pray-now-contents', { now: EVENING }, page => openFromPrayers(page, 'Pray now', /^Contents/));

defineScene('pray-now-from-book', { now: EVENING }, async page => {
  await openFromPrayers(page, 'Pray now');
  await jumpToEntry(page, 'Nirang of the Sarosh Yasht Vadi');
});

defineScene('pray-now-expired', { now: EVENING }, async page => {
  await openFromPrayers(page, 'Pray now');
  await jumpToEntry(page, 'Doa Tandorosti');
  await page.evaluate(durationMs => window.divo.fakes.clock.advanceBy(durationMs), 5 * HOUR_MS);
  await scrollToText(page, 'Mah Bokhtar Niyayesh');
});

defineScene('pray-now-polar-day', { now: '2026-06-21T12:00:00+02:00', settings: { city: TROMSO } }, page =>
  openFromPrayers(page, 'Pray now'),
);

defineScene('reader-names', { settings: { prayerScript: 'gujarati' } }, async page => {
  await openFromPrayers(page, 'Illness', /^Doa Tandorosti/);
  await jumpToEntry(page, 'Passage 3');
});

defineScene('reader-undertone', {}, async page => {
  await openFromPrayers(page, 'Illness', /^Hom Yasht/);
  await jumpToEntry(page, 'Passage 15');
});

defineScene('reader-largest-text', { settings: { readerTextScale: 1.8 } }, async page => {
  await openFromPrayers(page, 'Everyday prayers', /^Jasa Me Avanghe Mazda The declaration/);
  await jumpToEntry(page, 'Passage 4');
});

defineScene('reader-counter', {}, page =>
  openFromPrayers(page, 'Leaving home and travel', /for a journey/, /Tap after each one/),
);

defineScene('reader-counter-complete', {}, page =>
  openFromPrayers(page, 'Work', /before business/, /Tap after each one/),
);
