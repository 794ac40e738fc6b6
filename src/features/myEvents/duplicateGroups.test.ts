import { buildEvent } from '../../../dev/sampleEvents';
import { listDuplicateGroups } from './duplicateGroups';

test('groups three copies of an event, and leaves out another person', () => {
  const copies = ['Rustom', 'Rustom’s Birthday', 'Rustam'].map(title => buildEvent({ title }));

  expect(listDuplicateGroups([...copies, buildEvent({ title: 'Freny' })])).toEqual([copies]);
});

test.each([
  ['its year', { isYearKnown: false, repeat: 'yearlyGregorian', reminders: [0], notes: 'Pune' }, {}],
  ['reminders', {}, { reminders: [0] }],
])('starts a group with the event that has %s', (_, firstFields, secondFields) => {
  const [first, second] = [buildEvent(firstFields), buildEvent(secondFields)];

  expect(listDuplicateGroups([first, second])).toEqual([[second, first]]);
});
