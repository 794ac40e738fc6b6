import { mapWithProgress } from '../features/transfer/job';
import { runJob } from './runJob';

beforeEach(() => {
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 100));
});

afterEach(() => jest.restoreAllMocks());

test('reports progress after each time slice', async () => {
  const onProgress = jest.fn();

  await runJob(mapWithProgress([1, 2], String), { onProgress, signal: new AbortController().signal });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('an event between two time slices can abort the job', async () => {
  const controller = new AbortController();
  const mapItem = jest.fn();
  setTimeout(() => controller.abort());

  const result = runJob(mapWithProgress([1, 2, 3], mapItem), { onProgress() {}, signal: controller.signal });

  await expect(result).rejects.toThrow('aborted');
  expect(mapItem).toHaveBeenCalledTimes(1);
});
