import { isDeepEqual } from './objects';

test.each([
  [{ first: 1, second: 2 }, { second: 2, first: 1 }, true],
  [{ outer: { inner: [1] } }, { outer: { inner: [1] } }, true],
  [{ outer: { inner: [1] } }, { outer: { inner: [2] } }, false],
  [{ first: 1 }, { first: 1, second: null }, false],
  [[1, 2], [2, 1], false],
  [[1], [1, 2], false],
  [{}, null, false],
  [{}, [], false],
])('isDeepEqual(%j, %j) is %s', (first, second, expectedResult) => {
  expect(isDeepEqual(first, second)).toBe(expectedResult);
});
