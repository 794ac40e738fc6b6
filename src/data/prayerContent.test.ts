import { ENGLISH } from '../../tests/support/translators';
import {
  describePrayer,
  findPrayer,
  findRojInvocation,
  getPrayer,
  listPrayers,
} from '../features/prayers/prayerCatalog';
import { listLines } from '../../tests/support/prayers';
import { OCCASION_IDS } from '../types/prayer';
import { ROJ_NAMES } from './names';
import { PRAYER_IDS_BY_FESTIVAL, PRAYER_IDS_BY_GROUP } from './prayerGroups';
import { DAILY_PRAYER_IDS, OTHER_EXTRA_PRAYER_IDS } from './prayerOrder';
import { PRAYER_TEXTS } from './prayers';
import { RECITED_MAH_NAMES, RECITED_ROJ_NAMES } from './prayers/slotNames';

const SENTENCE = expect.stringMatching(/^[A-Z].* .*[.”]$/s);

test.each(PRAYER_TEXTS)('$id has a recitation note and a meaning', ({ id }) => {
  expect(describePrayer(getPrayer(id), ENGLISH)).toMatchObject({
    recitationNote: SENTENCE,
    meaning: SENTENCE,
  });
});

test.each(['id', 'title'])('every %s is unique', field => {
  const values = listPrayers().map(prayer => ({ ...prayer, ...describePrayer(prayer, ENGLISH) })[field]);

  expect(values).toEqual([...new Set(values)]);
});

test('every Roj has an invocation with its name', () => {
  const titles = ROJ_NAMES.map((_, index) => describePrayer(findRojInvocation(index + 1), ENGLISH).title);

  expect(titles).toEqual(ROJ_NAMES.map(name => `Roj ${name.english} invocation`));
});

test('every Roj and Mah has a recited name', () => {
  expect([RECITED_ROJ_NAMES.length, RECITED_MAH_NAMES.length]).toEqual([30, 12]);
});

test('every listed id is that of a prayer', () => {
  const ids = [PRAYER_IDS_BY_GROUP, PRAYER_IDS_BY_FESTIVAL, DAILY_PRAYER_IDS, OTHER_EXTRA_PRAYER_IDS]
    .flatMap(Object.values)
    .flat();

  expect(ids.filter(id => !findPrayer(id))).toEqual([]);
});

test('every prayer is in a group', () => {
  const groupedIds = Object.values(PRAYER_IDS_BY_GROUP).flat();

  expect(listPrayers().filter(({ id }) => !groupedIds.includes(id))).toEqual([]);
});

test('every count of Yatha Ahu Vairyo is under an occasion', () => {
  const prayers = OCCASION_IDS.flatMap(id => PRAYER_IDS_BY_GROUP[id]).map(getPrayer);

  expect(prayers.filter(({ kind }) => kind === 'repeated')).toHaveLength(9);
});

test.each(OCCASION_IDS)('the occasion %s starts with a prayer that has a text', occasionId => {
  expect(listLines([getPrayer(PRAYER_IDS_BY_GROUP[occasionId][0])])).not.toEqual([]);
});

test('every recited line uses only the letters that the Gujarati rules cover', () => {
  const lines = listLines(listPrayers(), { gahId: null });

  expect(lines.filter(line => !/^(?:ch|[abd-pr-wyzāã ,.:?…-])+$/i.test(line))).toEqual([]);
});

test('the 101 Names has 101 distinct names', () => {
  const [, ...nameVerses] = getPrayer('101-names')
    .loadPassages()
    .filter(({ kind }) => kind === 'verse');

  const names = nameVerses.flatMap(verse => verse.lines).map(line => line.replace(/[,.]$/, ''));

  expect(new Set(names).size).toBe(101);
});
