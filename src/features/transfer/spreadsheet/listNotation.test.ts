import { importEvents } from '../../../../tests/support/importPlan';

test.each(['""""', '”', '-do-', 'Ditto'])('the CSV cell %s repeats the cell above', mark => {
  const text = [
    'Name,Surname,Occasion,Date',
    'Jal,Vakil,Baj,2006-01-17',
    `Ava,${mark},${mark},2009-05-20`,
    `Pesi,${mark},${mark},2011-04-30`,
  ].join('\n');

  expect(importEvents(text)[2]).toMatchObject({ title: 'Pesi Vakil', type: 'remembrance' });
});

test.each(['1. ', '12)', '1- ', '૧. ', '•\t', '- ', '* '])(
  'removes the list marker %j from a name',
  marker => {
    expect(importEvents(`Name, Born\n${marker}Soli, 23 July 1951`)).toMatchObject([{ title: 'Soli' }]);
  },
);

test('does not read the day of a date as a list marker', () => {
  expect(importEvents('Born,Name\n23. July 1951,Soli')).toMatchObject([{ date: '1951-07-23' }]);
});
