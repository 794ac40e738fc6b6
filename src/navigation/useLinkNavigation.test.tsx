import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildEvent } from '../../dev/sampleEvents';
import { launchOnNewEvent } from '../../tests/support/eventActions';
import { enterText, launchApp, openTab, pressButton, performAction } from '../../tests/support/launchApp';

async function openLink(services, url) {
  await performAction(() => services.links.emit(url));
  await performAction(() => services.clock.advanceBy(1000));
}

function listModalLabels() {
  return screen.UNSAFE_queryAllByType(Modal).map(modal => modal.props['aria-label']);
}

test.each([
  ['divo://times', 'Times'],
  ['divo://notifications', 'Notifications'],
  ['divo://festival/khordad-sal', 'Khordad Sal'],
])('%s opens its screen', async (url, expectedHeading) => {
  const { services } = await launchApp();

  await openLink(services, url);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test.each([
  ['divo://agenda', 'Agenda'],
  ['divo://today', 'Today'],
  ['divo://event/%%%', 'Today'],
])('%s closes the open screen and selects the %s tab', async (url, expectedTab) => {
  const { services } = await launchApp();
  await openTab('More');
  await openLink(services, 'divo://times');

  await openLink(services, url);

  expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected();
});

test('the link of a row in the Events widget opens that event', async () => {
  const { services } = await launchApp({ events: [buildEvent({ notes: 'Order the sev' })] });

  await openLink(services, services.widgetBridge.state.content.eventsEntry.rows[0].link);

  expect(screen.getByText('Order the sev')).toBeOnTheScreen();
});

test('a link that precedes the first render opens its screen', async () => {
  const services = createFakeServices();
  services.links.emit('divo://times');

  await launchApp({ services });

  expect(screen.getByRole('heading', { name: 'Times' })).toBeOnTheScreen();
});

test('a notification tap that precedes the first render opens its screen', async () => {
  const services = createFakeServices();
  services.pushGateway.tapNotification({ payload: { url: 'divo://times' } });

  await launchApp({ services });

  expect(screen.getByRole('heading', { name: 'Times' })).toBeOnTheScreen();
});

test('a link does not skip onboarding', async () => {
  const { services } = await launchApp({ settings: { hasCompletedOnboarding: false } });

  await openLink(services, 'divo://today');

  expect(screen.queryByRole('tab')).toBeNull();
});

test('a link returns an open Times screen to today', async () => {
  const { services } = await launchApp({ now: '2024-08-15T10:00+05:30' });
  await openLink(services, 'divo://times');
  await pressButton('Next day');

  await openLink(services, 'divo://times');

  expect(screen.getByText('Thu, 15 Aug 2024')).toBeOnTheScreen();
});

test('a link closes a sheet that would cover its screen', async () => {
  const { services } = await launchApp();
  await openTab('More');
  await pressButton(/^Reckoning/);

  await openLink(services, 'divo://times');

  expect(listModalLabels()).toEqual([]);
  expect(screen.getByRole('heading', { name: 'Times' })).toBeOnTheScreen();
});

test('a link keeps an unsaved event under the screen that it opens', async () => {
  const { services } = await launchOnNewEvent();
  await enterText('Title', 'Freny');
  await openLink(services, 'divo://festival/khordad-sal');

  await pressButton('Back');

  expect(screen.getByDisplayValue('Freny')).toBeOnTheScreen();
});

test('a link closes the sheet of an unsaved event before it asks to discard the event', async () => {
  const { services } = await launchOnNewEvent();
  await enterText('Title', 'Freny');
  await pressButton(/^Repeat/);

  await openLink(services, 'divo://today');

  expect(listModalLabels()).toEqual(['Discard your changes?']);
});
