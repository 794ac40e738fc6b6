import { buildEvent, buildSampleEvents } from '../dev/sampleEvents';
import { TROMSO } from '../tests/support/cities';
import { getButton, pressButton } from './support/app';
import { defineScene } from './support/scenes';

const LONGEST_TITLE = 'Ervad Jamshedji Kaikhushru Sorabji Dastur Meherjirana of Navsari and Udvada Gaam';

defineScene('today', { events: buildSampleEvents(1000) });

defineScene('today-longest-names', { now: '2024-08-13T21:00+05:30' });

defineScene('today-before-sunrise', { now: '2024-08-15T05:00+05:30', settings: { hasChosenCity: false } });

defineScene('today-gujarati', { now: '2024-09-16T21:00+05:30', settings: { nameScript: 'gujarati' } });

defineScene('today-polar', { now: '2026-12-21T12:00+01:00', settings: { city: TROMSO } });

defineScene(
  'today-poonam',
  { now: '2024-08-20T03:00+05:30', events: [buildEvent({ date: '2023-08-20' })] },
  page => getButton(page, /Rustom/).scrollIntoViewIfNeeded(),
);

defineScene('today-empty', {}, page => getButton(page, 'Today’s prayer').scrollIntoViewIfNeeded());

defineScene(
  'today-events',
  { events: [buildEvent({ title: LONGEST_TITLE, date: '1964-09-03' }), ...buildSampleEvents(9)] },
  page => getButton(page, /Ervad/).scrollIntoViewIfNeeded(),
);

defineScene('today-share', { now: '2024-08-27T17:00+05:30' }, page => pressButton(page, 'Share today'));

defineScene('wishes', { events: [buildEvent({ title: LONGEST_TITLE, date: '1964-09-03' })] }, async page => {
  await pressButton(page, /Ervad/);
  await pressButton(page, 'Send wishes');
});
