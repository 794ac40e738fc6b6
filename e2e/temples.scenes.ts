import { buildEvent } from '../dev/sampleEvents';
import { openFromMore, pressButton } from './support/app';
import { defineScene } from './support/scenes';
import { enterQuery, openSearchResult } from './support/search';

const OWN_TEMPLE = buildEvent({
  title: 'Guiv Darbe Mehr',
  type: 'custom',
  repeat: 'yearlyParsi',
  isTempleSalgreh: true,
});

defineScene(
  'temples',
  { settings: { followedTempleIds: ['dadyseth-atash-behram-mumbai'] }, events: [OWN_TEMPLE] },
  page => openFromMore(page, /^Fire temples/),
);

defineScene('temples-no-results', {}, async page => {
  await openFromMore(page, /^Fire temples/);
  await enterQuery(page, 'Toronto');
});

defineScene('temple-editor', {}, async page => {
  await openFromMore(page, /^Fire temples/);
  await enterQuery(page, OWN_TEMPLE.title);
  await pressButton(page, 'Add my Agiary');
});

defineScene('temple-detail', {}, page => openSearchResult(page, 'batliwalla tardeo', /Batliwalla/));
