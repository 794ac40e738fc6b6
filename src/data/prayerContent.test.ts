import { ENGLISH } from '../../tests/support/translators';
import { listPassages } from '../features/prayers/passages';
import { describePrayer, findRojInvocation, listPrayers } from '../features/prayers/prayerCatalog';
import { listPrayerGroups } from '../features/prayers/prayerGroups';
import { ROJ_NAMES } from './names';
import { OMITTED_PRAYERS } from './omittedPrayers';
import PRAYER_TEXTS from './prayers.json';

const ROJ_INDEXES = ROJ_NAMES.map((_, index) => index + 1);
const NON_EMPTY_TEXT = expect.stringMatching(/^\S.*\S$/s);

function listAllPassages(kind) {
  return listPrayers()
    .flatMap(prayer => listPassages(prayer, 'havan'))
    .filter(passage => passage.kind === kind);
}

test.each(PRAYER_TEXTS)('$id has no empty field', text => {
  expect({ ...text, ...describePrayer(text, ENGLISH) }).toEqual({
    id: expect.stringMatching(/^[a-z0-9-]+$/),
    title: NON_EMPTY_TEXT,
    subtitle: NON_EMPTY_TEXT,
    occasion: NON_EMPTY_TEXT,
    rojIndexes: expect.any(Array),
    searchAliases: text.searchAliases.map(() => NON_EMPTY_TEXT),
    recitationNote: NON_EMPTY_TEXT,
    body: NON_EMPTY_TEXT,
    meaning: NON_EMPTY_TEXT,
  });
});

test.each(['id', 'title'])('every %s is unique', field => {
  const values = listPrayers().map(prayer => ({ ...prayer, ...describePrayer(prayer, ENGLISH) })[field]);

  expect(values).toEqual([...new Set(values)]);
});

test('no omitted prayer has a text', () => {
  const titles = PRAYER_TEXTS.map(text => describePrayer(text, ENGLISH).title);

  expect(OMITTED_PRAYERS.filter(({ id }) => titles.includes(ENGLISH(`prayers.omitted.${id}`)))).toEqual([]);
});

test('rojIndexes links to all 30 Roj and to no other index', () => {
  expect(new Set(PRAYER_TEXTS.flatMap(text => text.rojIndexes))).toEqual(new Set(ROJ_INDEXES));
});

test('every Roj has an invocation with its name', () => {
  const titles = ROJ_INDEXES.map(rojIndex => describePrayer(findRojInvocation(rojIndex), ENGLISH).title);

  expect(titles).toEqual(ROJ_NAMES.map(name => `Roj ${name.english} invocation`));
});

test('the groups are exactly the occasions in use', () => {
  const groupOccasions = listPrayerGroups().map(group => group.occasion);

  expect(new Set(groupOccasions)).toEqual(new Set(listPrayers().map(prayer => prayer.occasion)));
});

test('every recited line is plain Roman text with no unparsed count or instruction', () => {
  const lines = listAllPassages('verse').flatMap(verse => verse.lines);

  expect(lines.filter(line => !/^[A-Za-z][A-Za-z ,.-]*$/.test(line))).toEqual([]);
});

test('every instruction and text that a body names exists', () => {
  expect(() => listPrayers().map(prayer => listPassages(prayer, undefined))).not.toThrow();
});

test('the 101 Names has 101 distinct names', () => {
  const prayer = listPrayers().find(({ id }) => id === '101-names');
  const [, ...nameVerses] = listPassages(prayer, 'havan').filter(({ kind }) => kind === 'verse');

  const names = nameVerses.flatMap(verse => verse.lines).map(line => line.replace(/[,.]$/, ''));

  expect(new Set(names).size).toBe(101);
});
