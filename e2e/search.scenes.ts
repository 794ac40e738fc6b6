import { buildEvent, buildSampleEvents } from '../dev/sampleEvents';
import { defineScene } from './support/scenes';
import { openSearch } from './support/search';

defineScene('search', {}, page => openSearch(page, ''));

defineScene('search-results', { events: [buildEvent({ title: 'Meher Daruwalla' })] }, page =>
  openSearch(page, 'meher'),
);

defineScene('search-many-events', { events: buildSampleEvents(100) }, page => openSearch(page, 'rustam'));

defineScene('search-omitted-prayers', {}, page => openSearch(page, 'nirang'));

defineScene('search-moon', {}, page => openSearch(page, 'amas'));

defineScene('search-no-results', {}, page => openSearch(page, 'qqqqqq'));
