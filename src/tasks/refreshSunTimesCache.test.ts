import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { DAY_MS } from '../features/calendar/durations';
import { listDates } from '../features/calendar/isoDate';
import { createTaskDependencies } from '../store/taskDependencies';
import { refreshSunTimesCache } from './refreshSunTimesCache';

test('holds exactly yesterday, today and the next 30 days', async () => {
  const dependencies = createTaskDependencies(createFakeServices({ now: '2024-08-10T10:00+05:30' }));
  await refreshSunTimesCache(dependencies);

  dependencies.services.clock.advanceBy(5 * DAY_MS);
  await refreshSunTimesCache(dependencies);

  expect(Object.keys(dependencies.sunTimesStore.getState().sunTimesByDate)).toEqual(
    listDates({ startDate: '2024-08-14', endDate: '2024-09-14' }),
  );
});

test('writes nothing when the cache is full', async () => {
  const dependencies = createTaskDependencies(createFakeServices());
  await refreshSunTimesCache(dependencies);
  const setMany = jest.spyOn(dependencies.services.storage, 'setMany');

  await refreshSunTimesCache(dependencies);

  expect(setMany).not.toHaveBeenCalled();
});
