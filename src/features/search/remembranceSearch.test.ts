import { ENGLISH } from '../../../tests/support/translators';
import { searchEverything } from './search';

function getFirstKind(query) {
  return searchEverything(query, null, ENGLISH)[0]?.kind;
}

test.each([
  'funeral',
  'funer',
  'funeral prayers',
  'death',
  'my father died',
  'passed away',
  'last rites',
  'paidast',
  'uthamnu',
  'sachkar',
  'મરણ',
])('"%s" finds the guided start', query => {
  expect(getFirstKind(query)).toBe('remembranceStart');
});

test.each(['naamgrahan', 'nam grahan', 'ancestors'])('"%s" finds the Naamgrahan', query => {
  expect(getFirstKind(query)).toBe('naamgrahan');
});
