import { buildSampleEvents } from '../dev/sampleEvents';
import { openFromMore, selectOption } from './support/app';
import { defineScene } from './support/scenes';

defineScene('print', { events: buildSampleEvents(3) }, async page => {
  await openFromMore(page, /^Print a calendar/);
  await selectOption(page, 'Parsi year');
});
