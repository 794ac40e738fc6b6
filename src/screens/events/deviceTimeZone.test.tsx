import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { launchOnEvent, launchOnNewEvent } from '../../../tests/support/eventActions';
import { launchApp, openTab, pressButton, pressControl } from '../../../tests/support/launchApp';

function buildCeremony(fields) {
  return buildEvent({ type: 'navjote', repeat: 'none', ...fields });
}

describe('at 16:00 in Toronto, when it is the next date in the selected city', () => {
  const options = { now: '2027-01-08T16:00-05:00', timeZone: 'America/Toronto' };
  const event = buildCeremony({ date: '2027-01-08', time: '20:00' });

  test('Today lists an event of this evening', async () => {
    await launchApp({ ...options, events: [event] });

    expect(screen.getByText('Navjote · 8:00 pm · today')).toBeOnTheScreen();
  });

  test('Agenda lists it', async () => {
    await launchApp({ ...options, events: [event] });

    await openTab('Agenda');

    expect(screen.getByText('Navjote · 8:00 pm')).toBeOnTheScreen();
  });

  test('Event Detail says that it is today', async () => {
    await launchOnEvent(event, options);

    expect(screen.getByText('Fri, 8 Jan 2027 · today')).toBeOnTheScreen();
  });

  test('the widget says that it is today', async () => {
    const { services } = await launchApp({ ...options, events: [event] });

    expect(services.widgetBridge.state.content.eventsEntry.rows).toMatchObject([{ dateText: 'Today' }]);
  });

  test('a new event starts on the date of the phone', async () => {
    await launchOnNewEvent(options);

    await pressControl('radio', 'Navjote');

    expect(screen.getByRole('button', { name: 'Date: 8 January 2027' })).toBeOnTheScreen();
  });
});

describe('on 9 January in Los Angeles, for an event at 09:00 on the 10th in Mumbai', () => {
  const options = { now: '2027-01-09T09:00-08:00', timeZone: 'America/Los_Angeles' };
  const event = buildCeremony({
    date: '2027-01-10',
    time: '09:00',
    timeZone: 'Asia/Kolkata',
    reminders: [60],
  });

  test('Today shows both times', async () => {
    await launchApp({ ...options, events: [event] });

    expect(screen.getByText('Navjote · 9:00 am India time · today, 7:30 pm your time')).toBeOnTheScreen();
  });

  test('Event Detail shows the time on the phone', async () => {
    await launchOnEvent(event, options);

    expect(screen.getByText('Sun, 10 Jan 2027 · today, 7:30 pm your time')).toBeOnTheScreen();
  });

  test('Agenda lists it under the 9th', async () => {
    await launchApp({ ...options, events: [event] });
    await openTab('Agenda');

    await pressControl('radio', 'Mine');

    expect(screen.getByRole('heading', { name: /Jan$/ })).toHaveTextContent('Sat, 9 Jan');
  });

  test('the reminder shows the time on the phone', async () => {
    const { services } = await launchApp({ ...options, events: [event] });

    expect(services.pushGateway.listPending()[0].payload.body).toContain(
      'Sat, 9 Jan, 7:30\u00a0pm your time',
    );
  });
});

describe('on 9 January in Los Angeles, for a Dasmu at 09:00 on the 10th in Mumbai', () => {
  const options = { now: '2027-01-09T09:00-08:00', timeZone: 'America/Los_Angeles' };
  const event = buildEvent({
    type: 'remembrance',
    date: '2027-01-01',
    timeZone: 'Asia/Kolkata',
    ceremonyDetails: { dasmu: { time: '09:00' } },
  });

  test('Today shows both times', async () => {
    await launchApp({ ...options, events: [event] });

    expect(screen.getByText('Dasmu · 9:00 am India time · today, 7:30 pm your time')).toBeOnTheScreen();
  });

  test('its row has the day and time on the phone', async () => {
    await launchOnEvent(event, options);

    expect(screen.getByRole('button', { name: 'Dasmu · today' })).toHaveTextContent(/7:30 pm your time/);
  });

  test('its page shows the time on the phone', async () => {
    await launchOnEvent(event, options);

    await pressButton('Dasmu · today');

    expect(screen.getByText(/Sat, 9 Jan, 7:30 pm your time/)).toBeOnTheScreen();
  });

  test('it is past on the next day', async () => {
    await launchOnEvent(event, { ...options, now: '2027-01-10T09:00-08:00' });

    expect(screen.queryByRole('button', { name: /^Dasmu/ })).toBeNull();
  });
});
