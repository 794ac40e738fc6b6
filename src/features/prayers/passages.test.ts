import { listPassages } from './passages';
import { getPrayer } from './prayerCatalog';

const GAH_INSTRUCTION = 'Recite the dedication of the present Geh';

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
  expect(parseBody('[Recite three times]')).toEqual([
    { kind: 'instruction', instruction: 'Recite three times' },
  ]);
});

test('attaches the full text to a counted prayer', () => {
  expect(parseBody('Ashem Vohu (3)')).toEqual([
    {
      kind: 'counted',
      title: 'Ashem Vohu',
      repetitionCount: 3,
      lines: ['Ashem vohu vahishtem asti,', 'ushta asti, ushta ahmai,', 'hyat ashai vahishtai ashem.'],
    },
  ]);
});

test('replaces a reference with the whole referenced text', () => {
  const [reference] = parseBody('[Recite Hazangrem]');

  expect(reference.passages).toEqual(listPassages(getPrayer('hazangrem')));
});

test('omits the Ashem Vohu of a referenced text when the instruction says so', () => {
  const [reference] = parseBody('[Recite Kem Na Mazda, without its Ashem Vohu]');

  expect(reference.passages.at(-1).lines).toEqual(['Nemascha ya Armaitish izhacha.']);
});

test('replaces the Gah instruction with the dedication of gahId', () => {
  const [reference] = parseBody(`[${GAH_INSTRUCTION}]`, 'uzirin');

  expect(reference.text.id).toBe('gah-uzirin');
});

test('keeps the Gah instruction when gahId is undefined', () => {
  expect(parseBody(`[${GAH_INSTRUCTION}]`, undefined)).toEqual([
    { kind: 'instruction', instruction: GAH_INSTRUCTION },
  ]);
});
