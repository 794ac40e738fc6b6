import { ENGLISH } from '../../../tests/support/translators';
import {
  describePrayer,
  findRojInvocation,
  getPrayer,
  listPrayers,
  listSearchAliases,
} from './prayerCatalog';

test('lists the traditional counts of Yatha Ahu Vairyo', () => {
  const repeatedPrayers = listPrayers().filter(prayer => prayer.repetitionCount);

  expect(
    repeatedPrayers.map(prayer => [prayer.repetitionCount, describePrayer(prayer, ENGLISH).title]),
  ).toEqual([
    [1, 'Yatha Ahu Vairyo before business or a request'],
    [2, 'Yatha Ahu Vairyo for a blessing'],
    [4, 'Yatha Ahu Vairyo at a Gahambar'],
    [5, 'Yatha Ahu Vairyo for atonement'],
    [7, 'Yatha Ahu Vairyo when going to worship'],
    [8, 'Yatha Ahu Vairyo at a ceremony for the departed'],
    [10, 'Yatha Ahu Vairyo when seeking marriage'],
    [13, 'Yatha Ahu Vairyo when lost or crossing a river'],
    [21, 'Yatha Ahu Vairyo for a journey'],
  ]);
});

test('an invocation has the other spellings of its Roj as search aliases', () => {
  expect(listSearchAliases(findRojInvocation(9))).toEqual(expect.arrayContaining(['Azar', 'આદર']));
});

test('a dedication has the other spellings of its Gah as search aliases', () => {
  expect(listSearchAliases(getPrayer('gah-uzirin'))).toEqual(expect.arrayContaining(['Gah', 'Ujiran']));
});

test('getPrayer rejects an unknown prayerId', () => {
  expect(() => getPrayer('unknown')).toThrow('prayerId (unknown)');
});
