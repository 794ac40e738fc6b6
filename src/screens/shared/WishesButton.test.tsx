import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { launchOnEvent } from '../../../tests/support/eventActions';
import { enterText, launchApp, pressButton } from '../../../tests/support/launchApp';

const DURING_MUKTAD = '2024-08-13T10:00+05:30';
const BIRTHDAY = buildEvent({ title: 'Mum’s birthday', date: '1964-08-15', repeat: 'yearlyGregorian' });

test('sends the wishes of Navroze as an image with a line of text', async () => {
  const { services } = await launchApp();
  await pressButton('Send wishes');

  await pressButton('Send this card');

  expect(services.fileExchange.sharedFiles).toMatchObject([
    {
      name: 'divo-card.png',
      mimeType: 'image/png',
      message: 'Navroze Mubarak, Sal Mubarak! Navroze is on Roj Hormazd, Mah Farvardin, 1394 YZ.',
    },
  ]);
});

test('sends the wishes of a coming festival from its page', async () => {
  const { services } = await launchApp({ now: '2024-08-19T10:00+05:30' });
  await pressButton(/Khordad Sal/);
  await pressButton('Send wishes');

  await pressButton('Send this card');

  expect(services.fileExchange.sharedFiles[0].message).toMatch(/^Khordad Sal Mubarak!.*Roj Khordad/);
});

test('shares a solemn day with no greeting', async () => {
  const { services } = await launchApp({ now: DURING_MUKTAD });
  await pressButton('Share today');

  await pressButton('Send this card');

  expect(services.fileExchange.sharedFiles[0].message).toBe(
    'Tuesday, 13 August 2024 · Gatha Vohukshathra, 1393 YZ · Hamaspathmaidyem Gahambar · Muktad',
  );
});

test('offers no wishes on a solemn day', async () => {
  await launchApp({ now: DURING_MUKTAD });

  expect(screen.queryByText('Send wishes')).toBeNull();
});

test('sends birthday wishes under the name that the user enters', async () => {
  const { services } = await launchOnEvent(BIRTHDAY);
  await pressButton('Send wishes');
  await enterText('Name on the card', 'Mummy ');

  await pressButton('Send this card');

  expect(services.fileExchange.sharedFiles[0].message).toBe('Happy birthday, Mummy!');
});

test('keeps the entered name when the card is closed and opened again', async () => {
  await launchOnEvent(BIRTHDAY);
  await pressButton('Send wishes');
  await enterText('Name on the card', 'Mummy');
  await pressButton('Close');

  await pressButton('Send wishes');

  expect(screen.getByText('Mummy')).toBeOnTheScreen();
});

test('says so when the image cannot be made', async () => {
  const { services } = await launchApp();
  services.viewCapture.failures.capture = true;
  await pressButton('Send wishes');

  await pressButton('Send this card');

  expect(screen.getByRole('alert')).toHaveTextContent('Sharing did not open. Please try again.');
});

test('shares the Roj that is about to begin before sunrise', async () => {
  const { services } = await launchApp({ now: '2024-08-15T05:00+05:30' });
  await pressButton('Share today');

  await pressButton('Send this card');

  expect(services.fileExchange.sharedFiles[0].message).toMatch(/^Thursday, 15 August 2024 · Roj Hormazd/);
});
