import { ENGLISH, GUJARATI } from '../../../tests/support/translators';
import { searchEverything } from './search';

describe.each([
  ['English', ENGLISH],
  ['Gujarati', GUJARATI],
])('in %s', (_, t) => {
  test.each([
    ['નવરોઝ', { festivalId: 'navroze' }],
    ['નવરોજ', { festivalId: 'navroze' }],
    ['મુક્તાદ', { festivalId: 'muktad' }],
    ['મુકતાદ ક્યારે છે', { festivalId: 'muktad' }],
    ['પતેતી', { festivalId: 'pateti' }],
    ['કુસ્તી', { prayer: { id: expect.stringContaining('kusti') } }],
    ['ઈરાનશાહ', { temple: { id: 'iranshah-atash-behram-udvada' } }],
    ['સંજાણ અગિયારી', { temple: { city: 'Sanjan' } }],
    ['khordad sal', { festivalId: 'khordad-sal' }],
    ['kusti', { prayer: { id: expect.stringContaining('kusti') } }],
    ['iranshah', { temple: { id: 'iranshah-atash-behram-udvada' } }],
    ['hormazd', { day: { rojIndex: 1 } }],
  ])('ranks first for %s the result %j', (query, expectedResult) => {
    expect(searchEverything(query, null, t)[0]).toMatchObject(expectedResult);
  });
});
