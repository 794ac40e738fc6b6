import { createTapFilter } from './tapFilter';

function filterTaps(...taps) {
  const acceptTap = createTapFilter();
  return taps.map(tap => acceptTap({ timeMs: 0, pageX: 100, pageY: 100, isRepeatable: false, ...tap }));
}

test('rejects the second tap of a double tap', () => {
  expect(filterTaps({}, { timeMs: 450, pageX: 120 })).toEqual([true, false]);
});

test('accepts a later tap at the same position', () => {
  expect(filterTaps({}, { timeMs: 500 })).toEqual([true, true]);
});

test('accepts a quick tap on the next row', () => {
  expect(filterTaps({}, { timeMs: 200, pageY: 160 })).toEqual([true, true]);
});

test('does not extend the interval for a rejected tap', () => {
  expect(filterTaps({}, { timeMs: 400 }, { timeMs: 800 })).toEqual([true, false, true]);
});

test.each([
  [true, true, true],
  [true, false, false],
  [false, true, false],
])(
  'with isRepeatable %s and then %s, returns %s for the second tap',
  (isFirstRepeatable, isRepeatable, expected) => {
    expect(filterTaps({ isRepeatable: isFirstRepeatable }, { timeMs: 100, isRepeatable })).toEqual([
      true,
      expected,
    ]);
  },
);
