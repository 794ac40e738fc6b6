import { ENGLISH } from '../../tests/support/translators';
import { convertToIsoDate } from '../features/calendar/parsiDate';
import { getDayMeaning } from '../features/festivals/dayMeaning';
import { buildTempleSalgreh, findFestivalRule, ROJ_CELEBRATIONS } from '../features/festivals/festivalRules';
import { describeFestival } from '../features/festivals/festivalText';
import { buildLink, parseLink } from '../features/links/appLinks';
import { DEFAULT_SETTINGS } from '../features/settings/settingsSchema';
import { GATHA_IDS, ROJ_IDS } from './dayIds';
import { FESTIVALS, MUKTAD_BY_DAY_COUNT } from './festivals';
import { FIRE_TEMPLES } from './fireTemples';
import { GATHA_NAMES, MAH_NAMES, ROJ_NAMES } from './names';

const DEFAULT_RULES = [
  ...new Set([
    ...FESTIVALS,
    MUKTAD_BY_DAY_COUNT[10],
    ...ROJ_CELEBRATIONS,
    ...FIRE_TEMPLES.map(buildTempleSalgreh),
  ]),
];
const ALL_RULES = [...DEFAULT_RULES, MUKTAD_BY_DAY_COUNT[18]];

const ALL_TEXTS = ALL_RULES.map(rule => ({ ...rule, ...describeFestival(rule, ENGLISH) }));
const ROJ_MEANINGS = ROJ_NAMES.map((_, index) =>
  getDayMeaning({ kind: 'roj', rojIndex: index + 1 }, ENGLISH),
);
const GATHA_MEANINGS = GATHA_NAMES.map((_, index) =>
  getDayMeaning({ kind: 'gatha', gathaIndex: index + 1 }, ENGLISH),
);

function hasEmptyField(record) {
  return Object.values(record)
    .flat()
    .some(value => typeof value === 'string' && value.trim() === '');
}

test('has no empty field', () => {
  expect([...ALL_TEXTS, ...ROJ_MEANINGS, ...GATHA_MEANINGS, ...FIRE_TEMPLES].filter(hasEmptyField)).toEqual(
    [],
  );
});

test('has a meaning for every Roj and Gatha name', () => {
  expect([ROJ_IDS.length, GATHA_IDS.length]).toEqual([ROJ_NAMES.length, GATHA_NAMES.length]);
});

test('resolves the link of every rule to that rule', () => {
  const linkedRules = DEFAULT_RULES.map(({ id }) =>
    findFestivalRule(parseLink(buildLink({ screen: 'festival', id })).id, DEFAULT_SETTINGS),
  );

  expect(linkedRules).toEqual(DEFAULT_RULES);
});

test('puts every yearly rule on a day that exists', () => {
  const days = ALL_RULES.flatMap(rule => rule.day ?? []);

  expect(() => days.map(day => convertToIsoDate({ ...day, year: 1394 }, 'shenshai'))).not.toThrow();
});

test('keeps every summary within 40 characters', () => {
  expect(ALL_TEXTS.filter(({ summary }) => summary.length > 40)).toEqual([]);
});

test('puts each Parab on a Roj that has the name of its Mah', () => {
  const parabDays = FESTIVALS.filter(({ kind }) => kind === 'rojEqualsMah').map(({ day }) => day);

  const rojNames = parabDays.map(({ rojIndex }) =>
    ROJ_NAMES[rojIndex - 1].english.replace(/^(Hormazd|Dae-.*)$/, 'Dae'),
  );

  expect(rojNames).toEqual(parabDays.map(({ mahIndex }) => MAH_NAMES[mahIndex - 1].english));
});

test('gives a solemn day no greeting and no mourning language', () => {
  const solemnTexts = ALL_TEXTS.filter(({ category }) => category === 'solemn').flatMap(
    ({ summary, description }) => [summary, description],
  );

  expect(solemnTexts.join(' ')).not.toMatch(/mubarak|happy|celebrat|mourn|grie[fv]|sorrow/i);
});
