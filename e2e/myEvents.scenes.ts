import type { Page } from '@playwright/test';
import { buildEvent, buildSampleEvents } from '../dev/sampleEvents';
import { openFromMore, pressButton } from './support/app';
import { selectFieldOption } from './support/events';
import { defineScene } from './support/scenes';

const events = [
  ...buildSampleEvents(7),
  buildEvent({ title: 'Aban Sodabottleopenerwalla', date: '1951-08-24', repeat: 'yearlyGregorian' }),
  buildEvent({ title: 'Bapaiji', type: 'remembrance', date: '2023-09-02', isYearKnown: false }),
];
const DUPLICATE = buildEvent({
  title: 'Aban’s Birthday',
  date: '2023-08-24',
  repeat: 'yearlyGregorian',
  isYearKnown: false,
});

function openMyEvents(page: Page) {
  return openFromMore(page, /^My events/);
}

defineScene('my-events-empty', {}, openMyEvents);

defineScene('my-events', { events: [...events, DUPLICATE] }, openMyEvents);

defineScene('my-events-next-date', { events }, async page => {
  await openMyEvents(page);
  await selectFieldOption(page, 'Show', 'The departed');
  await selectFieldOption(page, 'Sort by', 'Next date');
});

defineScene('my-events-duplicates', { events: [...events, DUPLICATE] }, async page => {
  await openMyEvents(page);
  await pressButton(page, 'Compare them');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select duplicates');
});

defineScene('my-events-additions', { events }, async page => {
  await openMyEvents(page);
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Add…');
});
