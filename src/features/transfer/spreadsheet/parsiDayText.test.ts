import { MAH_NAMES, ROJ_NAMES } from '../../../data/names';
import { parseParsiDay } from './parsiDayText';

function listMisreadSpellings(names, findIndex) {
  return names.flatMap(({ english, gujarati, searchAliases }, index) =>
    [english, gujarati, ...searchAliases].filter(spelling => findIndex(spelling) !== index + 1),
  );
}

test('reads every listed spelling of a Roj', () => {
  expect(listMisreadSpellings(ROJ_NAMES, spelling => parseParsiDay(spelling, 'Tir')?.rojIndex)).toEqual([]);
});

test('reads every listed spelling of a Mah', () => {
  expect(listMisreadSpellings(MAH_NAMES, spelling => parseParsiDay('Tir', spelling)?.mahIndex)).toEqual([]);
});

test.each([
  ['SAROSH ROJ', 'Amardaad mahino'],
  ['Serosh', 'Amrdad'],
  ['સરોસ', 'અમરદાદ'],
  ['17', '05'],
  ['Sarosh / Amardad', ''],
  ['Mah Amardad, Roj Sarosh', ''],
  ['', 'Amardad Sarosh'],
  ['Mah Amardad, Sarosh', ''],
  ['', 'Roj Sarosh, Amardad'],
  ['Sarosh (17)', '5 Amardad'],
])('reads %j and %j as Roj Sarosh, Mah Amardad', (rojText, mahText) => {
  expect(parseParsiDay(rojText, mahText)).toEqual({ kind: 'roj', rojIndex: 17, mahIndex: 5 });
});

test.each([
  ['Spentomad Gatha', ''],
  ['3', 'Gatha'],
])('reads %j and %j as the third Gatha', (rojText, mahText) => {
  expect(parseParsiDay(rojText, mahText)).toEqual({ kind: 'gatha', gathaIndex: 3 });
});

test.each([
  ['Sarosh', ''],
  ['Dae', 'Tir'],
  ['31', '1'],
  ['Tir', 'Sarosh'],
])('reads no day from %j and %j', (rojText, mahText) => {
  expect(parseParsiDay(rojText, mahText)).toBeNull();
});

test.each([
  ['Adar mahino Bahman', ''],
  ['આદર મહિનો બહમન', ''],
  ['Adar Mah, Bahman', ''],
  ['Bahman, mahino Adar', ''],
  ['Bahman Mah Adar', ''],
  ['Adar, Roj Bahman', ''],
  ['Adar, Bahman roj', ''],
  ['', 'Bahman roj, Adar'],
  ['', 'Bahman Adar mahino'],
])('reads %j and %j, with one label, as Roj Bahman, Mah Adar', (rojText, mahText) => {
  expect(parseParsiDay(rojText, mahText)).toEqual({ kind: 'roj', rojIndex: 2, mahIndex: 9 });
});
