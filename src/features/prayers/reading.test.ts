import { buildOwnPrayer, listLines, listRows } from '../../../tests/support/prayers';
import { GAH_IDS } from '../../types/times';
import { listContents } from './contents';
import { listDailyPrayers } from './dailyPrayers';
import { convertOwnPrayer } from './ownPrayers';
import { getPrayer, listPrayers } from './prayerCatalog';
import { findRowIndex } from './reading';

const KHORSHED = [getPrayer('niyayesh-khorshed')];
const TANDOROSTI = [getPrayer('doa-tandorosti')];
const GATHA_DAY = { kind: 'gatha', gathaIndex: 2 };
const HAVAN_HOMAGE = 'Vohu ukhshyā mananghā,';
const RAPITHWIN_HOMAGE = 'Imā raochāo';
const UZIRIN_HOMAGE = 'Yahmi Spentā thwā Mainyu';

function listTexts(kind, prayers, context) {
  return listRows(prayers, context).flatMap(row => (row.kind === kind ? row.text : []));
}

function listFilledLines(prayers, context) {
  return listRows(prayers, context).flatMap(row => (row.isHighlighted ? row.text : []));
}

describe('Gah', () => {
  test.each(GAH_IDS)('the daily prayers of %s run from Kem Na Mazda to the last Ashem Vohu', gahId => {
    const lines = listLines(listDailyPrayers(gahId, [], []), { gahId });

    expect([lines[0], lines.at(-4), lines.at(-3)]).toEqual([
      'Kem nā Mazdā',
      'kāme bād.',
      'Ashem vohu vahishtem asti,',
    ]);
  });

  test.each([
    ['havan', ['Hāvanee']],
    ['secondHavan', ['Hāvanee']],
    ['rapithwin', ['Rapithwināi']],
    ['uzirin', ['Uzayeirināi']],
    ['aiwisruthrem', ['Aiwisruthremāi']],
    ['ushahin', ['Ushahināi']],
    [null, ['Hāvanee', 'Rapithwināi', 'Uzayeirināi', 'Aiwisruthremāi', 'Ushahināi']],
  ])('with gahId %s, the Sarosh Baj has the dedications %j', (gahId, expectedWords) => {
    const text = listLines([getPrayer('sarosh-baj')], { gahId }).join(' ');

    expect(text.match(/Hāvanee|Rapithwināi|Uzayeirināi|Aiwisruthremāi|Ushahināi/g)).toEqual(expectedWords);
  });

  test.each([
    ['havan', HAVAN_HOMAGE],
    ['secondHavan', RAPITHWIN_HOMAGE],
    ['rapithwin', RAPITHWIN_HOMAGE],
    ['uzirin', UZIRIN_HOMAGE],
  ])('in %s, the Khorshed Niyayesh has "%s" three times', (gahId, expectedLine) => {
    const lines = listLines(KHORSHED, { gahId }).filter(line =>
      [HAVAN_HOMAGE, RAPITHWIN_HOMAGE, UZIRIN_HOMAGE].includes(line),
    );

    expect(lines).toEqual([expectedLine, expectedLine, expectedLine]);
  });

  test('labels each variant on a polar day', () => {
    expect(listTexts('instruction', KHORSHED, { gahId: null })).toContain('Only in Uzirin Geh:');
  });

  test('says that a prayer is not said in the Gah', () => {
    expect(listTexts('notice', KHORSHED, { gahId: 'ushahin' })).toEqual([
      'This prayer is not said in Ushahin Geh.',
    ]);
  });
});

describe('slots', () => {
  test('names the Roj, the Mah and the Gah', () => {
    const context = { day: { kind: 'roj', rojIndex: 20, mahIndex: 9 }, gahId: 'secondHavan' };

    expect(listFilledLines(KHORSHED, context)).toEqual([
      'roz Behrām Yazad,',
      'māhe mubārak Ādar Yazad,',
      'gāhe Hāvan.',
    ]);
  });

  test('invents no Roj or Mah on a Gatha day', () => {
    expect(listFilledLines(KHORSHED, { day: GATHA_DAY })).toEqual([
      'roz …,',
      'māhe mubārak …,',
      'gāhe Hāvan.',
    ]);
  });

  test.each([
    [{ day: GATHA_DAY }, /^A Gatha day has no Roj or Mah/],
    [{ gahId: null }, /say the name of the Geh/],
  ])('explains the empty slots for %j', (context, expectedPattern) => {
    expect(listTexts('instruction', KHORSHED, context)).toContainEqual(
      expect.stringMatching(expectedPattern),
    );
  });

  test('puts the living names into the Tandorosti', () => {
    const text = listLines(TANDOROSTI, { livingNames: ['Ervad Homi', 'Osti Freny'] }).join(' ');

    expect(text).toContain('hame anjumanrā, Ervad Homi, Osti Freny, bā farzandān,');
  });
});

describe('rows', () => {
  test('writes out a referenced prayer', () => {
    const hazangrem = listLines([getPrayer('hazangrem')]).join('\n');

    expect(listLines(KHORSHED).join('\n')).toContain(hazangrem);
  });

  test('writes out a counted prayer under its count', () => {
    expect(listRows(TANDOROSTI).find(({ tone }) => tone === 'counted')).toMatchObject({
      caption: 'Yatha Ahu Vairyo, 2 times',
      text: 'Yathā ahu vairyo,',
    });
  });

  test('marks an undertone passage', () => {
    expect(listRows(KHORSHED).find(({ tone }) => tone === 'undertone')).toMatchObject({
      caption: 'In an undertone',
      text: 'Ahura Mazda Khodāe,',
    });
  });

  test('numbers the verses of each prayer from 1', () => {
    const rows = listRows([getPrayer('vispa-humata'), getPrayer('kerfeh-mozd')]);

    expect(rows.flatMap(row => row.verseNumber ?? [])).toEqual([1, 2, 3, 1, 2]);
  });

  test('gives distinct keys to a prayer that occurs twice', () => {
    const keys = listRows([...TANDOROSTI, ...TANDOROSTI]).map(({ key }) => key);

    expect(new Set(keys).size).toBe(keys.length);
  });

  test('keeps the keys of a prayer when another is added before it', () => {
    const listKeys = prayers => listRows(prayers).map(({ key }) => key);

    expect(listKeys([...KHORSHED, ...TANDOROSTI])).toEqual(expect.arrayContaining(listKeys(TANDOROSTI)));
  });
});

