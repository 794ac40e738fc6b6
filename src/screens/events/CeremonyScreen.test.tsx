import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { getStoredEvents, launchOnEvent, pickValue } from '../../../tests/support/eventActions';
import { enterText, pressButton, pressControl, performAction } from '../../../tests/support/launchApp';

const EVENT = buildEvent({ type: 'remembrance', title: 'Homi', date: '2010-01-23', reminders: [0] });

function getRow(name) {
  return screen.getByRole('button', { name });
}

async function launchOnCeremony(name, event = EVENT) {
  const app = await launchOnEvent(event, { now: '2010-01-23T14:00:00+05:30' });
  await pressButton(name);
  return app;
}

async function pickDasmuDate(date) {
  const app = await launchOnCeremony('Dasmu');
  await pickValue(app.services, /^Date:/, date);
  return app;
}

test('says what the ceremony is', async () => {
  await launchOnCeremony('Paidust');

  expect(screen.getByText(/^The Paidust is the funeral/)).toBeOnTheScreen();
});

test('shows the fields before the description', async () => {
  await launchOnCeremony('Paidust');

  expect(screen.getAllByText(/^(Place$|The Paidust is the funeral)/)[0]).toHaveTextContent('Place');
});

test('opens a prayer of the ceremony', async () => {
  await launchOnCeremony('Paidust');

  await pressButton('Dokhma no Namaskar');

  expect(screen.getByText(/^Recite at some distance/)).toBeOnTheScreen();
});

test('shows a saved time and place on the row', async () => {
  const { services } = await launchOnCeremony('Uthamna');
  await pickValue(services, /^Time:/, '15:40');
  await enterText('Place', ' Doongerwadi ');

  await pressButton('Save');

  expect(getRow('Uthamna')).toHaveTextContent(/3:40 pm · Doongerwadi/);
});

test('saves a change of the time zone', async () => {
  const { runtime } = await launchOnCeremony('Uthamna', { ...EVENT, timeZone: 'Europe/London' });
  await pressButton(/^Time zone:/);
  await pressButton('Use my phone’s time');

  await pressButton('Save');

  expect(getStoredEvents(runtime)).toMatchObject([{ timeZone: null }]);
});

test('a Paidust with no day says that it has no reminder', async () => {
  await launchOnEvent(EVENT, { now: '2010-01-23T14:00:00+05:30' });

  expect(getRow('Paidust')).toHaveTextContent(/No reminder until its day is fixed/);
});

test('a Paidust on the day of passing adds that evening’s Sarosh', async () => {
  await launchOnCeremony('Paidust');
  await pressControl('radio', 'Sat, 23 Jan');

  await pressButton('Save');

  expect(getRow('Sarosh · today')).toBeOnTheScreen();
});

test('asks before it discards a typed place', async () => {
  await launchOnCeremony('Uthamna');
  await enterText('Place', 'Doongerwadi');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('refuses a place that is too long', async () => {
  await launchOnCeremony('Uthamna');

  await enterText('Place', 'x'.repeat(121));

  expect(screen.getByRole('alert')).toHaveTextContent('Keep the place to 120 characters or fewer.');
});

describe('changing a date', () => {
  test('marks the row as changed', async () => {
    await pickDasmuDate('2010-02-02');

    await pressButton('Save');

    expect(getRow('Dasmu')).toHaveTextContent(/2 Feb 2010 · changed/);
  });

  test('moves its reminder', async () => {
    const { services } = await pickDasmuDate('2010-02-02');

    await pressButton('Save');

    const fireTimesMs = services.pushGateway.listPending().map(({ fireAtMs }) => fireAtMs);
    expect(fireTimesMs).toContain(Date.parse('2010-02-02T08:00:00+05:30'));
    expect(fireTimesMs).not.toContain(Date.parse('2010-02-01T08:00:00+05:30'));
  });

  test('keeps a change that arrives while the screen is open', async () => {
    const { runtime } = await pickDasmuDate('2010-02-02');
    const syncedFields = { notes: 'Bring sandalwood', ceremonyDetails: { dasmu: { place: 'Home' } } };
    await performAction(() => runtime.eventStore.saveEvents([{ ...EVENT, ...syncedFields }]));

    await pressButton('Save');

    expect(getStoredEvents(runtime)).toMatchObject([
      { ...syncedFields, observanceDateOverrides: { dasmu: '2010-02-02' } },
    ]);
  });

  test('can be undone', async () => {
    const { runtime } = await launchOnCeremony('Dasmu', {
      ...EVENT,
      observanceDateOverrides: { dasmu: '2010-02-02' },
    });

    await pressButton('Restore 1 February 2010');
    await pressButton('Save');

    expect(getStoredEvents(runtime)[0].observanceDateOverrides).toEqual({});
  });

  test('refuses a date before the death', async () => {
    await pickDasmuDate('2010-01-02');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose 23 January 2010 or a later date.');
  });

  async function saveWithWriteFailure() {
    const { services } = await pickDasmuDate('2010-02-02');
    services.storage.failures.write = true;
    await pressButton('Save');
  }

  test('reports a failed write', async () => {
    await saveWithWriteFailure();

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  });

  test('keeps the form after a failed write', async () => {
    await saveWithWriteFailure();

    expect(getRow(/^Date:/)).toHaveTextContent(/2 Feb 2010/);
  });
});
