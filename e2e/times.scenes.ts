import { TROMSO } from '../tests/support/cities';
import { openFromMore, pickValue, pressButton } from './support/app';
import { defineScene } from './support/scenes';

defineScene('times', { now: '2024-08-15T21:00+05:30' }, page => openFromMore(page, /^Times/));

defineScene('times-choghadiya', {}, async page => {
  await openFromMore(page, /^Times/);
  await page.getByText('Day Choghadiya').evaluate(heading => heading.scrollIntoView());
});

defineScene('times-approximate', { settings: { nameScript: 'gujarati' } }, async page => {
  await openFromMore(page, /^Times/);
  await pressButton(page, /^Thu, 15 Aug/);
  await pickValue(page, '2025-08-13');
});

defineScene('times-polar', { now: '2026-12-21T12:00+01:00', settings: { city: TROMSO } }, page =>
  openFromMore(page, /^Times/),
);

defineScene('times-method', {}, async page => {
  await openFromMore(page, /^Times/);
  await pressButton(page, 'How these are calculated');
});
