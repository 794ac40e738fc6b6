import { buildEvent } from '../dev/sampleEvents';
import { getButton, pressButton, selectOption } from './support/app';
import { openEvent, pickFieldValue, startEvent } from './support/events';
import { defineScene } from './support/scenes';

const EVENT = buildEvent({
  type: 'remembrance',
  title: 'Homi Daruwalla',
  date: '2024-08-08',
  isBeforeSunrise: true,
  observanceDateOverrides: { dasmu: '2024-08-17' },
});
const GATHA_EVENT = buildEvent({ type: 'remembrance', title: 'હોમાય દારૂવાલા', date: '2024-08-13' });

defineScene('remembrance-editor', {}, async page => {
  await startEvent(page, EVENT.title);
  await selectOption(page, 'Remembrance');
  await pressButton(page, 'Save');
});

defineScene('remembrance', { events: [EVENT] }, page => openEvent(page, EVENT));

defineScene('remembrance-changed', { events: [EVENT] }, async page => {
  await openEvent(page, EVENT);
  await getButton(page, /^Restore/).scrollIntoViewIfNeeded();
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
