import { searchWords } from './textIndex';

test.each([
  ['rustam mistry', 'low', ['rustam AND mistry']],
  ['rustam uncle', 'low', ['rustam AND uncle', 'rustam']],
  ['rustam mistry', 'high', ['rustam AND mistry', 'rustam OR mistry']],
  ['rustam uncle', 'high', ['rustam']],
])('with no match for "%s" at a %s tolerance, searches for %j', (query, tolerance, expectedQueries) => {
  const search = jest.fn(() => []);

  searchWords(query, tolerance, search);

  expect(search.mock.calls.map(([{ terms, operator }]) => terms.join(` ${operator} `))).toEqual(
    expectedQueries,
  );
});
