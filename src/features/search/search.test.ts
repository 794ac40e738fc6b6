import fc from 'fast-check';
import { buildEvent } from '../../../dev/sampleEvents';
import { ENGLISH } from '../../../tests/support/translators';
import { ROJ_NAMES } from '../../data/names';
import { ROJ_CELEBRATIONS } from '../festivals/festivalRules';
import { describeFestival } from '../festivals/festivalText';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { listAlmanacEntries } from './almanacEntries';
import { createEventIndex } from './eventIndex';
import { searchEverything, searchFestivals, searchTemples } from './search';

function searchWithEvents(query, events = []) {
  const eventIndex = createEventIndex(ENGLISH);
  Array.from(eventIndex.indexEvents(events));
  return searchEverything(query, eventIndex, ENGLISH);
}

function listMatchingEvents(query, events) {
  return searchWithEvents(query, events).flatMap(({ event }) => event ?? []);
}

describe('bundled content', () => {
  test.each([
    ['navroz', { festivalId: 'navroze' }],
    ['nowruz', { festivalId: 'navroze' }],
    ['NOWRŪZ', { festivalId: 'navroze' }],
    ['new year', { festivalId: 'navroze' }],
    ['papeti', { festivalId: 'pateti' }],
    ['pateti', { festivalId: 'pateti' }],
    ['"(Pateti)?*', { festivalId: 'pateti' }],
    ['mutkad', { festivalId: 'muktad' }],
    ['jamsh', { festivalId: 'jamshedi-navroz' }],
    ['khordadsal', { festivalId: 'khordad-sal' }],
    ['bahram roj', { festivalId: 'behram-roj' }],
    ['ardibesht parab', { festivalId: 'parab-ardibehesht' }],
    ['ardibesht', { day: { rojIndex: 3 } }],
    ['ardi-behesht', { day: { rojIndex: 3 } }],
    ['dae pa din', { day: { rojIndex: 23 } }],
    ['આદર', { day: { rojIndex: 9 } }],
    ['mithra', { day: { rojIndex: 16 } }],
    ['ahunvad gatha', { day: { gathaIndex: 1 } }],
    ['adar mahino', { mahIndex: 9 }],
    ['ava roj ava mahino', { festivalId: 'parab-avan' }],
    ['zoroaster birthday', { festivalId: 'khordad-sal' }],
    ['behram yasht', { prayer: { id: 'yasht-behram' } }],
    ['atash niyaesh', { prayer: { id: 'niyayesh-atash' } }],
    ['prayer for health', { prayer: { id: 'doa-tandorosti' } }],
    ['wadiaji atashbehram', { temple: { name: 'Wadiaji Atash Behram' } }],
    ['nirang', { prayer: { id: 'nirang-kusti' } }],
    ['kalmo', { prayer: { id: 'din-no-kalmo' } }],
    ['tandarosti', { prayer: { id: 'doa-tandorosti' } }],
    ['tir yasht', { prayer: { id: 'yasht-tir' } }],
    ['gah', { gahId: 'havan' }],
    ['uziran geh', { gahId: 'uzirin' }],
    ['chogadiya', { kind: 'choghadiya' }],
    ['ashem vohu', { prayer: { id: 'ashem-vohu' } }],
    ['Muktad dates', { festivalId: 'muktad' }],
    ['when is muktad in 2027', { festivalId: 'muktad' }],
    ['Muktad flowers', { festivalId: 'muktad' }],
    ['Navroz Mubarak', { festivalId: 'navroze' }],
    ['Nirang for protection', { prayer: { id: 'kem-na-mazda' } }],
    ['d', { kind: 'day' }],
    ['meat', { festivalId: 'an-roja' }],
    ['Amas', { moonDay: 'amas' }],
    ['full moon', { moonDay: 'poonam' }],
    ['udwada', { temple: { name: 'Iranshah Atash Behram' } }],
  ])('ranks first for %s the result %j', (query, expectedResult) => {
    expect(searchWithEvents(query)[0]).toMatchObject(expectedResult);
  });

  test('ranks a Roj above the other days for "roj" with any spelling of its name', () => {
    ROJ_NAMES.forEach(({ english, gujarati, searchAliases }, index) => {
      for (const spelling of [english, gujarati, ...searchAliases]) {
        const { day } = searchWithEvents(`roj ${spelling}`).find(({ kind }) => kind === 'day');

        expect([spelling, day.rojIndex]).toEqual([spelling, index + 1]);
      }
    });
  });

  test('finds all six Gahambars for "gambhar"', () => {
    const festivalIds = searchWithEvents('gambhar').flatMap(({ festivalId }) => festivalId ?? []);

    expect(festivalIds).toEqual(Array(6).fill(expect.stringMatching(/^gahambar-/)));
  });

  test('finds every entry by its name and by each alias', () => {
    for (const { names, aliases, result } of listAlmanacEntries(ENGLISH)) {
      for (const query of [...names, ...aliases]) {
        expect(searchWithEvents(query)).toContainEqual(result);
      }
    }
  });

  test.each(['', '   ', '([*\\', 'qqqqqq', 'constructor', '__proto__'])('finds nothing for %j', query => {
    expect(searchWithEvents(query, [buildEvent()])).toEqual([]);
  });

  test('accepts any text of up to 100 characters', () => {
    const property = fc.property(fc.string({ unit: 'binary', maxLength: 100 }), text => {
      expect(() => searchWithEvents(text, [buildEvent({ notes: text })])).not.toThrow();
    });

    fc.assert(property, { seed: 1394 });
  });
});

