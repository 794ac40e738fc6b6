import { buildEvent } from '../../../dev/sampleEvents';
import { hasSameContent } from './eventContent';

const EVENT = buildEvent({
  reminders: [780, 0],
  observanceDateOverrides: { dasmu: '2010-02-02', masiso: '2010-02-23' },
});

test.each([
  ['the order of reminders', { reminders: [0, 780] }],
  ['the order of changed dates', { observanceDateOverrides: { masiso: '2010-02-23', dasmu: '2010-02-02' } }],
  ['sync fields', { ownerId: 'owner', revision: 7 }],
])('hasSameContent ignores %s', (_, fields) => {
  expect(hasSameContent(EVENT, { ...EVENT, ...fields })).toBe(true);
});

test.each([
  { notes: 'Book the prayers' },
  { reminders: [780, 780] },
  { observanceDateOverrides: { dasmu: '2010-02-03', masiso: '2010-02-23' } },
])('hasSameContent detects the change %j', fields => {
  expect(hasSameContent(EVENT, { ...EVENT, ...fields })).toBe(false);
});
