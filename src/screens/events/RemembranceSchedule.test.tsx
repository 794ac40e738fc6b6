import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import {
  getStoredEvents,
  launchOnEvent,
  launchOnNewEvent,
  pickValue,
  selectFieldOption,
} from '../../../tests/support/eventActions';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  performAction,
} from '../../../tests/support/launchApp';

const OPTIONS = { now: '2010-01-24T10:00:00+05:30' };
const EVENT = buildEvent({ type: 'remembrance', title: 'Homi', date: '2010-01-23', reminders: [0] });

function getRow(name) {
  return screen.getByRole('button', { name });
}

async function enterDeath(date) {
  const app = await launchOnNewEvent(OPTIONS);
  await pressControl('radio', 'Remembrance');
  await enterText('Title', 'Homi');
  await pickValue(app.services, /^Date of passing/, date);
  return app;
}

test('requires an answer to "before sunrise?"', async () => {
  const { runtime } = await enterDeath('2010-01-23');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Choose Yes or No/);
  expect(getStoredEvents(runtime)).toEqual([]);
});

describe.each([
  { date: '2010-01-23', answer: 'No' },
  { date: '2010-01-24', answer: 'Yes' },
])('a death on $date with before sunrise "$answer"', ({ date, answer }) => {
  test('previews the published Roj', async () => {
    await enterDeath(date);

    await pressControl('radio', answer);

    expect(screen.getByText('Roj Dae-pa-Adar, Mah Shehrevar')).toBeOnTheScreen();
  });

  test('lists the published dates', async () => {
    await enterDeath(date);
    await pressControl('radio', answer);

    await pressButton('Save');

    expect(getRow('Dasmu')).toHaveTextContent(/Roj Sarosh, Mah Shehrevar/);
    expect(getRow('Chhamsi')).toHaveTextContent(/22 Jul 2010/);
    expect(getRow('Varsi')).toHaveTextContent(/23 Jan 2011/);
  });
});

test('lists no Masiso for a death on a Gatha day with no chosen Roj', async () => {
  await launchOnEvent(buildEvent({ type: 'remembrance', date: '2024-08-12' }));

  expect(screen.queryByText('Masiso')).toBeNull();
});

test('lists Masiso after the family chooses the Roj for a death on a Gatha day', async () => {
  await launchOnEvent(buildEvent({ type: 'remembrance', date: '2024-08-12' }));

  await pressButton('Choose the Roj');
  await selectFieldOption('Roj to keep each month', 'Farvardin');
  await pressButton('Save');

  expect(getRow('Masiso')).toHaveTextContent(/2 Sep 2024/);
});

test('names an observance in Agenda', async () => {
  await launchApp({ ...OPTIONS, events: [EVENT] });

  await openTab('Agenda');
  await pressControl('radio', 'Mine');

  expect(getRow('Uthamna')).toHaveTextContent(/Homi/);
});

test.each([
  ['Share the four days', OPTIONS, 'Uthamna before dawn: Tue, 26 Jan'],
  ['Share the first year', OPTIONS, 'Dasmu: Mon, 1 Feb 2010'],
  ['Share the dates', {}, 'Yearly Baj\nSun, 19 Jan 2025'],
])('"%s" shares its text', async (label, options, expectedLine) => {
  const { services } = await launchOnEvent(EVENT, options);

  await pressButton(label);

  expect(services.sharing.sharedTexts).toEqual([expect.stringContaining(expectedLine)]);
});

describe('after the first four days', () => {
  const options = { now: '2010-01-28T10:00:00+05:30' };

  test('the first row is the next observance', async () => {
    await launchOnEvent(EVENT, options);

    expect(screen.getAllByRole('button', { name: /2010/ })[0]).toHaveTextContent(/^Dasmu · in 4 days/);
  });

  test('the earlier dates are shown on request', async () => {
    await launchOnEvent(EVENT, options);

    await pressButton('Show 6 earlier dates');

    expect(getRow('Chaharum')).toBeOnTheScreen();
  });

  test('the link of an old reminder shows its row', async () => {
    const { services } = await launchOnEvent(EVENT, options);

    await performAction(() => services.links.emit(`divo://event/${EVENT.id}?observance=chaharum`));

    expect(getRow('Chaharum')).toBeOnTheScreen();
  });
});

test('the hint to tap a ceremony precedes the rows', async () => {
  await launchOnEvent(EVENT, OPTIONS);

  expect(screen.getAllByText(/^(Tap a ceremony|Paidust)/)[0]).toHaveTextContent(/^Tap a ceremony/);
});
