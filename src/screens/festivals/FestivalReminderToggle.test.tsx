import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { launchApp, pressButton, pressControl, performAction } from '../../../tests/support/launchApp';
import {
  buildFestivalSettings,
  expectFireTimes,
  omitRenewalNotice,
} from '../../../tests/support/reminderPlan';

const REMINDER_ON = buildFestivalSettings('khordad-sal');

async function openKhordadSal({ settings, permission = 'granted' }) {
  const services = createFakeServices();
  services.pushGateway.state.permission = permission;
  await launchApp({ services, settings });
  await performAction(() => services.links.emit('divo://festival/khordad-sal'));
  return services.pushGateway;
}

test('schedules at the default lead time', async () => {
  const pushGateway = await openKhordadSal({ settings: { defaultReminderMinutes: 2880 } });

  await pressControl('switch', 'Remind me');

  expectFireTimes(omitRenewalNotice(pushGateway.listPending()), ['2024-08-18T08:00+05:30']);
});

test('reschedules at the chosen lead time', async () => {
  const pushGateway = await openKhordadSal({ settings: REMINDER_ON });

  await pressButton('When to remind: That morning');
  await pressControl('radio', 'The evening before');

  expectFireTimes(omitRenewalNotice(pushGateway.listPending()), ['2024-08-19T19:00+05:30']);
});

test('cancels the reminder when turned off', async () => {
  const pushGateway = await openKhordadSal({ settings: REMINDER_ON });

  await pressControl('switch', 'Remind me');

  expect(pushGateway.listPending()).toEqual([]);
});

test('turns on and shows the notice when permission is denied', async () => {
  await openKhordadSal({ permission: 'denied' });

  await pressControl('switch', 'Remind me');

  expect(screen.getByRole('switch', { name: 'Remind me' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('opens the festival when its notification is tapped', async () => {
  const { pushGateway } = (await launchApp({ settings: REMINDER_ON })).services;

  await performAction(() => pushGateway.tapNotification(pushGateway.listPending()[0]));

  expect(screen.getByRole('heading', { name: 'Khordad Sal' })).toBeOnTheScreen();
});
