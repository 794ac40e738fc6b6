import { listPassages } from './passages';
import { getPrayer, getPrayerText } from './prayerCatalog';

function parseBody(body, gahId) {
  return listPassages({ texts: [{ body }] }, gahId);
}

test('splits a body into verses at empty lines', () => {
  expect(parseBody('one\ntwo\n\nthree')).toEqual([
    { kind: 'verse', lines: ['one', 'two'] },
    { kind: 'verse', lines: ['three'] },
  ]);
});

test('parses a paragraph in square brackets as an instruction', () => {
  expect(parseBody('[threeTimes]')).toEqual([{ kind: 'instruction', id: 'threeTimes' }]);
});

test('attaches the full text to a counted prayer', () => {
  expect(parseBody('ashem-vohu (3)')).toEqual([
    {
      kind: 'counted',
      text: getPrayerText('ashem-vohu'),
      repetitionCount: 3,
      lines: ['Ashem vohu vahishtem asti,', 'ushta asti, ushta ahmai,', 'hyat ashai vahishtai ashem.'],
    },
  ]);
});

test('replaces a reference with the whole referenced text', () => {
  const [reference] = parseBody('[include hazangrem]');

  expect(reference.passages).toEqual(listPassages(getPrayer('hazangrem')));
});

test('omits the Ashem Vohu of a referenced text when the instruction says so', () => {
  const [reference] = parseBody('[include kem-na-mazda without ashem-vohu]');

  expect(reference.passages.at(-1).lines).toEqual(['Nemascha ya Armaitish izhacha.']);
});

test('replaces the Gah instruction with the dedication of gahId', () => {
  const [reference] = parseBody('[gahDedication]', 'uzirin');

  expect(reference.text.id).toBe('gah-uzirin');
});

test('keeps the Gah instruction when gahId is undefined', () => {
  expect(parseBody('[gahDedication]', undefined)).toEqual([{ kind: 'instruction', id: 'gahDedication' }]);
});
