import { parseDelimitedText } from './delimitedParser';

function parseCells(text) {
  return parseDelimitedText(text).rows.map(({ cells }) => cells);
}

test.each([' – ', '—', '- ', ' -', ':- ', '\u00A0-\u00A0'])('splits a typed row at %j', dash => {
  expect(parseCells(`Soli${dash}23-07-1951\nMary-Ann - 9 Sep`)).toEqual([
    ['Soli', '23-07-1951'],
    ['Mary-Ann', '9 Sep'],
  ]);
});

test.each([
  ['Soli', '23-07- 51'],
  ['Soli', '23 July -1951'],
  ['Soli (Papa- Pune)', '23/07/1951'],
])('keeps a dash with one space in the row "%s - %s"', (name, dateText) => {
  expect(parseCells(`${name} - ${dateText}`)).toEqual([[name, dateText]]);
});

test.each(['- ', '  - ', '– '])('does not split a typed row at the bullet %j', bullet => {
  expect(parseCells(`${bullet}Soli - 23/07/1951`)).toEqual([['Soli', '23/07/1951']]);
});

test.each(['--- Deaths ---', '— Deaths —'])('reads the heading %j as one cell', heading => {
  expect(parseCells(`${heading}\nJal - 17/01/2006`)[0]).toEqual(['Deaths']);
});

test.each(['Soli,—,23/07/1951', 'Soli, -, 23/07/1951'])(
  'keeps the dash of the comma row %j as a cell',
  row => {
    expect(parseCells(row)).toEqual([['Soli', expect.stringMatching(/^[-—]$/), '23/07/1951']]);
  },
);

test('keeps a dash in a table with another delimiter', () => {
  expect(parseCells('Name,Born\nSoli – Pune,23/07/1951')[1]).toEqual(['Soli – Pune', '23/07/1951']);
});

test('prefers the delimiter that separates the name from the date', () => {
  expect(parseCells('Soli, 23 - 07 - 1951')).toEqual([['Soli', '23 - 07 - 1951']]);
});

test('does not take the delimiter from a title that resembles a header', () => {
  expect(parseCells('Family names - Birthdays\nName,Born\nSoli,23/07/1951')[2]).toEqual([
    'Soli',
    '23/07/1951',
  ]);
});

test('keeps a line break in a pasted cell', () => {
  expect(parseCells('Soli\t23/07/1951\t"Pune\nSurat\n"')).toEqual([['Soli', '23/07/1951', 'Pune\nSurat']]);
});

test('reads a CSV cell that begins with a tab and has a line break', () => {
  expect(parseCells('Name,Born,Notes\nSoli,23/07/1951,"\tPune\nSurat"')[1][2]).toBe('Pune\nSurat');
});
