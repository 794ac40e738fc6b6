import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildEvent } from '../../dev/sampleEvents';
import { launchApp, openTab, performAction } from '../../tests/support/launchApp';

async function launchAndPreload() {
  const services = { ...createFakeServices(), idleScheduler: { scheduleTask: task => task() } };
  const app = await launchApp({ services });
  await performAction(() => jest.advanceTimersByTimeAsync(1000));
  return app;
}

test('a preloaded tab is mounted but hidden', async () => {
  await launchAndPreload();

  expect(screen.getByLabelText('Next month', { includeHiddenElements: true })).not.toBeVisible();
});

test('a preloaded tab shows an event that was saved while it was hidden', async () => {
  const { runtime } = await launchAndPreload();
  await performAction(() =>
    runtime.eventStore.saveEvents([buildEvent({ title: 'Meher', date: '2024-08-15' })]),
  );

  await openTab('Agenda');

  expect(screen.getAllByText('Meher')[0]).toBeVisible();
});
