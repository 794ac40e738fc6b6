import { buildLink } from '../../src/features/links/appLinks';
import { launchApp, openTab, pressButton, pressControl, performAction } from './launchApp';

export function openEvent(services, { id }) {
  return performAction(() => services.links.emit(buildLink({ screen: 'event', id })));
}

/** Launches the app with `event` stored, and opens its detail screen. */
export async function launchOnEvent(event, options = {}) {
  const app = await launchApp({ events: [event], ...options });
  await openEvent(app.services, event);
  return app;
}

export async function launchOnNewEvent(options) {
  const app = await launchApp(options);
  await openTab('Agenda');
  await pressButton('Add event');
  return app;
}

/** Presses the control that opens a date or time picker, and answers the picker with `value`. */
export function pickValue(services, controlName, value) {
  services.dateTimePicker.queuedValues.push(value);
  return pressButton(controlName);
}

export async function selectFieldOption(fieldLabel, optionName) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await pressControl('radio', optionName);
}

export function getStoredEvents(runtime) {
  return runtime.eventStore.getState().events;
}
