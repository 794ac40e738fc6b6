import { getTextStyle, typography } from './typography';

test.each(Object.keys(typography))(
  'Gujarati text in the %s variant has room for its vowel signs',
  variant => {
    const { fontSize, lineHeight } = getTextStyle(variant, 'અર્દીબહેશ્ત');

    expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.4);
  },
);

test.each([
  ['Ardibehesht', 15],
  ['અર્દીબહેશ્ત', 19],
])('%s at a font size of 13 and a requested line height of 15 gets %d', (text, expectedLineHeight) => {
  expect(getTextStyle('cell', text, { fontSize: 13, lineHeight: 15 }).lineHeight).toBe(expectedLineHeight);
});
