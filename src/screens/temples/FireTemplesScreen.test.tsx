import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { LONDON, MUMBAI } from '../../../tests/support/cities';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '../../../tests/support/launchApp';

const TEMPLE_ID = 'dadyseth-atash-behram-mumbai';
const TEMPLE_NAME = 'Dadyseth Atash Behram';

async function openTemples(options) {
  const { services } = await launchApp(options);
  await openTab('More');
  await pressButton(/^Fire temples/);
  return services;
}

test.each([
  [MUMBAI.name, MUMBAI],
  ['Bardoli', LONDON],
])('lists %s first: the user’s city, or else the first by name', async (expectedCity, city) => {
  await openTemples({ settings: { city } });

  expect(screen.getAllByRole('heading')[1]).toHaveTextContent(expectedCity);
});

test('shows the next Salgreh of a Kadmi temple', async () => {
  await openTemples();

  expect(screen.getByRole('switch', { name: TEMPLE_NAME })).toHaveTextContent(/\(Kadmi\) Fri, 1 Aug 2025/);
});

test('says that the list is partial', async () => {
  await openTemples();

  expect(screen.getByText(/This list is not complete/)).toBeVisible();
});

test('filters by city', async () => {
  await openTemples();

  await enterText('Name or city', 'udvada');

  expect(screen.getByRole('switch')).toHaveTextContent(/^Iranshah Atash Behram/);
});

test.each(['Agenda', 'Calendar'])('shows a followed temple in %s after a restart', async tabName => {
  const services = await openTemples({ now: '2024-08-01T10:00:00+05:30' });
  await pressControl('switch', TEMPLE_NAME);

  await restartApp(services);
  await openTab(tabName);

  expect(screen.getByText(`${TEMPLE_NAME} Salgreh`)).toBeVisible();
});

test('schedules the reminder of a followed temple', async () => {
  const { pushGateway } = await openTemples({
    settings: { followedTempleIds: [TEMPLE_ID] },
  });

  expect(pushGateway.listPending()[0].id).toContain(TEMPLE_ID);
});

test('cancels the reminder of a temple that is no longer followed', async () => {
  const { pushGateway } = await openTemples({
    settings: { followedTempleIds: [TEMPLE_ID] },
  });

  await pressControl('switch', TEMPLE_NAME);

  expect(pushGateway.listPending()).toEqual([]);
});

test('follows a temple and shows the notice when notifications are denied', async () => {
  const services = createFakeServices();
  services.pushGateway.state.permission = 'denied';
  await openTemples({ services });

  await pressControl('switch', TEMPLE_NAME);

  expect(screen.getByRole('switch', { name: TEMPLE_NAME })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('leaves a temple unfollowed after a failed write', async () => {
  const { storage } = await openTemples();
  storage.failures.write = true;

  await pressControl('switch', TEMPLE_NAME);

  expect(screen.getByRole('switch', { name: TEMPLE_NAME })).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
});

test('opens the editor on Roj and Mah for an unlisted Agiary', async () => {
  await openTemples();

  await pressButton('Add my Agiary');

  expect(screen.getByRole('heading', { name: 'My Agiary' })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Mah:/ })).toBeVisible();
});
