import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '../../../tests/support/launchApp';

const AGIARY_NAME = 'Guiv Darbe Mehr';

async function openTemples() {
  await openTab('More');
  await pressButton(/^Fire temples/);
}

async function startAgiary() {
  const { services } = await launchApp();
  await openTemples();
  await enterText('Name or city', AGIARY_NAME);
  await pressButton('Add my Agiary');
  return services;
}

test('starts an Agiary with the typed name', async () => {
  await startAgiary();

  expect(screen.getByLabelText('Name of the Agiary')).toHaveDisplayValue(AGIARY_NAME);
});

test('asks for no type, repeat or time for an Agiary', async () => {
  await startAgiary();

  expect(screen.queryAllByText(/^(Birthday|Repeats?|Time)$/)).toHaveLength(0);
});

test('titles the page of a saved Agiary as a Salgreh', async () => {
  await startAgiary();

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Salgreh' })).toBeVisible();
});

test('lists a saved Agiary for the query that it came from', async () => {
  await startAgiary();

  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: AGIARY_NAME })).toBeVisible();
});

test('lists a saved Agiary first after a restart', async () => {
  const services = await startAgiary();
  await pressButton('Save');

  await restartApp(services);
  await openTemples();

  expect(screen.getAllByText(/Darbe Mehr|Atash Behram/)[0]).toHaveTextContent(AGIARY_NAME);
});

test('lists no other event that repeats by Roj', async () => {
  const fields = { title: 'House Jashan', type: 'custom', repeat: 'yearlyParsi', isYearKnown: false };
  await launchApp({ events: [buildEvent(fields)] });

  await openTemples();

  expect(screen.queryByText('House Jashan')).toBeNull();
});

test('lists a followed temple of another city first', async () => {
  await launchApp({ settings: { followedTempleIds: ['iranshah-atash-behram-udvada'] } });

  await openTemples();

  expect(screen.getAllByRole('switch')[0]).toHaveTextContent(/^Iranshah Atash BehramUdvada/);
});

test('leaves a temple in its position when it is followed', async () => {
  await launchApp();
  await openTemples();

  await pressControl('switch', 'Banaji Atash Behram');

  expect(screen.getAllByRole('switch')[2]).toBeChecked();
});

test('lists the temple of Kolkata', async () => {
  await launchApp();
  await openTemples();

  await enterText('Name or city', 'calcutta');

  expect(screen.getByRole('switch')).toHaveTextContent(/^D B Mehta/);
});
