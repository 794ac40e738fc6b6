import type { Page } from '@playwright/test';
import { buildEvent } from '../dev/sampleEvents';
import { getButton, pressButton } from './support/app';
import { openEvent, pickFieldValue, startEvent } from './support/events';
import { setSystemState } from './support/notifications';
import { defineScene } from './support/scenes';

const BIRTHDAY = buildEvent({
  title: 'Freny Mistry',
  date: '1964-09-20',
  repeat: 'yearlyGregorianAndParsi',
  reminders: [780, 0],
});
const NAVJOTE = buildEvent({
  title: 'Navjote of Jehangir and Meherangiz Sodabottleopenerwalla at the Jeejeebhoy Baugs',
  type: 'navjote',
  date: '2025-07-13',
  time: '18:30',
  timeZone: 'America/Los_Angeles',
  repeat: 'none',
  reminders: [10_080, 1440, 60],
  notes: 'Collect the sudreh and kusti on Friday.\nસગનની સેવ',
});
const events = [BIRTHDAY, NAVJOTE];

async function editNavjote(page: Page) {
  await openEvent(page, NAVJOTE);
  await pressButton(page, 'Edit');
  await getButton(page, 'Delete event').scrollIntoViewIfNeeded();
}

defineScene('editor', {}, async page => {
  await startEvent(page, 'Freny Mistry');
  await pickFieldValue(page, 'Date of birth', '1969-07-27');
});

defineScene('editor-roj-error', { settings: { nameScript: 'gujarati' } }, async page => {
  await startEvent(page, '');
  await pressButton(page, 'Enter by Roj and Mah');
  await pressButton(page, 'Save');
});

defineScene('editor-date-removal', { events }, async page => {
  await openEvent(page, BIRTHDAY);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Enter by Roj and Mah');
});

defineScene('editor-discard', {}, async page => {
  await startEvent(page, 'Freny');
  await pressButton(page, 'Cancel');
});

defineScene('editor-end', { events }, editNavjote);

defineScene('editor-delete', { events }, async page => {
  await editNavjote(page);
  await pressButton(page, 'Delete event');
});

defineScene('event', { events }, page => openEvent(page, BIRTHDAY));

defineScene('event-denied', { events }, async page => {
  await setSystemState(page, { permission: 'denied' });
  await openEvent(page, NAVJOTE);
});

defineScene('event-missing', {}, page => openEvent(page, BIRTHDAY));
