import { buildEvent } from '../../../dev/sampleEvents';
import { selectEditBase } from './editBase';

const opened = buildEvent({ title: 'Opened' });
const stored = { ...opened, title: 'Synced' };

test.each([
  ['changes another field', { ...stored, notes: 'Edited' }, stored],
  ['overwrites the synced field', { ...opened, title: 'Edited' }, opened],
  ['reverts the synced field', opened, stored],
])('selects the base of an edit that %s', (_, edited, expectedBase) => {
  expect(selectEditBase({ opened, stored, edited })).toBe(expectedBase);
});
