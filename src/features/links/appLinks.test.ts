import { buildLink, parseLink } from './appLinks';

test.each([
  { screen: 'today' },
  { screen: 'times' },
  { screen: 'agenda' },
  { screen: 'notifications' },
  { screen: 'event', id: '3f1c2a9e-7b64-4d0a-9c55-0e8d2b6f4a11' },
  { screen: 'festival', id: 'khordad-sal' },
])('the link to %j parses back to it', target => {
  expect(parseLink(buildLink(target))).toEqual(target);
});

test('accepts a trailing slash', () => {
  expect(parseLink('divo://times/')).toEqual({ screen: 'times' });
});

test.each([
  '',
  'divo://',
  'divo://unknown',
  'divo://event',
  'divo://event/%E0%A4%A',
  'divo://event/first/second',
  'https://example.com/times',
])('the malformed link "%s" targets Today', url => {
  expect(parseLink(url)).toEqual({ screen: 'today' });
});
