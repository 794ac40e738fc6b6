import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import {
  getStoredEvents,
  launchOnEvent,
  launchOnNewEvent,
  pickValue,
} from '../../../tests/support/eventActions';
import { enterText, pressButton, pressControl } from '../../../tests/support/launchApp';

async function startEvent(typeName, options) {
  const app = await launchOnNewEvent(options);
  await pressControl('radio', typeName);
  await enterText('Title', 'Homi');
  return app;
}

async function startEditing(event) {
  const app = await launchOnEvent(event);
  await pressButton('Edit');
  return app;
}

test('asks for no time on a birthday', async () => {
  await launchOnNewEvent();

  expect(screen.queryByRole('button', { name: /^Time:/ })).toBeNull();
});

test('refuses a date of birth that was never chosen', async () => {
  const { runtime } = await startEvent('Birthday');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a date.');
  expect(getStoredEvents(runtime)).toEqual([]);
});

describe('a date of passing after the date of the phone', () => {
  async function saveDeath(date, options) {
    const { runtime, services } = await startEvent('Remembrance', options);
    await pickValue(services, /^Date of passing/, date);
    await pressControl('radio', 'No');
    await pressButton('Save');
    return getStoredEvents(runtime);
  }

  test('is refused', async () => {
    const events = await saveDeath('2024-08-16');

    expect(screen.getByRole('alert')).toHaveTextContent(/cannot be in the future/);
    expect(events).toEqual([]);
  });

  test('is refused in Mumbai until midnight', async () => {
    expect(await saveDeath('2027-01-09', { now: '2027-01-08T23:50+05:30' })).toEqual([]);
  });

  test('is accepted when that date has begun in India', async () => {
    const events = await saveDeath('2027-01-09', {
      now: '2027-01-08T22:00-05:00',
      timeZone: 'America/Toronto',
    });

    expect(events).toMatchObject([{ date: '2027-01-09' }]);
  });

  test('does not block another edit when it is already stored', async () => {
    const { runtime } = await startEditing(buildEvent({ type: 'remembrance', date: '2025-01-01' }));

    await enterText('Title', 'Homi');
    await pressButton('Save');

    expect(getStoredEvents(runtime)).toMatchObject([{ title: 'Homi' }]);
  });
});

test('keeps the explanation of the sunrise question beside its error', async () => {
  await startEvent('Remembrance');

  await pressButton('Save');

  expect(screen.getByText(/^Choose Yes or No/)).toBeOnTheScreen();
  expect(screen.getByText(/^Between midnight and sunrise/)).toBeOnTheScreen();
});

describe('changing a birthday to a remembrance', () => {
  test('empties a stored date', async () => {
    await startEditing(buildEvent());

    await pressControl('radio', 'Remembrance');

    expect(screen.getByRole('button', { name: 'Date of passing: Choose' })).toBeOnTheScreen();
  });

  test('empties a date that was just picked', async () => {
    const { services } = await launchOnNewEvent();
    await pickValue(services, /^Date of birth/, '1940-03-02');

    await pressControl('radio', 'Remembrance');

    expect(screen.getByRole('button', { name: 'Date of passing: Choose' })).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await startEditing(buildEvent({ date: '1940-03-02' }));
    await pressControl('radio', 'Remembrance');

    await pressControl('radio', 'Birthday');

    expect(screen.getByRole('button', { name: 'Date of birth: 2 March 1940' })).toBeOnTheScreen();
  });
});

describe('correcting a date of passing that has changed dates', () => {
  const observanceDateOverrides = { uthamna: '2010-01-24', dasmu: '2010-02-02' };

  async function saveCorrection() {
    const app = await startEditing(
      buildEvent({ type: 'remembrance', date: '2010-01-23', observanceDateOverrides }),
    );
    await pickValue(app.services, /^Date of passing/, '2010-01-25');
    await pressButton('Save');
    return app;
  }

  test('names a date that cannot be kept', async () => {
    await saveCorrection();

    expect(screen.getByText(/Uthamna: 24 Jan 2010 no longer fits/)).toBeOnTheScreen();
  });

  test.each([
    ['Reset the dates', {}],
    ['Keep our dates', { dasmu: '2010-02-02' }],
    ['Keep editing', observanceDateOverrides],
  ])('"%s" leaves the changed dates %j', async (buttonName, expected) => {
    const { runtime } = await saveCorrection();

    await pressButton(buttonName);

    expect(getStoredEvents(runtime)[0].observanceDateOverrides).toEqual(expected);
  });
});