describe('suggestions', () => {
  const patet = getPrayer('patet-pashemani');
  const listKeys = prayers =>
    listRows(prayers, {}, [{ prayer: patet, reason: 'pateti' }]).map(({ key }) => key);

  test('offers a prayer directly before the Tandorosti', () => {
    const keys = listKeys(listDailyPrayers('havan', [], []));

    expect(keys[keys.indexOf('doa-tandorosti:0:0') - 1]).toBe('suggestion:patet-pashemani');
  });

  test.each([
    ['the prayer', patet],
    ['an own text for it', convertOwnPrayer(buildOwnPrayer({ replacedPrayerId: patet.id }))],
  ])('offers nothing when the reading includes %s', (_, prayer) => {
    expect(listKeys([prayer, ...TANDOROSTI])).not.toContain('suggestion:patet-pashemani');
  });
});

describe('own text', () => {
  const buildPrayers = text => [convertOwnPrayer(buildOwnPrayer({ text }))];

  test('keeps text that looks like markup or a reference', () => {
    const lines = ['<b>{{name}}</b>', '[include hazangrem]', 'Ashem Vohu (3)', 'અષેમ 🪔'];

    expect(listLines(buildPrayers(lines.join('\n')))).toEqual(lines);
  });

  test('starts a verse after an empty line, also with Windows line endings', () => {
    const rows = listRows(buildPrayers('one\r\ntwo\r\n \r\nthree')).filter(({ isFirst }) => isFirst);

    expect(rows.map(({ text }) => text)).toEqual(['one', 'three']);
  });

  test('keeps the count of the omitted prayer that it replaces', () => {
    const prayer = convertOwnPrayer(buildOwnPrayer({ replacedPrayerId: 'nirang-sarosh-yasht-vadi' }));

    expect(listTexts('instruction', [prayer])).toEqual(['Recite three times, after the Sarosh Yasht Vadi.']);
  });

  test('splits one long line into short rows', () => {
    expect(listLines(buildPrayers('word '.repeat(4000)))).toEqual(Array(125).fill('word '.repeat(32).trim()));
  });
});

describe('contents', () => {
  const listEntries = prayers =>
    listContents(listRows(prayers)).map(({ row }) => row.verseNumber ?? row.text);

  test('lists the prayers of a reading of several', () => {
    expect(listEntries([getPrayer('kusti'), ...TANDOROSTI])).toEqual(['Kusti prayers', 'Doa Tandorosti']);
  });

  test('lists the texts of a sequence', () => {
    expect(listEntries([getPrayer('kusti')])).toEqual([
      'Kusti prayers',
      'Kem Na Mazda',
      'Nirang-i Kusti (Ahura Mazda Khodae)',
      'Jasa Me Avanghe Mazda',
    ]);
  });

  test('lists the verses of one text', () => {
    expect(listEntries([getPrayer('vispa-humata')])).toEqual(['Vispa Humata', 1, 2, 3]);
  });

  test('lists at most 30 verses of a long text', () => {
    expect(listEntries([getPrayer('yasht-behram')]).filter(Number.isInteger).length).toBeLessThanOrEqual(30);
  });
});

describe('a bookmark from Havan', () => {
  function resumeAtLine(text, context) {
    const { key } = listRows(KHORSHED).find(row => row.text === text);
    const rows = listRows(KHORSHED, context);
    return rows.slice(findRowIndex(rows, key));
  }

  test.each([
    { gahId: 'uzirin' },
    { gahId: 'ushahin' },
    { gahId: null },
    { day: GATHA_DAY },
    { livingNames: ['Behdin Homi', 'Behdin Freny'] },
  ])('on an unconditional last row resumes there with %j', context => {
    const prayers = listPrayers().filter(prayer => listRows([prayer]).at(-2).conditionId === undefined);

    const misplacedPrayers = prayers.filter(prayer => {
      const rows = listRows([prayer], context);
      return findRowIndex(rows, listRows([prayer]).at(-2).key) !== rows.length - 2;
    });

    expect(misplacedPrayers.map(({ id }) => id)).toEqual([]);
  });

  test('in its variant resumes just before the variant of another Gah', () => {
    const [, ...nextRows] = resumeAtLine(HAVAN_HOMAGE, { gahId: 'uzirin' });

    expect(nextRows.find(({ kind }) => kind === 'line').text).toBe(UZIRIN_HOMAGE);
  });

  test('in its variant resumes on the same line when every variant is shown', () => {
    expect(resumeAtLine(HAVAN_HOMAGE, { gahId: 'ushahin' })[0].text).toBe(HAVAN_HOMAGE);
  });
});

test.each([...GAH_IDS, null])('every row of the book has its own key in %s', gahId => {
  const keys = listRows(listPrayers(), { gahId, day: GATHA_DAY }).map(({ key }) => key);

  expect(new Set(keys).size).toBe(keys.length);
});
