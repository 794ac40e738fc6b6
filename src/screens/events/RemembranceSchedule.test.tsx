import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import {
  getStoredEvents,
  launchOnEvent,
  launchOnNewEvent,
  pickValue,
  selectFieldOption,
} from '../../../tests/support/eventActions';
import { enterText, launchApp, openTab, pressButton, pressControl } from '../../../tests/support/launchApp';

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

test('names the observances in Agenda', async () => {
  await launchApp({ ...OPTIONS, events: [EVENT] });

  await openTab('Agenda');
  await pressControl('radio', 'Mine');

  expect(getRow('Uthamna')).toHaveTextContent(/Homi/);
  expect(getRow('Dasmu')).toHaveTextContent(/Homi/);
});

test('shares the schedule as text', async () => {
  const { services } = await launchOnEvent(EVENT, OPTIONS);

  await pressButton('Share the dates');

  expect(services.sharing.sharedTexts).toEqual([expect.stringContaining('Dasmu: Mon, 1 Feb 2010')]);
});

describe('changing a date', () => {
  test('marks the row as changed', async () => {
    const { services } = await launchOnEvent(EVENT, OPTIONS);

    await pickValue(services, 'Dasmu', '2010-02-02');

    expect(getRow('Dasmu')).toHaveTextContent(/2 Feb 2010 · changed/);
  });

  test('moves its reminder', async () => {
    const { services } = await launchOnEvent(EVENT, OPTIONS);

    await pickValue(services, 'Dasmu', '2010-02-02');

    const fireTimesMs = services.pushGateway.listPending().map(({ fireAtMs }) => fireAtMs);
    expect(fireTimesMs).toContain(Date.parse('2010-02-02T08:00:00+05:30'));
    expect(fireTimesMs).not.toContain(Date.parse('2010-02-01T08:00:00+05:30'));
  });

  test('keeps a change that arrives while the picker is open', async () => {
    const { runtime, services } = await launchOnEvent(EVENT, OPTIONS);
    jest.spyOn(services.dateTimePicker, 'open').mockImplementationOnce(async () => {
      await runtime.eventStore.saveEvents([{ ...EVENT, notes: 'At the Agiary' }]);
      return '2010-02-02';
    });

    await pressButton('Dasmu');

    expect(getStoredEvents(runtime)).toMatchObject([
      { notes: 'At the Agiary', observanceDateOverrides: { dasmu: '2010-02-02' } },
    ]);
  });

  test('can be undone', async () => {
    const { runtime } = await launchOnEvent(
      { ...EVENT, observanceDateOverrides: { dasmu: '2010-02-02' } },
      OPTIONS,
    );

    await pressButton('Restore 1 February 2010');

    expect(getStoredEvents(runtime)[0].observanceDateOverrides).toEqual({});
  });

  test('refuses a date before the death', async () => {
    const { services } = await launchOnEvent(EVENT, OPTIONS);

    await pickValue(services, 'Dasmu', '2010-01-02');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose 23 January 2010 or a later date.');
  });

  test('reports a failed write and keeps the date', async () => {
    const { services } = await launchOnEvent(EVENT, OPTIONS);
    services.storage.failures.write = true;

    await pickValue(services, 'Dasmu', '2010-02-02');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(getRow('Dasmu')).toHaveTextContent(/1 Feb 2010/);
  });
});
