import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, pressControl, performAction } from '../../../tests/support/launchApp';

const ROJ_ADAR_DATE = '2024-08-23';
const ROJ_SAROSH_DATE = '2024-08-31';

async function openDetailFromToday(date, settings) {
  const app = await launchApp({ now: `${date}T10:00:00+05:30`, settings });
  await pressButton(/YZ$/);
  return app;
}

test('shows the Yazad, the meaning and the significance', async () => {
  await openDetailFromToday(ROJ_ADAR_DATE);

  expect(screen.getByRole('heading', { name: 'Roj Adar' })).toBeVisible();
  expect(screen.getByText('Adar Yazad')).toBeVisible();
  expect(screen.getByText('Fire')).toBeVisible();
  expect(screen.getByText(/^Adar is the Yazad of fire/)).toBeVisible();
});

test('opens the Niyayesh of the Roj in the reader', async () => {
  await openDetailFromToday(ROJ_ADAR_DATE);

  await pressButton('Atash Niyayesh');

  expect(screen.getByText('mazishta yazata.')).toBeVisible();
});

test('names the omitted Nirang of the Roj', async () => {
  await openDetailFromToday(ROJ_SAROSH_DATE);

  expect(screen.getByText('Nirang of the Sarosh Yasht Vadi')).toBeVisible();
  expect(screen.queryByText('Nirang of the Meher Yasht')).toBeNull();
});

test('opens the invocation of the Roj in the reader', async () => {
  await openDetailFromToday(ROJ_ADAR_DATE);

  await pressButton('Roj Adar invocation');

  expect(screen.getByRole('heading', { name: 'Roj Adar invocation' })).toBeVisible();
});

test('lists the next five dates, one in each Mah', async () => {
  await openDetailFromToday(ROJ_ADAR_DATE);

  const dateRows = screen.getAllByRole('button', { name: /Roj Adar, Mah/ });

  expect(dateRows).toHaveLength(5);
  expect(dateRows[1]).toHaveTextContent(/Sun, 22 Sep 2024.*Mah Ardibehesht/);
});

test('shows the Parab as the Salgreh', async () => {
  await openDetailFromToday(ROJ_ADAR_DATE);

  expect(screen.getByRole('button', { name: /Atash nu Parab/ })).toHaveTextContent(/^20Apr/);
});

test.each([
  [ROJ_ADAR_DATE, 'Remind me of the Salgreh', 'parab-adar'],
  [ROJ_ADAR_DATE, 'Remind me every Mah', 'adar-roj'],
  [ROJ_SAROSH_DATE, 'Remind me every Mah', 'sarosh-roj'],
])('on %s, "%s" turns on the reminder for %s', async (date, switchName, festivalId) => {
  const { runtime } = await openDetailFromToday(date);

  await pressControl('switch', switchName);

  expect(runtime.settingsStore.getState().festivalReminders).toMatchObject([{ festivalId, enabled: true }]);
});

test('is also the page of the Roj’s monthly celebration', async () => {
  const { services } = await launchApp();

  await performAction(() => services.links.emit('divo://festival/adar-roj'));

  expect(screen.getByRole('switch', { name: 'Remind me of the Salgreh' })).toBeVisible();
});

test('shows a Gatha day with its hymn', async () => {
  await openDetailFromToday('2024-08-10');

  expect(screen.getByRole('heading', { name: 'Gatha Ahunavad' })).toBeVisible();
  expect(screen.getByText('Ahunavad Gatha (Yasna 28-34)')).toBeVisible();
});

test('shows no Salgreh for a Gatha day', async () => {
  await openDetailFromToday('2024-08-10');

  expect(screen.queryByRole('heading', { name: 'Salgreh' })).toBeNull();
});

test('shows the sixth Gatha day with its next leap year', async () => {
  await openDetailFromToday('2024-03-20', { reckoning: 'fasli' });

  expect(screen.getAllByRole('button', { name: /Avardad-sal-Gah/ })[1]).toHaveTextContent(/20 Mar 2028/);
});

test('shows the name in Gujarati script', async () => {
  await openDetailFromToday(ROJ_ADAR_DATE, { nameScript: 'gujarati' });

  expect(screen.getByRole('heading', { name: 'Roj આદર' })).toBeVisible();
});
