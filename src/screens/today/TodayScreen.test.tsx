import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { TROMSO } from '../../../tests/support/cities';
import { launchApp, pressButton, performAction } from '../../../tests/support/launchApp';

const NEW_YEAR = 'Roj Hormazd, Mah Farvardin, 1394 YZ';

function expectButton(name) {
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

test('shows Hormazd, Farvardin, 1394 and Navroze after sunrise on 2024-08-15 (acceptance check 1)', async () => {
  await launchApp({ now: '2024-08-15T10:00+05:30' });

  expectButton(NEW_YEAR);
  expectButton(/^Navroze/);
});

test('shows the previous Roj and its festivals before sunrise', async () => {
  await launchApp({ now: '2024-08-15T06:15+05:30' });

  expectButton('Gatha Vahishtoisht, 1393 YZ');
  expectButton(/^Pateti/);
});

test('announces the Roj and festivals that begin at sunrise', async () => {
  await launchApp({ now: '2024-08-15T06:15+05:30' });

  expect(screen.getByRole('button', { name: /^From sunrise, 6:20 am/ })).toHaveTextContent(
    /Roj Hormazd, Mah Farvardin · Navroze/,
  );
});

test('shows Ushahin one second before sunrise', async () => {
  await launchApp({ now: '2024-08-15T06:19:59+05:30' });

  expectButton('Ushahin Geh, until 6:20 am');
});

test('changes the Roj and Geh by itself at the minute shown', async () => {
  const { services } = await launchApp({ now: '2024-08-15T06:19:59+05:30' });

  await performAction(() => services.clock.advanceBy(1000));

  expectButton(NEW_YEAR);
  expectButton('Havan Geh, until 12:43 pm');
});

test('updates on return to the foreground', async () => {
  const { services } = await launchApp({ now: '2024-08-08T10:00+05:30' });
  services.appState.emit(false);
  services.clock.setNowMs(Date.parse('2024-08-15T10:00+05:30'));

  await performAction(() => services.appState.emit(true));

  expectButton(NEW_YEAR);
});

test('shows the date of the city, and says so, when the phone is in another zone', async () => {
  await launchApp({ now: '2024-08-15T04:30Z', timeZone: 'America/Los_Angeles' });

  expect(screen.getByText('Thursday, 15 August 2024')).toBeOnTheScreen();
  expect(screen.getByText(/^Showing Mumbai time/)).toBeOnTheScreen();
});

test('treats a legacy name of the city zone as the same zone', async () => {
  await launchApp({ timeZone: 'Asia/Calcutta' });

  expect(screen.queryByText(/^Showing Mumbai time/)).toBeNull();
});

test('shows the Roj when Intl does not know the zone of the phone', async () => {
  await launchApp({ timeZone: 'GMT+05:30' });

  expectButton(NEW_YEAR);
});

test('follows the 24-hour setting of the phone', async () => {
  const { services } = await launchApp({ now: '2024-08-15T17:00+05:30' });
  services.deviceSettings.state.hourFormat = '24h';

  await performAction(() => services.appState.emit(true));

  expectButton('Uzirin Geh, until 19:06');
});

test('shows the Roj during the polar night', async () => {
  await launchApp({ now: '2026-12-21T12:00+01:00', settings: { city: TROMSO } });

  expectButton('Roj Adar, Mah Amardad, 1396 YZ');
  expect(screen.getByText('Sun times unavailable')).toBeOnTheScreen();
});

test('names the moon phase', async () => {
  await launchApp({ now: '2024-08-19T22:00+05:30' });

  expect(screen.getByText('Full moon')).toBeOnTheScreen();
});

test('lists the next three events, soonest first', async () => {
  const dates = ['1964-12-01', '1964-08-19', '1964-08-14', '1964-09-01'];
  await launchApp({
    events: dates.map(date => buildEvent({ title: `Born ${date}`, date, repeat: 'yearlyGregorian' })),
  });

  const titles = screen.getAllByText(/^Born/).map(title => title.props.children);

  expect(titles).toEqual(['Born 1964-08-19', 'Born 1964-09-01', 'Born 1964-12-01']);
});

test('shows the age and the countdown of an upcoming birthday', async () => {
  await launchApp({ events: [buildEvent({ date: '1964-08-19', repeat: 'yearlyGregorian' })] });

  expect(screen.getByText('Birthday · turns 60 · in 4 days')).toBeOnTheScreen();
});

test('shows the Roj, Mah and Geh in Gujarati', async () => {
  await launchApp({ settings: { nameScript: 'gujarati' } });

  expectButton('Roj હોરમઝદ, Mah ફરવરદીન, 1394 YZ');
  expectButton(/^હાવન Geh/);
});

test('opens the invocation of the Roj', async () => {
  await launchApp();

  await pressButton('Today’s prayer');

  expect(screen.getByText(/Ahurahe Mazdāo/i)).toBeOnTheScreen();
});

test('shows the invocation of the Roj', async () => {
  await launchApp();

  expect(screen.getByText(/^Ahurahe Mazdāo/)).toBeOnTheScreen();
});

test('greets a joyful festival in the hero', async () => {
  await launchApp({ now: '2024-08-20T10:00+05:30' });

  expect(screen.getByRole('button', { name: /^Khordad Sal/ })).toHaveTextContent(/Mubarak!$/);
});

test.each([
  ['2024-08-15T10:00+05:30', 'Tomorrow: no meat'],
  ['2024-08-16T05:00+05:30', 'From sunrise: no meat'],
  ['2024-08-22T10:00+05:30', 'Tomorrow: Agiary day'],
])('at %s says "%s"', async (now, expectedText) => {
  await launchApp({ now });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('counts the days to the next festival', async () => {
  await launchApp({ now: '2024-08-27T10:00+05:30' });

  expect(screen.getByRole('button', { name: /Farvardin Parab/ })).toHaveTextContent(/In 6 days$/);
});

test.each([
  ['Times', 'Times'],
  ['Add event', 'New event'],
  ['Convert', 'Date converter'],
])('the shortcut %s opens the screen headed %s', async (shortcutName, expectedHeading) => {
  await launchApp();

  await pressButton(shortcutName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
