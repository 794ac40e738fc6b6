import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { launchOnEvent } from '../../../tests/support/eventActions';
import { pressButton } from '../../../tests/support/launchApp';

test('shows both dates, the notes and the reminders', async () => {
  await launchOnEvent(buildEvent({ date: '1980-07-16', notes: 'Order sev', reminders: [780, 0] }));

  expect(screen.getByText('Wednesday, 16 July 1980')).toBeOnTheScreen();
  expect(screen.getByText('Roj Ashishvangh, Mah Bahman')).toBeOnTheScreen();
  expect(screen.getByText('Order sev')).toBeOnTheScreen();
  expect(screen.getByText('The evening before That morning')).toBeOnTheScreen();
});

test('labels each of both birthdays with the age', async () => {
  await launchOnEvent(buildEvent({ date: '1964-09-20', repeat: 'yearlyGregorianAndParsi' }));

  expect(screen.getByRole('button', { name: 'Roj birthday · turns 60' })).toHaveTextContent(
    /5 Sep 2024 · in 21 days/,
  );
  expect(screen.getByRole('button', { name: 'Birthday · turns 60' })).toHaveTextContent(/20 Sep 2024/);
});

test('keeps the reckoning of the event under another setting', async () => {
  await launchOnEvent(buildEvent({ date: '1980-07-16' }), { settings: { reckoning: 'fasli' } });

  expect(screen.getByText('1349 YZ · Shenshai')).toBeOnTheScreen();
  expect(screen.getByText(/5 Jul 2025/)).toBeOnTheScreen();
});

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'shows an all-day event on its date in %s',
  async timeZone => {
    await launchOnEvent(buildEvent({ date: '2026-08-15', repeat: 'none' }), { timeZone });

    expect(screen.getByText('Saturday, 15 August 2026')).toBeOnTheScreen();
    expect(screen.getByText('Sat, 15 Aug 2026')).toBeOnTheScreen();
  },
);

test('says that a past event has no next date', async () => {
  await launchOnEvent(buildEvent({ repeat: 'none' }));

  expect(screen.getByText(/This day has passed/)).toBeOnTheScreen();
});

test('says that an event no longer exists', async () => {
  await launchOnEvent(buildEvent(), { events: [] });

  expect(screen.getByText('This event is no longer here')).toBeOnTheScreen();
});

test('leads to Agenda from an event that no longer exists', async () => {
  await launchOnEvent(buildEvent(), { events: [] });

  await pressButton('Open Agenda');

  expect(screen.getByRole('heading', { name: 'Agenda' })).toBeOnTheScreen();
});
