import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../dev/sampleEvents';
import { launchApp, openTab, runAndSettle } from '../../tests/support/launchApp';

function openLink(services, url) {
  return runAndSettle(() => services.links.emit(url));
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

test('a link does not skip onboarding', async () => {
  const { services } = await launchApp({ settings: { hasCompletedOnboarding: false } });

  await openLink(services, 'divo://today');

  expect(screen.queryByRole('tab')).toBeNull();
});
