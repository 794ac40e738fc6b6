import { ENGLISH } from '../../../tests/support/translators';
import { createTranslator } from '../../i18n/translator';
import { formatDate } from './dateFormat';

test('takes the names and the pattern from the translator of each call', () => {
  const dates = {
    months: { august: 'ઑગસ્ટ' },
    weekdays: { thursday: 'ગુરુવાર' },
    patterns: { full: 'D MMMM YYYY, dddd' },
  };
  const otherTranslator = createTranslator({ language: 'en', nameScript: 'english' }, { dates });

  const texts = [ENGLISH, otherTranslator, ENGLISH].map(t => formatDate('2024-08-15', 'full', t));

  expect(texts).toEqual(['Thursday, 15 August 2024', '15 ઑગસ્ટ 2024, ગુરુવાર', 'Thursday, 15 August 2024']);
});
