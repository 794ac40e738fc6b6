import { nativeState, resetNativeState, runHeadlessTask } from '../../../tests/support/fakeNativeModules';

import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { createDeviceBackgroundScheduler } from './deviceBackgroundScheduler';

function registerTask(task = jest.fn(async () => {})) {
  createDeviceBackgroundScheduler().registerTask(task);
  return task;
}

beforeEach(resetNativeState);

describe('on Android', () => {
  test('sets an exact alarm that outlasts the process and a reboot', async () => {
    await createDeviceBackgroundScheduler().scheduleRun(Date.now() + 60_000);

    expect([...nativeState.alarmsByTaskId.values()]).toMatchObject([
      { forceAlarmManager: true, enableHeadless: true, stopOnTerminate: false, startOnBoot: true },
    ]);
  });

  test('configures the periodic fetch only after a headless run has finished', async () => {
    registerTask();

    await runHeadlessTask('BackgroundFetch', { taskId: 'system-change', timeout: false });

    expect(nativeState.fetchCalls).toEqual(['finish system-change', 'configure']);
  });

  test('configures the periodic fetch once, however often the app is opened', () => {
    registerTask();
    const [, handleAppState] = AppState.addEventListener.mock.lastCall;

    ['active', 'background', 'active'].forEach(state => handleAppState(state));

    expect(nativeState.fetchCalls).toEqual(['configure']);
  });

  test('finishes a run whose task rejects', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    registerTask(() => Promise.reject(new Error('Simulated failure')));

    await runHeadlessTask('BackgroundFetch', { taskId: 'system-change', timeout: false });

    expect(nativeState.fetchCalls).toContain('finish system-change');
  });

  test('finishes a timed-out run without starting the task again', async () => {
    const task = registerTask();

    await runHeadlessTask('BackgroundFetch', { taskId: 'system-change', timeout: true });

    expect(task).not.toHaveBeenCalled();
    expect(nativeState.fetchCalls).toEqual(['finish system-change']);
  });
});

test('on iOS, a fetch event runs the task and then finishes', async () => {
  Platform.OS = 'ios';
  const task = registerTask();

  DeviceEventEmitter.emit('fetch', { taskId: 'periodic', timeout: false });
  await new Promise(resolve => setTimeout(resolve));

  expect(task).toHaveBeenCalledTimes(1);
  expect(nativeState.fetchCalls).toEqual(['configure', 'finish periodic']);
});
