import { setImmediate as waitForNextTick } from 'node:timers/promises';
import { createSerialTask } from './serialTask';

async function startBlockedRun() {
  let finishFirstRun;
  const task = jest
    .fn()
    .mockResolvedValue()
    .mockReturnValueOnce(new Promise(resolve => (finishFirstRun = resolve)));
  const runTask = createSerialTask(task);
  runTask();
  await waitForNextTick();
  return { task, runTask, finishFirstRun };
}

test('does not start a run while another is in progress', async () => {
  const { task, runTask } = await startBlockedRun();

  runTask();
  await waitForNextTick();

  expect(task).toHaveBeenCalledTimes(1);
});

test('queues one further run for any number of calls during a run', async () => {
  const { task, runTask, finishFirstRun } = await startBlockedRun();

  const calls = [runTask(), runTask(), runTask()];
  finishFirstRun();
  await Promise.all(calls);

  expect(task).toHaveBeenCalledTimes(2);
});

test('rejects when its run rejects', async () => {
  const runTask = createSerialTask(jest.fn().mockRejectedValue(new Error('failure')));

  await expect(runTask()).rejects.toThrow('failure');
});

test('runs again after a rejection', async () => {
  const runTask = createSerialTask(jest.fn().mockResolvedValue().mockRejectedValueOnce(new Error('failure')));
  await runTask().catch(() => {});

  await expect(runTask()).resolves.toBeUndefined();
});
