import { openFromMore, pressButton, selectOption } from './support/app';
import { defineScene } from './support/scenes';
import { openSearchResult } from './support/search';

const DURING_MUKTAD = { now: '2024-08-07T10:00:00+05:30' };

defineScene('festivals', DURING_MUKTAD, page => openFromMore(page, /^Festivals/));

defineScene('festivals-roj-gujarati', { settings: { nameScript: 'gujarati' } }, async page => {
  await openFromMore(page, /^Festivals/);
  await selectOption(page, 'The 30 Roj');
});

defineScene('festival-detail', {}, page => openSearchResult(page, 'avan parab', /Avan nu Parab/));

defineScene('festival-detail-under-way', DURING_MUKTAD, page =>
  openSearchResult(page, 'muktad', /Aug Muktad/),
);

defineScene('festival-detail-long-name', DURING_MUKTAD, page =>
  openSearchResult(page, 'hamaspath', /Hamaspathmaidyem/),
);

defineScene('festival-detail-unknown', {}, page =>
  page.evaluate(() => window.divo.fakes.links.emit('divo://festival/unknown')),
);

defineScene('roj-detail', { now: '2024-08-19T10:00:00+05:30' }, page => pressButton(page, /YZ$/));

defineScene('roj-detail-salgreh', { now: '2024-08-24T10:00:00+05:30' }, async page => {
  await pressButton(page, /YZ$/);
  await page.getByRole('heading', { name: 'Prayers' }).evaluate(heading => heading.scrollIntoView());
});

defineScene('roj-detail-gatha', { now: '2024-08-13T10:00:00+05:30' }, page => pressButton(page, /YZ$/));

defineScene(
  'roj-detail-leap-day-gujarati',
  { now: '2024-03-20T10:00:00+05:30', settings: { reckoning: 'fasli', nameScript: 'gujarati' } },
  page => pressButton(page, /YZ$/),
);
