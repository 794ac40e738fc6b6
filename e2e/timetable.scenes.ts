import { LONDON } from '../tests/support/cities';
import { buildAgiaryTimetable } from '../tests/support/timetables';
import { openFromMore } from './support/app';
import { defineScene } from './support/scenes';

const timetable = buildAgiaryTimetable(LONDON, {
  uzirinMinuteOfDay: 16 * 60,
  aiwisruthremMinutesAfterSunset: 0,
});

defineScene('timetable', {}, page => openFromMore(page, /^Geh timetable/));

defineScene(
  'timetable-agiary',
  { now: '2026-12-12T10:00Z', settings: { city: LONDON, timetable } },
  async page => {
    await openFromMore(page, /^Geh timetable/);
    await page.getByText('Your Agiary in London').evaluate(heading => heading.scrollIntoView());
  },
);
