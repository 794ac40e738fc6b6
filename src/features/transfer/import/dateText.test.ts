import { parseDateText, selectReading } from './dateText';

const parseDate = text => selectReading(parseDateText(text));

test.each([
  '23/7/1951',
  '7-23-1951',
  '1951.07.23',
  '19510723',
  '23071951',
  '18832',
  '23rd July, 1951',
  'Monday, July 23, 1951',
  '23-JUL-1951',
  '1951-07-23T00:00:00Z',
  '19510723T053000Z',
  '7/23/1951 12:00:00 AM',
  '૨૩મી જુલાઇ ૧૯૫૧',
])('reads %s', text => {
  expect(parseDate(text)).toEqual({ date: '1951-07-23', yearStatus: 'stated' });
});

test.each(['29 Feb', 'February 29th', '29/2', '--0229', '1604-02-29', '29 Feb (72)'])(
  'reads %s with no year',
  text => {
    expect(parseDate(text)).toEqual({ date: '2000-02-29', yearStatus: 'missing' });
  },
);

test.each([
  '',
  '1951',
  'July 1951',
  'Jul-51',
  '7/1951',
  '29/02/1951',
  '23/07/951',
  '23/07/1051',
  'about 23 July',
  '5550100',
])('reads no date from %j', text => {
  expect(parseDate(text)).toBeNull();
});
