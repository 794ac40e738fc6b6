import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { launchApp, pressButton, pressControl, performAction } from '../../../tests/support/launchApp';

const JASHAN = buildEvent({
  type: 'custom',
  repeat: 'none',
  date: '2024-08-15',
  time: '10:45',
  reminders: [60],
});

async function openLink(path, options) {
  const { services } = await launchApp(options);
  await performAction(() => services.links.emit(`divo://${path}`));
}

test('a festival that is turned on after its lead time shows the extra reminder', async () => {
  await openLink('festival/navroze', { now: '2024-08-14T20:00+05:30' });

  await pressControl('switch', 'Remind me');

  expect(screen.getByText('Next reminder: Thu, 15 Aug, 8:00 am')).toBeVisible();
});

test.each([
  [true, 'Next reminder: Thu, 31 Jul 2025, 7:00 pm'],
  [false, 'No reminder will come while notifications are off.'],
])(
  'a followed temple with notificationsEnabled %s shows "%s"',
  async (notificationsEnabled, expectedText) => {
    await openLink('festival/dadyseth-atash-behram-mumbai', { settings: { notificationsEnabled } });

    await pressControl('switch', 'Follow this temple');

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

test('an event says when no reminder will come', async () => {
  await openLink(`event/${JASHAN.id}`, { events: [JASHAN] });

  expect(screen.getByText('No reminder will come. The time for it has passed.')).toBeVisible();
});

test('the editor shows the extra reminder that a save will add', async () => {
  await openLink(`event/${JASHAN.id}`, { events: [JASHAN] });
  await pressButton(/^Edit/);

  await pressButton('Add a reminder');
  await pressControl('radio', '2 hours before');

  expect(screen.getByText('Next reminder: Thu, 15 Aug, 10:45 am')).toBeVisible();
});