describe('personal events', () => {
  test.each([
    ['rustam', { title: 'Rustom Mistry' }],
    ['mistry rus', { title: 'Rustom Mistry' }],
    ["homi's birthday", { title: 'Homi' }],
    ['dsouza', { title: 'Anne D’Souza' }],
    ['annemarie', { title: 'Anne-Marie' }],
    ['zoe', { title: 'Zoë' }],
    ['રુસ્તમ', { title: 'રુસ્તમ કાકા' }],
    ['کوروش', { title: 'تولد کوروش' }],
    ['生日', { title: '妈妈的生日' }],
    ['🎂', { title: 'Freny🎉🎂' }],
    ['❤', { title: 'Wedding ❤️' }],
    ['🙏', { title: 'Jashan 🙏🏽' }],
    ['🇮🇳', { title: 'Trip 🇮🇳' }],
    ['sandalwood', { notes: 'Order flowers,\nsandalwood and fruit.' }],
  ])('finds for %s the event %j', (query, fields) => {
    const event = buildEvent(fields);

    expect(listMatchingEvents(query, [buildEvent({ title: 'Perin 🌹' }), event])).toEqual([event]);
  });

  test.each([
    ['Khurshid', 'Khorshed Mami'],
    ['Mehr', 'Meher Aunty'],
    ['Firoze', 'Pheroze Kaka'],
    ['Gul', 'Gool'],
    ['Kavasji', 'Cowasjee'],
    ['Navroji', 'Naoroji'],
    ['Dhan', 'Dhun'],
    ['Freni', 'Frenny'],
    ['Rustom uncle', 'Rustom'],
    ['Rustom Poona', 'Rustom'],
    ['Bapawaji baj', 'Bapawaji'],
    ['Meher roj', 'Meher Aunty'],
  ])('ranks first for %s the event %s', (query, title) => {
    const event = buildEvent({ title });

    expect(searchWithEvents(query, [buildEvent({ title: 'Jal uncle' }), event])[0]).toEqual({
      kind: 'event',
      event,
    });
  });

  test('lists a distant spelling of an event after the bundled content that matches closely', () => {
    const event = buildEvent({ title: 'Bomi' });

    expect(searchWithEvents('boman', [event]).at(-1)).toEqual({ kind: 'event', event });
  });

  test('ranks the typed spelling above another', () => {
    const events = [buildEvent({ title: 'Gul' }), buildEvent({ title: 'Gool' })];

    expect(listMatchingEvents('gool', events).map(({ title }) => title)).toEqual(['Gool', 'Gul']);
  });

  test('ranks a match in the title above one in the notes', () => {
    const notesMatch = buildEvent({ title: 'Perin', notes: 'Call Freny' });
    const titleMatch = buildEvent({ title: 'Freny' });

    expect(listMatchingEvents('freny', [notesMatch, titleMatch])).toEqual([titleMatch, notesMatch]);
  });

  test('tolerates no typo in a number', () => {
    expect(listMatchingEvents('1985', [buildEvent({ title: 'Class of 1986' })])).toEqual([]);
  });

  test('omits a distant spelling when a close one matches', () => {
    const event = buildEvent({ title: 'Rustom' });

    expect(listMatchingEvents('rustom', [event, buildEvent({ title: 'Rusty' })])).toEqual([event]);
  });
});

test('searchFestivals finds each of the 30 Roj celebrations once', () => {
  for (const rule of ROJ_CELEBRATIONS) {
    expect(
      searchFestivals(describeFestival(rule, ENGLISH).name, DEFAULT_SETTINGS, ENGLISH).filter(
        ({ id }) => id === rule.id,
      ),
    ).toEqual([rule]);
  }
});

test('searchTemples finds a city by its former name', () => {
  expect(searchTemples('poona', ENGLISH)).toMatchObject([{ city: 'Pune' }, { city: 'Pune' }]);
});
