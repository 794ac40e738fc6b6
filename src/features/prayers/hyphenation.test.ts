import { listVocabulary } from '../../../tests/support/prayers';
import { PRAYER_SCRIPTS } from '../../types/prayer';
import { hyphenateText } from './hyphenation';
import { convertScript } from './prayerScript';

/** About the width of a line at the largest text size, on a screen that is 320 wide. */
const NARROW_LINE_EM = 7;

test.each([
  ['before a stop with r', 'fraspāyaokhedhrãm', 'fraspāyao-\nkhedhrãm'],
  ['between digraphs', 'arshukhdhemcha', 'arshukh-\ndhemcha'],
  ['before a consonant with y', 'vārethraghnyotemem', 'vārethragh-\nnyotemem'],
  ['at the hyphen of a compound', 'vouru-gaoyaoitim', 'vouru-\ngaoyaoitim'],
  ['twice', 'hadha-aiwyāonghanem,', 'hadha-\naiwyāon-\nghanem,'],
  ['between Gujarati syllables', 'વારેથ્રઘ્ન્યોતેમેમચ', 'વારેથ્ર-\nઘ્ન્યોતેમેમચ'],
])('breaks a word %s', (_, word, expectedText) => {
  expect(hyphenateText(word, NARROW_LINE_EM)).toBe(expectedText);
});

test('does not break a word that fits a line', () => {
  expect(hyphenateText('Ashem vohu fraspāyaokhedhrãm', 13)).toBe('Ashem vohu fraspāyaokhedhrãm');
});

test.each(['ДлинноеСловоБезПравил', 'ab'.repeat(10_000)])(
  'leaves a run without known syllables to the platform (%#)',
  word => {
    expect(hyphenateText(word, NARROW_LINE_EM)).toBe(word);
  },
);

test.each(PRAYER_SCRIPTS)('changes no letter of any word of the book in %s', script => {
  const removeBreaks = text => text.replace(/-\n?/g, '');
  const words = listVocabulary().map(word => convertScript(word, script));

  const hyphenatedWords = words.map(word => hyphenateText(word, NARROW_LINE_EM));

  expect(hyphenatedWords.map(removeBreaks)).toEqual(words.map(removeBreaks));
});
