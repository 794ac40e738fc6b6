import { fireEvent, screen } from '@testing-library/react-native';
import { getStoredEvents, pickValue, selectFieldOption } from '../../../tests/support/eventActions';
import { enterText, launchApp, openTab, pressButton, pressControl } from '../../../tests/support/launchApp';

async function openConverter(options) {
  const app = await launchApp(options);
  await openTab('More');
  await pressButton(/^Date converter/);
  return app;
}

async function saveAsEvent() {
  await pressButton('Save as event');
  await enterText('Title', 'Freny');
  await pressButton('Save');
}

describe('date to Roj', () => {
  test('shows the date in all three reckonings', async () => {
    await openConverter();

    expect(screen.getByRole('radio', { name: '1394 YZ · Shenshai' })).toHaveTextContent(
      /Roj Hormazd, Mah Farvardin/,
    );
    expect(screen.getByRole('radio', { name: '1394 YZ · Kadmi' })).toHaveTextContent(
      /Roj Hormazd, Mah Ardibehesht/,
    );
    expect(screen.getByRole('radio', { name: '1393 YZ · Fasli' })).toHaveTextContent(
      /Roj Zamyad, Mah Amardad/,
    );
  });

  test('takes the previous day before sunrise', async () => {
    await openConverter();

    await pressControl('switch', 'Before sunrise');

    expect(screen.getByRole('radio', { name: '1393 YZ · Shenshai' })).toHaveTextContent(/Gatha Vahishtoisht/);
  });

  test('says how long a Roj lasts', async () => {
    await openConverter();

    expect(screen.getByText(/until the next sunrise/)).toBeOnTheScreen();
  });

  test('carries the result to the other direction', async () => {
    const { services } = await openConverter();
    await pickValue(services, /^Date:/, '1969-07-27');

    await pressControl('radio', 'Roj to date');

    expect(screen.getByText('Sunday, 27 July 1969')).toBeOnTheScreen();
  });

  test.each(['1700-01-01', '2200-12-31'])('picks and saves %s, a limit of the year field', async date => {
    const app = await openConverter();
    await pickValue(app.services, /^Date:/, date);

    await saveAsEvent();

    expect(getStoredEvents(app.runtime)).toMatchObject([{ date }]);
  });

  test('carries no year from an untouched date', async () => {
    await openConverter();

    await pressControl('radio', 'Roj to date');

    expect(screen.getByLabelText('Year')).toHaveDisplayValue('');
  });

  test('names both reckonings on a day that is opened from a Kadmi result', async () => {
    await openConverter();
    await pressControl('radio', /Kadmi/);

    await pressButton(/^15 August 2025/);

    expect(screen.getByText('Roj · Shenshai')).toBeOnTheScreen();
    expect(screen.getByText('Roj Hormazd, Mah Ardibehesht, 1395 YZ (Kadmi)')).toBeOnTheScreen();
  });

  test('follows the Gujarati setting', async () => {
    await openConverter({ settings: { nameScript: 'gujarati' } });

    expect(screen.getByText('Roj હોરમઝદ, Mah ફરવરદીન')).toBeOnTheScreen();
  });

  test('lists the next five dates', async () => {
    const { services } = await openConverter();

    await pickValue(services, /^Date:/, '1980-07-16');

    expect(screen.getAllByText(/July 20\d\d$/).map(({ props }) => props.children)).toEqual([
      '5 July 2025',
      '5 July 2026',
      '5 July 2027',
      '4 July 2028',
      '4 July 2029',
    ]);
  });

  test('saves the date, the sunrise switch and the selected reckoning as an event', async () => {
    const { runtime, services } = await openConverter();
    await pickValue(services, /^Date:/, '1980-07-16');
    await pressControl('switch', 'Before sunrise');
    await pressControl('radio', /Kadmi/);

    await saveAsEvent();

    expect(getStoredEvents(runtime)).toMatchObject([
      { date: '1980-07-16', isBeforeSunrise: true, reckoning: 'kadmi', rojIndex: 24, mahIndex: 12 },
    ]);
  });
});

describe('Roj to date', () => {
  async function enterRojAndMah() {
    const app = await openConverter();
    await pressControl('radio', 'Roj to date');
    await selectFieldOption('Roj', 'Ardibehesht');
    await selectFieldOption('Mah', 'Aspandarmad');
    return app;
  }

  test.each([
    { yearText: '', expected: 'Sunday, 13 July 2025' },
    { yearText: '1338', expected: 'Sunday, 27 July 1969' },
  ])('shows $expected for the year "$yearText"', async ({ yearText, expected }) => {
    await enterRojAndMah();

    await enterText('Year', yearText);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each([
    { yearText: '', expected: { date: '2024-07-13', isYearKnown: false } },
    { yearText: '1969', expected: { date: '1969-07-27', isYearKnown: true } },
  ])('saves an event for the year "$yearText"', async ({ yearText, expected }) => {
    const { runtime } = await enterRojAndMah();
    await enterText('Year', yearText);

    await saveAsEvent();

    expect(getStoredEvents(runtime)).toMatchObject([
      { ...expected, rojIndex: 3, mahIndex: 12, repeat: 'yearlyParsi' },
    ]);
  });

  test('says when the Roj ends', async () => {
    await enterRojAndMah();

    expect(screen.getByText(/until the next sunrise, on Monday, 14 July/)).toBeOnTheScreen();
  });

  test('carries the result to the other direction', async () => {
    await enterRojAndMah();
    await enterText('Year', '1338');

    await pressControl('radio', 'Date to Roj');

    expect(screen.getByRole('button', { name: 'Date: 27 July 1969' })).toBeOnTheScreen();
  });

  test('keeps the Mah after a Gatha was chosen', async () => {
    await enterRojAndMah();
    await selectFieldOption('Roj', 'Gatha Ahunavad');

    await selectFieldOption('Roj', 'Behram');

    expect(screen.getByRole('button', { name: 'Mah: Aspandarmad' })).toBeOnTheScreen();
  });

  test('names the supported years for any other', async () => {
    await enterRojAndMah();

    await enterText('Year', '9999');

    expect(screen.getByRole('alert')).toHaveTextContent(/from 1700 to 2200/);
    expect(screen.getByRole('button', { name: 'Save as event' })).toBeDisabled();
  });

  test('does not report a short year while the user types', async () => {
    await enterRojAndMah();

    await enterText('Year', '64');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('reports a short year after the user leaves the field', async () => {
    await enterRojAndMah();
    await enterText('Year', '64');

    fireEvent(screen.getByLabelText('Year'), 'blur');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  test('explains a sixth Gatha day that the year lacks', async () => {
    await enterRojAndMah();

    await pressControl('radio', 'Fasli');
    await selectFieldOption('Roj', 'Gatha Avardad-sal-Gah');
    await enterText('Year', '2025');

    expect(screen.getByText(/no sixth Gatha day/)).toBeOnTheScreen();
  });
});
