import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { DAY_MS } from '../features/calendar/durations';
import { listDates } from '../features/calendar/isoDate';
import { createCore } from '../store/coreStores';
import { refreshSunTimesCache } from './refreshSunTimesCache';

test('holds exactly yesterday, today and the next 30 days', async () => {
  const core = createCore(createFakeServices({ now: '2024-08-10T10:00+05:30' }));
  await refreshSunTimesCache(core);

  core.services.clock.advanceBy(5 * DAY_MS);
  await refreshSunTimesCache(core);

  expect(Object.keys(core.sunTimesStore.getState().sunTimesByDate)).toEqual(
    listDates({ startDate: '2024-08-14', endDate: '2024-09-14' }),
  );
});

test('writes nothing when the cache is full', async () => {
  const core = createCore(createFakeServices());
  await refreshSunTimesCache(core);
  const setMany = jest.spyOn(core.services.storage, 'setMany');

  await refreshSunTimesCache(core);

  expect(setMany).not.toHaveBeenCalled();
});
