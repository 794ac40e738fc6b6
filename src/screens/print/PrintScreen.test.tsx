import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { LONDON } from '../../../tests/support/cities';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  performAction,
} from '../../../tests/support/launchApp';

const EVENT = buildEvent({ title: 'Freny', date: '1964-08-18', repeat: 'yearlyGregorian' });

async function openPrint(settings) {
  const { services } = await launchApp({ settings, events: [EVENT] });
  await openTab('More');
  await pressButton(/^Print a calendar/);
  return services;
}

test('shares a PDF of this month', async () => {
  const { fileExchange } = await openPrint();

  await pressButton('Print or share a PDF');

  expect(fileExchange.sharedFiles).toMatchObject([{ name: 'divo-calendar-2024-08.pdf' }]);
});

test('saves a PDF of the next Parsi year', async () => {
  const { fileExchange } = await openPrint();

  await pressControl('radio', 'Parsi year');
  await pressButton('Next Parsi year');
  await pressButton('Save as PDF');

  expect(fileExchange.savedFiles).toMatchObject([{ name: 'divo-calendar-1395-yz.pdf' }]);
});

test("prints the family's dates only after the user adds them", async () => {
  const { pdfRenderer } = await openPrint();

  await pressButton('Print or share a PDF');
  await pressControl('switch', 'Add the family’s dates');
  await pressButton('Print or share a PDF');

  expect(pdfRenderer.documents.map(({ body }) => body.markup.includes('Freny'))).toEqual([false, true]);
});

test('starts on Letter paper in Canada', async () => {
  await openPrint({ city: { ...LONDON, country: 'Canada' } });

  expect(screen.getByRole('radio', { name: 'US Letter' })).toBeChecked();
});

test('reports a failed conversion', async () => {
  const { pdfRenderer } = await openPrint();
  pdfRenderer.state.isFailing = true;

  await pressButton('Print or share a PDF');

  expect(screen.getByText(/^The PDF could not be made/)).toBeOnTheScreen();
});

test('reports a conversion that never finishes', async () => {
  const { pdfRenderer } = await openPrint();
  pdfRenderer.renderPdf = () => new Promise(() => {});

  await pressButton('Print or share a PDF');
  await performAction(() => jest.advanceTimersByTimeAsync(40_000));

  expect(screen.getByText(/^The PDF could not be made/)).toBeOnTheScreen();
});
