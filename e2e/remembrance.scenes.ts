import type { Page } from '@playwright/test';
import { buildEvent } from '../dev/sampleEvents';
import { getButton, openFromMore, pressButton, selectOption } from './support/app';
import { enterText, openEvent, pickFieldValue, startEvent } from './support/events';
import { defineScene } from './support/scenes';

const EVENT = buildEvent({
  type: 'remembrance',
  title: 'Homi Daruwalla',
  date: '2024-08-08',
  isBeforeSunrise: true,
  observanceDateOverrides: { dasmu: '2024-08-17' },
});
const RECENT_EVENT = buildEvent({
  type: 'remembrance',
  title: 'Homi Daruwalla',
  date: '2024-08-14',
  ceremonyDetails: {
    paidust: { date: '2024-08-15', time: '15:45', place: 'Doongerwadi, Bennett Bungli 5' },
    uthamna: { time: '15:40' },
  },
});
const GATHA_EVENT = buildEvent({ type: 'remembrance', title: 'હોમાય દારૂવાલા', date: '2024-08-13' });

defineScene('remembrance-editor', {}, async page => {
  await startEvent(page, EVENT.title);
  await selectOption(page, 'Remembrance');
  await pressButton(page, 'Save');
});

defineScene('remembrance', { events: [EVENT] }, page => openEvent(page, EVENT));

async function startRemembrance(page: Page) {
  await openFromMore(page, /^When someone has passed away/);
  await enterText(page, 'Their name', RECENT_EVENT.title);
  await pickFieldValue(page, 'Date of passing', RECENT_EVENT.date);
}

defineScene('remembrance-start', {}, startRemembrance);

defineScene('remembrance-confirm', {}, async page => {
  await startRemembrance(page);
  await selectOption(page, 'No');
  await pressButton(page, 'Continue');
});

defineScene('remembrance-first-days', { events: [RECENT_EVENT] }, page => openEvent(page, RECENT_EVENT));

defineScene('ceremony', { events: [RECENT_EVENT] }, async page => {
  await openEvent(page, RECENT_EVENT);
  await pressButton(page, /^Paidust/);
});

defineScene('ceremony-edited', { events: [EVENT] }, async page => {
  await openEvent(page, EVENT);
  await pressButton(page, /^Dasmu/);
  await enterText(page, 'Place', 'Wadiaji Atash Behram');
  await getButton(page, /^Restore/).evaluate(element => element.scrollIntoView({ block: 'center' }));
});

defineScene('remembrance-corrected', { events: [EVENT] }, async page => {
  await openEvent(page, EVENT);
  await pressButton(page, 'Edit');
  await pickFieldValue(page, 'Date of passing', '2023-08-08');
  await pressButton(page, 'Save');
});

defineScene('remembrance-gatha', { events: [GATHA_EVENT], settings: { nameScript: 'gujarati' } }, page =>
  openEvent(page, GATHA_EVENT),
);
