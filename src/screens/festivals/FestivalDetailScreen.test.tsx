import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, pressControl, performAction } from '../../../tests/support/launchApp';

async function openFestival(festivalId, options) {
  const { services } = await launchApp(options);
  await performAction(() => services.links.emit(`divo://festival/${festivalId}`));
  return services;
}

test('shows the description', async () => {
  await openFestival('khordad-sal');

  expect(screen.getByText(/birth of the prophet Zarathushtra/)).toBeVisible();
});

test('shows the next five dates', async () => {
  await openFestival('navroze');

  const dateRows = screen.getAllByRole('button', { name: /YZ$/ });

  expect(dateRows).toHaveLength(5);
  expect(dateRows[0]).toHaveTextContent(/Thu, 15 Aug 2024.*1394 YZ/);
  expect(dateRows[4]).toHaveTextContent(/Mon, 14 Aug 2028.*1398 YZ/);
});

test('shows the dates of the selected form of Muktad', async () => {
  await openFestival('muktad', { settings: { muktadDayCount: 18 } });

  expect(screen.getByText('Today, day 12 of 18')).toBeVisible();
  expect(screen.getByRole('button', { name: /Sun, 4 Aug to Wed, 21 Aug 2024/ })).toBeVisible();
});

test('shows a Kadmi temple in its own reckoning and in the user’s', async () => {
  await openFestival('dadyseth-atash-behram-mumbai');

  expect(screen.getByText('Roj Sarosh, Mah Farvardin (Kadmi)')).toBeVisible();
  expect(screen.getByText('Roj Govad, Mah Aspandarmad, 1394 YZ (Shenshai)')).toBeVisible();
});

test.each([
  ['khordad-sal', 'Remind me', '2024-08-19T19:00:00+05:30'],
  ['anjuman-atash-behram-mumbai', 'Follow this temple', '2024-09-15T19:00:00+05:30'],
])('schedules a reminder for %s with "%s"', async (festivalId, switchName, expectedInstant) => {
  const { pushGateway } = await openFestival(festivalId);

  await pressControl('switch', switchName);

  expect(pushGateway.listPending()).toContainEqual(
    expect.objectContaining({ fireAtMs: Date.parse(expectedInstant) }),
  );
});

test('opens Day Detail from a date', async () => {
  await openFestival('pateti');

  await pressButton(/14 Aug 2025/);

  expect(screen.getByRole('heading', { name: 'Thu, 14 Aug 2025' })).toBeVisible();
});

test('opens the Roj of a Parab', async () => {
  await openFestival('parab-avan');

  await pressButton(/Its meaning and prayers/);

  expect(screen.getByRole('heading', { name: 'Roj Avan' })).toBeVisible();
});

test('offers the list for an unknown festival id', async () => {
  await openFestival('unknown');

  await pressButton('See all festivals');

  expect(screen.getByRole('heading', { name: 'Festivals' })).toBeVisible();
});
