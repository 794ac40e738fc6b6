import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { seedStorage } from '../../dev/seedStorage';
import { App } from '../../src/app/App';
import { createAppRuntime } from '../../src/runtime/createAppRuntime';

/** Longer than the timers with which the navigator and virtualized lists finish a render. */
const SETTLE_DURATION_MS = 100;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

/** Runs `action`, and then every render, promise and short timer that it causes. */
export async function performAction(action) {
  await act(async () => void (await action()));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

/** Renders the whole app on whatever `services` has stored. */
export async function renderApp(services) {
  const runtime = createAppRuntime(services);
  render(<App runtime={runtime} />);
  await performAction(() => {});
  await performAction(() => {});
  return { runtime, services };
}

/** Stores `settings` and `events`, and opens the app on Today. */
export async function launchApp({
  now,
  timeZone,
  settings,
  events,
  services = createFakeServices({ now, timeZone }),
} = {}) {
  await seedStorage(services, { settings, events });
  return renderApp(services);
}

export function restartApp(services) {
  screen.unmount();
  return renderApp(services);
}

export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return performAction(() => void fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export function enterText(label, text) {
  const input = screen.getByLabelText(label);
  return performAction(() => void fireEvent.changeText(input, text));
}
