import { useStore } from 'zustand';
import { DAY_MS, HOUR_MS } from '../../src/features/calendar/durations';
import type { AppRuntime } from '../../src/runtime/createAppRuntime';
import type { FakeServices } from '../fakes/createFakeServices';
import { createFakeLocation } from '../fakes/fakeSystem';
import { Checkbox } from './Checkbox';
import { NotificationControls } from './NotificationControls';

const CLOCK_STEPS_MS = { '−1 day': -DAY_MS, '−1 hour': -HOUR_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS };

function setLocationPermission({ location }: FakeServices, isGranted: boolean): void {
  location.state.result = isGranted ? createFakeLocation().state.result : { status: 'denied' };
}

export function ControlPanel({ runtime, fakes }: { runtime: AppRuntime; fakes: FakeServices }) {
  const nowMs = useStore(runtime.deviceStore, state => state.nowMs);
  return (
    <>
      <fieldset>
        <legend>Clock: {new Date(nowMs).toISOString().slice(0, 16)}Z</legend>
        {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
          <button key={label} onClick={() => fakes.clock.advanceBy(durationMs)}>
            {label}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        <Checkbox label="Network" onChange={fakes.network.emit} />
        <Checkbox label="Foreground" onChange={fakes.appState.emit} />
        <Checkbox
          label="Location permission"
          onChange={isGranted => setLocationPermission(fakes, isGranted)}
        />
        <button onClick={runtime.runBackgroundFetch}>Run background fetch</button>
      </fieldset>
      <NotificationControls fakes={fakes} />
    </>
  );
}
