import { buildEvent } from '../../../dev/sampleEvents';
import { applyEdits } from '../events/eventEdits';

function editReminders(storedFields, edits) {
  const event = buildEvent({ type: 'custom', repeat: 'none', ...storedFields });
  return applyEdits(event, edits, '2024-08-15').reminders;
}

test('replaces hours and minutes with that morning when the time is removed', () => {
  expect(editReminders({ time: '18:30', reminders: [1440, 60, 15] }, { time: null })).toEqual([1440, 0]);
});

test('replaces a lead time that was chosen for a time that was never saved', () => {
  expect(editReminders({ reminders: [780] }, { time: null, reminders: [120] })).toEqual([0]);
});

test('accepts the evening before once the time is removed', () => {
  expect(editReminders({ time: '18:30', reminders: [60] }, { time: null, reminders: [780] })).toEqual([780]);
});

test('replaces the evening before when a removed time is set again', () => {
  expect(editReminders({ time: '18:30', reminders: [60] }, { time: '16:00', reminders: [780] })).toEqual([
    1440,
  ]);
});

test('keeps an imported lead time of an all-day event', () => {
  expect(editReminders({ reminders: [900] }, { title: 'Jashan' })).toEqual([900]);
});
