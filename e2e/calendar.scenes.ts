import type { Page } from '@playwright/test';
import { buildSampleEvents } from '../dev/sampleEvents';
import { openTab, pressButton, selectOption } from './support/app';
import { defineScene } from './support/scenes';

const events = buildSampleEvents(60);

async function pressInCalendar(page: Page, name: RegExp) {
  await openTab(page, 'Calendar');
  // Large text opens the week view.
  await selectOption(page, 'Month');
  await pressButton(page, name);
}

defineScene('calendar', { events }, page => openTab(page, 'Calendar'));

defineScene(
  'calendar-gujarati',
  { now: '2024-09-16T10:00+05:30', settings: { nameScript: 'gujarati' }, events: buildSampleEvents(1000) },
  page => openTab(page, 'Calendar'),
);

defineScene('calendar-week', { events: buildSampleEvents(1000) }, async page => {
  await openTab(page, 'Calendar');
  await selectOption(page, 'Week');
});

defineScene('calendar-month-sheet', {}, page => pressInCalendar(page, /^August 2024/));

defineScene('day-detail', { events: buildSampleEvents(1000) }, page =>
  pressInCalendar(page, /^Tuesday, 13 August/),
);

defineScene('day-detail-empty', {}, page => pressInCalendar(page, /^Monday, 19 August/));
