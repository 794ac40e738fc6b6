import { findInvitationCode, generateInvitationCode } from './invitationCode';

test('draws 50 random bits for a code', () => {
  const getRandomIndex = jest.fn(() => 0);

  generateInvitationCode(getRandomIndex);

  expect(getRandomIndex.mock.calls.reduce((bitCount, [length]) => bitCount + Math.log2(length), 0)).toBe(50);
});

test.each([
  'K7QMX-4HT9B',
  ' k7qmx4ht9b\n',
  'K7 QMX 4HT 9B',
  '\u200eK7QMX \u2013 4HT9B',
  'Parth-Mehta invites you to follow the family’s dates.\n\nK7QMX-4HT9B',
])('finds the code in %j', text => {
  expect(findInvitationCode(text)).toBe('K7QMX4HT9B');
});

test.each(['', 'K7QMX', 'K7QMX-4HT9BB', 'K7QMX-4HT90'])('finds no code in %j', text => {
  expect(findInvitationCode(text)).toBeUndefined();
});
