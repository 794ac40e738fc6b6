import { fireEvent, screen } from '@testing-library/react-native';
import { buildEvent, buildSampleEvents } from '../../../dev/sampleEvents';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  performAction,
} from '../../../tests/support/launchApp';

const BIRTHDAY = buildEvent({ title: 'Freny', date: '1964-08-16', repeat: 'yearlyGregorian' });

async function openAgenda(options) {
  const app = await launchApp(options);
  await openTab('Agenda');
  return app;
}

async function changeSetting(rowName, optionName) {
  await openTab('More');
  await pressButton(rowName);
  await pressControl('radio', optionName);
  await openTab('Agenda');
}

function listDateHeaders() {
  return screen.queryAllByRole('heading', { name: /^\w{3}, \d/ }).map(header => header.props.children);
}

function queryRow(name) {
  return screen.queryByRole('button', { name });
}

test('shows the Gregorian and Parsi dates in the header of each day', async () => {
  await openAgenda();

  expect(screen.getByRole('heading', { name: 'Thu, 15 Aug' })).toBeVisible();
  expect(screen.getByText('Roj Hormazd, Mah Farvardin')).toBeVisible();
});

test('skips the days that have only an observance or an ordinary Roj', async () => {
  await openAgenda();

  expect(listDateHeaders().slice(0, 3)).toEqual(['Thu, 15 Aug', 'Sat, 17 Aug', 'Tue, 20 Aug']);
});

test('numbers the days of a festival that is under way', async () => {
  await openAgenda({ now: '2024-08-07T10:00:00+05:30' });

  expect(screen.getAllByRole('button', { name: /^Muktad/ })[0]).toHaveTextContent(/Day 3 of 10/);
});

test('shows the age on a birthday', async () => {
  await openAgenda({ events: [BIRTHDAY] });

  expect(queryRow(/^Freny/)).toHaveTextContent(/turns 60/);
});

test.each([
  ['Festivals', /^Navroze/, /^Freny/],
  ['Mine', /^Freny/, /^Navroze/],
])('applies the %s filter', async (filterName, visibleName, hiddenName) => {
  await openAgenda({ events: [BIRTHDAY] });

  await pressControl('radio', filterName);

  expect(queryRow(visibleName)).toBeVisible();
  expect(queryRow(hiddenName)).toBeNull();
});

test('says how to add an event when there is none', async () => {
  await openAgenda();

  await pressControl('radio', 'Mine');

  expect(screen.getByText(/^Tap \+ to add/)).toBeVisible();
});

test('offers no later dates when there is no event', async () => {
  await openAgenda();

  await pressControl('radio', 'Mine');

  expect(queryRow('Show later dates')).toBeNull();
});

describe('paging', () => {
  async function openEventsOn(dates) {
    await openAgenda({ events: dates.map(date => buildEvent({ date, repeat: 'none' })) });
    await pressControl('radio', 'Mine');
  }

  test('ends the first page on the 90th day', async () => {
    await openEventsOn(['2024-11-12', '2024-11-13']);

    expect(listDateHeaders()).toEqual(['Tue, 12 Nov']);
  });

  test('loads the next page when the user scrolls to the end', async () => {
    await openAgenda();
    const list = screen.getByTestId('agenda-list');

    fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: { y: 1 },
        contentSize: { height: 5000 },
        layoutMeasurement: { height: 500 },
      },
    });
    await performAction(() => fireEvent(list, 'endReached'));

    expect(screen.getByText('Shown up to 10 February 2025')).toBeVisible();
  });

  test('extends an empty first page to an event 180 days ahead', async () => {
    await openEventsOn(['2025-02-11']);

    expect(listDateHeaders()).toEqual(['Tue, 11 Feb 2025']);
  });

  test('skips empty pages to reach a distant event', async () => {
    await openEventsOn(['2024-11-12', '2027-01-01']);

    await pressButton('Show later dates');

    expect(listDateHeaders()).toEqual(['Tue, 12 Nov', 'Fri, 1 Jan 2027']);
  });

  test('renders only the first rows of 1,000 events', async () => {
    await openAgenda({ events: buildSampleEvents(1000) });

    expect(screen.getAllByRole('button').length).toBeLessThan(30);
  });
});

describe('between midnight and sunrise', () => {
  const now = '2024-08-16T03:00+05:30';

  test('keeps the event of the running Roj, and not that of the past date', async () => {
    const events = [
      buildEvent({ title: 'Kept by Roj', date: '2023-08-16', repeat: 'yearlyParsi' }),
      buildEvent({ title: 'Kept by date', date: '1964-08-15', repeat: 'yearlyGregorian' }),
    ];

    await openAgenda({ now, events });

    expect(queryRow(/^Kept by/)).toHaveTextContent(/^Kept by Roj/);
  });

  test('says when the festival of the running Roj ends', async () => {
    await openAgenda({ now });

    expect(screen.getByText('Until sunrise')).toBeVisible();
  });

  test('removes the previous date at sunrise', async () => {
    const { services } = await openAgenda({ now });

    await performAction(() => services.clock.setNowMs(Date.parse('2024-08-16T06:21+05:30')));

    expect(listDateHeaders()[0]).toBe('Sat, 17 Aug');
  });
});

test('lists no Navroze on the Kadmi New Year for a Shenshai user', async () => {
  await openAgenda({ now: '2024-07-16T10:00:00+05:30' });

  expect(queryRow(/^Navroze$/)).toBeNull();
});

test('moves the festivals when the reckoning changes', async () => {
  await openAgenda({ now: '2024-07-16T10:00:00+05:30' });

  await changeSetting(/^Reckoning/, /^Kadmi/);

  expect(queryRow(/^Navroze$/)).toBeVisible();
  expect(listDateHeaders().slice(0, 3)).toEqual(['Tue, 16 Jul', 'Thu, 18 Jul', 'Sun, 21 Jul']);
});

test('starts the 10-day Muktad on 5 August 2024', async () => {
  await openAgenda({ now: '2024-08-01T10:00:00+05:30' });

  expect(listDateHeaders()[0]).toBe('Mon, 5 Aug');
});

test('starts Muktad a day earlier when it has 18 days', async () => {
  await openAgenda({ now: '2024-08-01T10:00:00+05:30' });

  await changeSetting(/^Muktad/, /^18 days/);

  expect(listDateHeaders()[0]).toBe('Sun, 4 Aug');
  expect(queryRow(/Day 1 of 18/)).toBeVisible();
});

test.each([
  [/^Reckoning/, /^Kadmi/],
  [/^Reckoning/, /^Fasli/],
  [/^Muktad/, /^18 days/],
])('keeps a Roj birthday on its date when %s changes to %s', async (rowName, optionName) => {
  await openAgenda({ events: [buildEvent({ date: '2023-08-21', repeat: 'yearlyParsi' })] });

  await changeSetting(rowName, optionName);
  await pressControl('radio', 'Mine');

  expect(listDateHeaders()).toEqual(['Tue, 20 Aug']);
});

test.each([
  ['Add event', 'New event'],
  ['All festivals', 'Festivals'],
  [/^Navroze/, 'Navroze'],
])('opens from %s the screen headed %s', async (buttonName, expectedHeading) => {
  await openAgenda();

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});
