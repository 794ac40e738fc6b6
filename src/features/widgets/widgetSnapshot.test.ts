import { ENGLISH } from '../../../tests/support/translators';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { computeSunTimes } from '../times/sunTimes';
import { parseWidgetContent } from './widgetSnapshot';
import { buildWidgetTimeline } from './widgetTimeline';

describe('parseWidgetContent', () => {
  const snapshot = buildWidgetTimeline({
    ...DEFAULT_SETTINGS,
    today: '2024-08-08',
    events: [],
    deviceTimeZone: 'Asia/Kolkata',
    hourFormat: '12h',
    getSunTimes: computeSunTimes,
    t: ENGLISH,
  });
  const snapshotText = JSON.stringify(snapshot);
  const { startMs } = snapshot.todayEntries[0];

  test('reads the last instant of the 60th day ahead', () => {
    const content = parseWidgetContent(snapshotText, Date.parse('2024-10-07T23:59:59.999+05:30'));

    expect(content.todayEntry).toEqual(snapshot.todayEntries.at(-1));
  });

  test.each([
    ['before the first entry', startMs - 1],
    ['at expiry', snapshot.expiresAtMs],
  ])('returns null %s', (_, instantMs) => {
    expect(parseWidgetContent(snapshotText, instantMs)).toBeNull();
  });

  test.each([
    ['no text', null],
    ['truncated text', snapshotText.slice(0, 5000)],
    ['no lists', JSON.stringify({ version: snapshot.version, labels: snapshot.labels })],
    ['no labels', JSON.stringify({ ...snapshot, labels: undefined })],
    ['a newer version', JSON.stringify({ ...snapshot, version: snapshot.version + 1 })],
    ['a missing field', snapshotText.replace('"dayName"', '"name"')],
  ])('returns null for %s', (_, text) => {
    expect(parseWidgetContent(text, startMs)).toBeNull();
  });
});
