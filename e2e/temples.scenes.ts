import { openFromMore } from './support/app';
import { defineScene } from './support/scenes';
import { enterQuery, openSearchResult } from './support/search';

defineScene('temples', { settings: { followedTempleIds: ['dadyseth-atash-behram-mumbai'] } }, page =>
  openFromMore(page, /^Fire temples/),
);

defineScene('temples-no-results', {}, async page => {
  await openFromMore(page, /^Fire temples/);
  await enterQuery(page, 'Toronto');
});

defineScene('temple-detail', {}, page => openSearchResult(page, 'batliwalla tardeo', /Batliwalla/));
