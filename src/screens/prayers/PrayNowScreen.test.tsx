import { screen } from '@testing-library/react-native';
import { MUMBAI, TROMSO } from '../../../tests/support/cities';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  performAction,
} from '../../../tests/support/launchApp';
import { buildAgiaryTimetable } from '../../../tests/support/timetables';
import { HOUR_MS } from '../../features/calendar/durations';

function openPrayLink(services) {
  return performAction(() => services.links.emit('divo://pray'));
}

async function openPrayNow(options) {
  const app = await launchApp(options);
  await openPrayLink(app.services);
  return app;
}

async function jumpToPrayer(title) {
  await pressButton(/^Contents/);
  await pressControl('radio', title);
}

function getContentsButton() {
  return screen.getByRole('button', { name: /^Contents/ });
}

describe('period', () => {
  test.each([
    ['the morning', '2024-08-15T10:00:00+05:30', 'Havan', 'Roj Hormazd, Mah Farvardin'],
    ['Second Havan', '2025-04-01T14:00:00+05:30', 'Second Havan', 'Roj Behram, Mah Avan'],
    ['the time before sunrise', '2024-08-16T05:00:00+05:30', 'Ushahin', 'Roj Hormazd, Mah Farvardin'],
    ['a Gatha day', '2025-08-13T21:00:00+05:30', 'Aiwisruthrem', 'Gatha Vohukshathra'],
  ])('uses the Gah and the day of %s', async (_, now, expectedGah, expectedDay) => {
    await openPrayNow({ now });

    expect(screen.getByRole('heading', { name: `Prayers for ${expectedGah} Geh` })).toBeOnTheScreen();
    expect(screen.getByText(expectedDay)).toBeOnTheScreen();
  });

  test.each([
    ['before sunrise', '2024-08-16T06:00+05:30', 'Havan'],
    ['after sunset', '2024-08-15T20:00+05:30', 'Uzirin'],
  ])("follows the Agiary's timetable %s", async (_, now, expectedGah) => {
    await openPrayNow({ now, settings: { timetable: buildAgiaryTimetable(MUMBAI) } });

    expect(screen.getByRole('heading', { name: `Prayers for ${expectedGah} Geh` })).toBeOnTheScreen();
  });

  test('names the Roj near the end of the Khorshed Niyayesh', async () => {
    await openPrayNow();
    await jumpToPrayer('Meher Niyayesh');

    await pressButton('Show earlier lines');

    expect(screen.getByText('roz Dādār Hormazd,')).toBeOnTheScreen();
  });

  test('asks for the Gah on a polar day', async () => {
    await openPrayNow({ now: '2026-06-21T12:00:00+02:00', settings: { city: TROMSO } });

    await pressButton('Uzirin Geh');

    expect(screen.getByRole('heading', { name: 'Prayers for Uzirin Geh' })).toBeOnTheScreen();
  });

  test('keeps the Gah and the Roj with which the recitation began', async () => {
    const { services } = await openPrayNow({ now: '2024-08-16T06:00:00+05:30' });

    await performAction(() => services.clock.advanceBy(HOUR_MS));

    expect(screen.getByRole('heading', { name: 'Prayers for Ushahin Geh' })).toBeOnTheScreen();
    expect(screen.getByText('Roj Hormazd, Mah Farvardin')).toBeOnTheScreen();
  });

  test('offers the current Gah an hour after the end of its own', async () => {
    const { services } = await openPrayNow();
    await performAction(() => services.clock.advanceBy(4 * HOUR_MS));

    await pressButton('Go to the present Geh');

    expect(screen.getByRole('heading', { name: 'Prayers for Rapithwin Geh' })).toBeOnTheScreen();
  });

  test('says that the reading has expired in the same Gah of the next day', async () => {
    const { services } = await openPrayNow();

    await performAction(() => services.clock.advanceBy(24 * HOUR_MS));

    expect(screen.getByText('These prayers are for a Geh that has ended.')).toBeOnTheScreen();
  });

  test('does not return to the previous Gah after an alert opened the new one', async () => {
    const { services } = await openPrayNow();
    await performAction(() => services.clock.advanceBy(3 * HOUR_MS));
    await openPrayLink(services);

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Prayers' })).toBeOnTheScreen();
  });

  test('opens the new Gah from its alert while the previous one is open', async () => {
    const { services } = await openPrayNow();
    await performAction(() => services.clock.advanceBy(3 * HOUR_MS));

    await openPrayLink(services);

    expect(screen.getByRole('heading', { name: 'Prayers for Rapithwin Geh' })).toBeOnTheScreen();
  });
});

describe('bookmark', () => {
  test.each([
    [0, 'Continue', 'Meher Niyayesh'],
    [3, /^Finish the prayers for Havan Geh/, 'Meher Niyayesh'],
    [24, 'Pray now', 'Kusti prayers'],
  ])('after a restart %d hours later, "%s" opens at %s', async (hourCount, buttonName, expectedTitle) => {
    const { services } = await openPrayNow();
    await jumpToPrayer('Meher Niyayesh');
    await performAction(() => services.clock.advanceBy(hourCount * HOUR_MS));
    await restartApp(services);
    await openTab('Prayers');

    await pressButton(buttonName);

    expect(getContentsButton()).toHaveTextContent(expectedTitle, { exact: false });
  });

  test('offers to start a resumed reading again', async () => {
    const { services } = await openPrayNow();
    await jumpToPrayer('Meher Niyayesh');
    await pressButton('Back');
    await openPrayLink(services);

    await pressButton('Start again');

    expect(screen.getByText('Kem nā Mazdā')).toBeVisible();
  });
});

describe('choices', () => {
  test('starts with the Sarosh Baj when the Kusti prayers are left out', async () => {
    await openPrayNow();
    await pressButton('Choose prayers');

    await pressControl('switch', 'Kusti prayers');
    await pressButton('Back');

    expect(getContentsButton()).toHaveTextContent(/Sarosh Baj/);
  });

  test('says that a daytime prayer is not said at night', async () => {
    await openPrayNow({ now: '2024-08-15T21:00:00+05:30' });

    await pressButton('Choose prayers');

    expect(screen.queryByRole('switch', { name: 'Khorshed Niyayesh' })).toBeNull();
    expect(screen.getByText('Not said in Aiwisruthrem Geh')).toBeOnTheScreen();
  });
});

describe('on Poonam', () => {
  const SUGGESTION = 'Suggested today, on Poonam';

  beforeEach(() => openPrayNow({ now: '2024-08-19T21:00:00+05:30' }));

  test('mounts no suggestion on the first screen', () => {
    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });

  test('suggests the Mah Bokhtar Niyayesh before the Tandorosti', async () => {
    await jumpToPrayer('Doa Tandorosti');

    expect(screen.getByText(SUGGESTION)).toBeOnTheScreen();
  });
});

test('shows an omitted Nirang as a step from the user’s book', async () => {
  await openPrayNow({ now: '2024-08-15T21:00:00+05:30' });

  await jumpToPrayer('Nirang of the Sarosh Yasht Vadi');

  expect(screen.getByRole('heading', { name: 'From your book' })).toBeOnTheScreen();
});
