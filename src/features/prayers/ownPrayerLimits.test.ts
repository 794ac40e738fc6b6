import { buildLongestOwnPrayers } from '../../../tests/support/prayers';
import { canStoreOwnPrayers } from './ownPrayerLimits';

test.each([
  [96, 'a', true],
  [98, 'a', false],
  [32, 'અ', true],
  [33, 'અ', false],
])('for %d prayers full of "%s", canStoreOwnPrayers returns %s', (prayerCount, letter, expected) => {
  expect(canStoreOwnPrayers(buildLongestOwnPrayers(prayerCount, letter))).toBe(expected);
});
