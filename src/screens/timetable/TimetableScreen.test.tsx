import { screen } from '@testing-library/react-native';
import { LONDON, MUMBAI } from '../../../tests/support/cities';
import { enterText, launchApp, openTab, pressButton, pressControl } from '../../../tests/support/launchApp';
import { buildAgiaryTimetable } from '../../../tests/support/timetables';

const HAVAN_LABEL = 'Havan: minutes before sunrise';
const AGIARY_SETTINGS = { timetable: buildAgiaryTimetable(MUMBAI) };

async function openFromMore(name, options) {
  const app = await launchApp(options);
  await openTab('More');
  await pressButton(name);
  return app;
}

async function openAgiaryForm(options) {
  const app = await openFromMore(/^Geh timetable/, options);
  await pressControl('radio', 'My Agiary’s times');
  return app;
}

test("a saved timetable moves Today's Geh", async () => {
  await openFromMore(/^Geh timetable/);

  await pressControl('radio', 'Local mean noon');
  await pressButton('Save');
  await openTab('Today');

  expect(screen.getByRole('button', { name: /^Havan Geh, until 12:38 pm/ })).toBeOnTheScreen();
});

test('a saved fixed time reaches the widgets', async () => {
  const { services } = await openAgiaryForm();

  services.dateTimePicker.queuedValues.push('12:45');
  await pressButton(/^Rapithwin begins at:/);
  await pressButton('Save');

  expect(services.widgetBridge.state.content.todayEntry.gahDetailText).toBe('until 12:45\u00a0pm');
});

test('a saved offset moves the pending Geh alerts', async () => {
  const { services } = await openAgiaryForm({
    now: '2024-08-15T04:00+05:30',
    settings: { gahAlertIds: ['havan'] },
  });

  await enterText(HAVAN_LABEL, '36');
  await pressButton('Save');

  expect(services.pushGateway.pending.get(`havan:2024-08-15:${MUMBAI.id}`).fireAtMs).toBe(
    Date.parse('2024-08-15T05:44+05:30'),
  );
});

test.each(['-36', '121', '3.5', 'half'])('names the valid offsets when given "%s"', async text => {
  await openAgiaryForm();

  await enterText(HAVAN_LABEL, text);

  expect(screen.getByText(/^Enter the minutes as a number from 0 to 120/)).toBeOnTheScreen();
});

test('does not save an Uzirin that is before Rapithwin', async () => {
  const { services } = await openAgiaryForm();

  services.dateTimePicker.queuedValues.push('12:00');
  await pressButton(/^Uzirin begins at:/);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test("keeps the Agiary's times while the sun is selected", async () => {
  await openFromMore(/^Geh timetable/, { settings: AGIARY_SETTINGS });
  await pressControl('radio', 'By the sun');
  await pressButton('Save');

  await pressButton(/^Geh timetable/);
  await pressControl('radio', 'My Agiary’s times');

  expect(screen.getByLabelText(HAVAN_LABEL)).toHaveDisplayValue('36');
});

test('asks before it discards a change', async () => {
  await openAgiaryForm();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

describe('between an early Havan and sunrise', () => {
  const options = { now: '2024-08-15T06:00+05:30', settings: AGIARY_SETTINGS };

  test('Today shows Havan', async () => {
    await launchApp(options);

    expect(screen.getByRole('button', { name: /^Havan Geh, until 12:40 pm/ })).toBeOnTheScreen();
  });

  test('Times marks the running Havan', async () => {
    await openFromMore(/^Times/, options);

    expect(screen.getByLabelText('Havan, 5:44 am to 12:40 pm, now')).toBeOnTheScreen();
  });

  test('the widget shows Havan under the previous Roj', async () => {
    const { services } = await launchApp(options);

    expect(services.widgetBridge.state.content.todayEntry).toMatchObject({
      gahName: 'Havan',
      dayName: 'Vahishtoisht',
    });
  });
});

test('Times says which Geh fell back to the sun', async () => {
  const timetable = buildAgiaryTimetable(LONDON, { uzirinMinuteOfDay: 18 * 60 });

  await openFromMore(/^Times/, { now: '2026-12-12T10:00Z', settings: { city: LONDON, timetable } });

  expect(screen.getByText(/^Uzirin follows the sun on this day/)).toBeOnTheScreen();
});

test("Times says that the Agiary's times belong to another city", async () => {
  await openFromMore(/^Times/, { settings: { ...AGIARY_SETTINGS, city: LONDON } });

  expect(
    screen.getByText('Your Agiary’s times are for Mumbai. In London, the Gehs follow the sun.'),
  ).toBeOnTheScreen();
});
