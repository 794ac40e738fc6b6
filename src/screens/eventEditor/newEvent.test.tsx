import { fireEvent, screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import {
  getStoredEvents,
  launchOnNewEvent,
  openEvent,
  pickValue,
  selectFieldOption,
} from '../../../tests/support/eventActions';
import {
  enterText,
  pressButton,
  pressControl,
  restartApp,
  performAction,
} from '../../../tests/support/launchApp';
import { MAX_EVENT_COUNT } from '../../features/events/eventLimits';

async function startEvent(options) {
  const app = await launchOnNewEvent(options);
  await enterText('Title', 'Freny');
  await pickValue(app.services, /^Date of birth/, '2024-08-15');
  return app;
}

test('saves both birthdays with two reminders from a title and a date alone', async () => {
  const { runtime, services } = await launchOnNewEvent();

  await enterText('Title', ' ફ્રેની 🎂 ');
  await pickValue(services, /^Date of birth/, '1980-07-16');
  await pressButton('Save');

  expect(getStoredEvents(runtime)).toMatchObject([
    { title: 'ફ્રેની 🎂', date: '1980-07-16', repeat: 'yearlyGregorianAndParsi', reminders: [780, 0] },
  ]);
});

test('reopens 1969-07-27 on the same date and on 3/12/1338 after a restart', async () => {
  const { runtime, services } = await startEvent();
  await pickValue(services, /^Date of birth/, '1969-07-27');
  await pressButton('Save');

  await restartApp(services);
  await openEvent(services, getStoredEvents(runtime)[0]);
  await pressButton('Edit');

  expect(screen.getByRole('button', { name: 'Date of birth: 27 July 1969' })).toBeOnTheScreen();
  expect(screen.getByText('Roj Ardibehesht, Mah Aspandarmad')).toBeOnTheScreen();
  expect(screen.getByText('1338 YZ · Shenshai')).toBeOnTheScreen();
});

test('previews the Roj of a picked date', async () => {
  const { services } = await startEvent();

  await pickValue(services, /^Date of birth/, '1980-07-16');

  expect(screen.getByText('Roj Ashishvangh, Mah Bahman')).toBeOnTheScreen();
});

test('previews the previous Roj and its next date for a birth before sunrise', async () => {
  const { services } = await startEvent();
  await pickValue(services, /^Date of birth/, '1980-07-16');

  await pressControl('switch', 'Before sunrise');

  expect(screen.getByText('Roj Din, Mah Bahman')).toBeOnTheScreen();
  expect(screen.getByText('Next: Fri, 4 Jul 2025 Roj birthday · turns 45')).toBeOnTheScreen();
});

describe('entry by Roj and Mah', () => {
  async function saveRojAndMah() {
    await pressButton('Enter by Roj and Mah');
    await selectFieldOption('Roj', 'Behram');
    await selectFieldOption('Mah', 'Adar');
    await pressButton('Save');
  }

  test('saves the event on its latest date', async () => {
    const { runtime } = await startEvent();

    await saveRojAndMah();

    expect(getStoredEvents(runtime)).toMatchObject([
      { rojIndex: 20, mahIndex: 9, date: '2024-05-01', isYearKnown: false, repeat: 'yearlyParsi' },
    ]);
  });

  test('shows no age', async () => {
    await startEvent();

    await saveRojAndMah();

    expect(screen.getAllByText('Roj birthday')).toHaveLength(5);
  });
});

test('uses the reckoning of the setting', async () => {
  const { runtime } = await startEvent({ settings: { reckoning: 'kadmi' } });

  await pressButton('Save');

  expect(getStoredEvents(runtime)).toMatchObject([{ reckoning: 'kadmi', rojIndex: 1, mahIndex: 2 }]);
});

test('saves a time in the zone of a chosen city, with a reminder an hour before', async () => {
  const { runtime, services } = await startEvent();
  await pressControl('radio', 'Navjote');

  await pickValue(services, 'Time: All day', '18:30');
  await pressButton(/^Time zone/);
  await enterText('Search for a city', 'Toronto');
  await pressButton(/^Toronto/);
  await pressButton('Save');

  expect(getStoredEvents(runtime)).toMatchObject([
    { time: '18:30', timeZone: 'America/Toronto', reminders: [60] },
  ]);
  expect(screen.getByText(/6:30 pm Toronto time/)).toBeOnTheScreen();
});

test('does not offer a reminder that the event already has', async () => {
  await startEvent();

  await pressButton('Remove reminder: That morning');
  await pressButton('Add a reminder');

  expect(screen.getByRole('radio', { name: 'That morning' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'The evening before' })).toBeNull();
});

test('offers no fourth reminder', async () => {
  await startEvent();

  await pressButton('Add a reminder');
  await pressControl('radio', '1 week before');

  expect(screen.getAllByRole('button', { name: /^Remove reminder/ })).toHaveLength(3);
  expect(screen.queryByRole('button', { name: 'Add a reminder' })).toBeNull();
});

test.each([
  { label: 'Title', text: '  ', message: 'Enter a title.' },
  { label: 'Title', text: 'a'.repeat(81), message: 'Keep the title to 80 characters or fewer.' },
  { label: 'Notes', text: 'a'.repeat(501), message: 'Keep the notes to 500 characters or fewer.' },
])('refuses to save and shows "$message"', async ({ label, text, message }) => {
  const { runtime } = await startEvent();

  await enterText(label, text);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(getStoredEvents(runtime)).toEqual([]);
});

test('shows the error of a title as it is typed', async () => {
  await launchOnNewEvent();

  await enterText('Title', 'a'.repeat(81));

  expect(screen.getByRole('alert')).toHaveTextContent('Keep the title to 80 characters or fewer.');
});

test('removes only the error of the title when a title is typed', async () => {
  await launchOnNewEvent();
  await pressButton('Save');

  await enterText('Title', 'Freny');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a date.');
});

test('makes one event from a double tap on Save', async () => {
  const { runtime } = await startEvent();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await performAction(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await pressButton('Back');

  expect(getStoredEvents(runtime)).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Agenda' })).toBeOnTheScreen();
});

test('reports a failed write', async () => {
  const { services } = await startEvent();
  services.storage.failures.write = true;

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
});

test('saves the same form on the next try after a failed write', async () => {
  const { runtime, services } = await startEvent();
  services.storage.failures.write = true;
  await pressButton('Save');
  services.storage.failures.write = false;

  await pressButton('Save');

  expect(getStoredEvents(runtime)).toMatchObject([{ title: 'Freny' }]);
});

test('names the limit when 10,000 events are stored', async () => {
  await startEvent({ events: Array.from({ length: MAX_EVENT_COUNT }, () => buildEvent({ repeat: 'none' })) });

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 10,000 events/);
});

describe('Cancel', () => {
  test('leaves an untouched form at once', async () => {
    await launchOnNewEvent();

    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Agenda' })).toBeOnTheScreen();
  });

  test('keeps the changes after "Keep editing"', async () => {
    await startEvent();

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Freny');
  });

  test('saves nothing after "Discard"', async () => {
    const { runtime } = await startEvent();

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Agenda' })).toBeOnTheScreen();
    expect(getStoredEvents(runtime)).toEqual([]);
  });
});

test('asks before a widget link discards changes', async () => {
  const { services } = await startEvent();

  await performAction(() => services.links.emit('divo://today'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
