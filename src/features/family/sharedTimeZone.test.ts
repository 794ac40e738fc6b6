import { buildEvent } from '../../../dev/sampleEvents';
import { createFamily, createRelatives } from '../../../tests/support/familyPhones';
import { buildPlan, expectFireTimes } from '../../../tests/support/reminderPlan';
import { addOwnerTimeZone } from './sharedTimeZone';

const DINNER = buildEvent({ type: 'custom', date: '2024-08-20', repeat: 'none', time: '18:00' });
const SHARED_DINNER = { ...DINNER, isShared: true };

test('a follower in Toronto is reminded an hour before 18:00 in Mumbai', async () => {
  const { follower } = await createFamily([SHARED_DINNER]);

  const plan = buildPlan({ events: follower.calendarStore.getState().events, timeZone: 'America/Toronto' });

  expectFireTimes(plan, ['2024-08-20T17:00+05:30']);
});

test.each([
  ['the checklist', store => store.saveSharing(new Map([[DINNER.id, true]]))],
  ['the editor', store => store.saveEditedEvent(SHARED_DINNER, DINNER)],
])("%s gives the owner's zone to a timed event that it shares", async (_, shareEvent) => {
  const { owner } = await createRelatives([DINNER]);

  await shareEvent(owner.eventStore);

  expect(owner.getState().events).toMatchObject([{ timeZone: 'Asia/Kolkata' }]);
});

test("an own event is merged in the city's zone when Intl does not know the phone's", async () => {
  const { follower } = await createFamily([SHARED_DINNER]);
  follower.services.deviceSettings.state.timeZone = 'Mars/Olympus';
  follower.deviceStore.refreshState();

  await follower.eventStore.saveEvents([DINNER]);

  expect(follower.calendarStore.getState().events).toMatchObject([{ id: DINNER.id }]);
});

test('a private event gets no zone', async () => {
  const { owner } = await createRelatives([DINNER]);

  expect(owner.getState().events).toMatchObject([{ timeZone: null }]);
});

test('a shared event keeps its zone when a version without one is restored', async () => {
  const { owner } = await createRelatives([SHARED_DINNER]);
  const backup = { events: [{ ...DINNER, time: '19:00' }], conflictCopies: [] };

  await owner.eventStore.restoreBackup(backup, new Set([DINNER.id]));

  expect(owner.getState().events).toMatchObject([{ time: '19:00', timeZone: 'Asia/Kolkata' }]);
});

test.each([
  ['Asia/Kolkata', { type: 'remembrance', date: '2024-08-14' }],
  [
    'Asia/Kolkata',
    { type: 'remembrance', date: '2024-01-14', ceremonyDetails: { varsi: { time: '10:00' } } },
  ],
  [null, { type: 'remembrance', date: '2024-01-14' }],
  [null, { type: 'birthday' }],
  ['Europe/London', { time: '18:00', timeZone: 'Europe/London' }],
])('the zone is %s for %j', (expectedTimeZone, fields) => {
  const deviceTime = { nowMs: Date.parse('2024-08-15T10:00+05:30'), timeZone: 'Asia/Kolkata' };

  const event = addOwnerTimeZone(buildEvent(fields), deviceTime);

  expect(event.timeZone).toBe(expectedTimeZone);
});
