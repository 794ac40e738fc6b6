import { getMaxTitleScale } from './metrics';

test.each([
  ['Khordad Sal', 2],
  ['Aiwisruthrem', 1.7],
  ['Hamaspathmaidyem Gahambar', 1.4],
  ['અઈવીસ્ત્રુથ્રેમ', 2],
])('the row title %s grows to a font scale of %d', (title, expectedScale) => {
  expect(getMaxTitleScale(title)).toBe(expectedScale);
});
