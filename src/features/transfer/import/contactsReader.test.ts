import { buildPlan, importEvents } from '../../../../tests/support/importPlan';

function buildCard(...lines) {
  return ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');
}

test('reads a card in the style of Android', () => {
  const text = buildCard(
    'VERSION:2.1',
    'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E0=AA=9C=E0=AA=',
    '=BE=E0=AA=B2',
    'TEL;HOME;VOICE:5550199',
    'PHOTO;ENCODING=BASE64;JPEG:AAAA',
    ' AA==',
    '',
    'BDAY:--09-09',
    'X-ANDROID-CUSTOM:vnd.android.cursor.item/contact_event;1978-11-04;1;;;',
  );

  expect(importEvents(text)).toMatchObject([
    { title: 'જાલ', type: 'birthday', date: '2023-09-09', isYearKnown: false },
    { title: 'જાલ', type: 'anniversary', date: '1978-11-04' },
  ]);
});

test('reads a card in the style of iPhone', () => {
  const text = buildCard(
    'VERSION:3.0',
    'N:Vakil;Mani;;;',
    'BDAY;X-APPLE-OMIT-YEAR=1604:1604-02-14',
    'item2.X-ABDATE;type=pref:1978-11-04',
    'item2.X-ABLabel:_$!<Anniversary>!$_',
  );

  expect(importEvents(text)).toMatchObject([
    { title: 'Mani Vakil', type: 'birthday', date: '2024-02-14', isYearKnown: false },
    { title: 'Mani Vakil', type: 'anniversary', date: '1978-11-04' },
  ]);
});

test('reads cards in the style of Google Contacts, and omits one with no date', () => {
  const text =
    buildCard('VERSION:3.0', 'FN:Plumber') + buildCard('VERSION:3.0', 'FN:Vakil\\, Soli', 'BDAY:19510723');

  expect(buildPlan(text)).toMatchObject({
    additions: [{ event: { title: 'Vakil, Soli', type: 'birthday', date: '1951-07-23' } }],
    skippedEntries: [],
  });
});

test('lists a date whose day and month cannot be told apart', () => {
  expect(buildPlan(buildCard('FN:Soli', 'BDAY:03/07/1951')).skippedEntries).toMatchObject([
    { title: 'Soli', cellText: '03/07/1951' },
  ]);
});

test.each(['value=date:1955-12-14', 'VALUE=DATE:19551214', 'VALUE=date-time:1955-12-14T00:00:00Z'])(
  'reads BDAY;%s',
  value => {
    expect(importEvents(buildCard('FN:Mani', `BDAY;${value}`))).toMatchObject([{ date: '1955-12-14' }]);
  },
);

test('reads properties that are in a group', () => {
  expect(importEvents(buildCard('item1.FN:Mani', 'item-2.BDAY:1955-12-14'))).toMatchObject([
    { title: 'Mani', type: 'birthday', date: '1955-12-14' },
  ]);
});

test.each([
  ['X-EVOLUTION-ANNIVERSARY', 'anniversary'],
  ['X-KADDRESSBOOK-X-Anniversary', 'anniversary'],
  ['X-WAB-WEDDING_ANNIVERSARY', 'anniversary'],
  ['X-DEATHDATE', 'remembrance'],
])('reads %s as an event of type %s', (propertyName, type) => {
  expect(importEvents(buildCard('FN:Mani', `${propertyName}:1978-11-04`))).toMatchObject([
    { title: 'Mani', type, date: '1978-11-04' },
  ]);
});
