import { addEditFields } from '../../tests/support/pushedEvents';
import { handlePush } from './requests';

const EVENT = addEditFields();

async function listRejections(event, mergeRejections = []) {
  const storeEvents = async () => ({ events: [], rejectedEvents: mergeRejections });
  return (await handlePush({ deviceId: 'phone-a', events: [event] }, storeEvents)).rejectedEvents;
}

test.each([
  ['titleTooLong', { title: 'x'.repeat(81) }, 'Keep the title to 80 characters or fewer.'],
  ['observanceDateInvalid', { observanceDateOverrides: [] }, 'A changed remembrance date is not valid.'],
  ['malformedEvent', { title: { text: 'x' } }, 'title must be of type string'],
])('rejects an invalid event with the code %s and an English reason', async (code, fields, reason) => {
  expect(await listRejections({ ...EVENT, ...fields })).toEqual([{ id: EVENT.id, code, reason }]);
});

test('adds an English reason to a rejection by the merge rules', async () => {
  const rejection = { id: EVENT.id, code: 'accountFull' };

  expect(await listRejections(EVENT, [rejection])).toEqual([
    { ...rejection, reason: 'An account holds at most 10,000 events.' },
  ]);
});
