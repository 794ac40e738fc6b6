import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildEvent, buildSampleEvents } from '../../../dev/sampleEvents';
import { enterText, launchApp, pressButton, performAction } from '../../../tests/support/launchApp';
import { buildOwnPrayer } from '../../../tests/support/prayers';

async function launchAndSearch(query, options) {
  const app = await launchApp(options);
  await pressButton('Search');
  await enterText('Search Divo', query);
  return app;
}

test('groups the results, with personal events first', async () => {
  await launchAndSearch('papeti', { events: [buildEvent({ title: 'Papeti lunch' })] });

  const headings = screen.getAllByRole('heading').map(heading => heading.props.children);

  expect(headings.slice(0, 3)).toEqual(['Search', 'Your events', 'Festivals']);
});

test.each([
  ['papeti', /^Pateti$/, 'Pateti'],
  ['આદર', /^Roj Adar$/, 'Roj 9 of 30'],
  ['adar mahino', /^Mah Adar$/, 'Sat, 12 Apr 2025'],
  ['uziran gah', /^Uzirin Geh$/, 'Times'],
  ['iranshah', /Iranshah/, 'Fire temple'],
  ['ashem vohu', /^Ashem Vohu$/, 'Ashem Vohu'],
  ['rustam', /Rustom/, 'Rustom'],
])('opens the result for %s', async (query, rowName, expectedHeading) => {
  await launchAndSearch(query, { events: [buildEvent({ title: 'Rustom' })] });

  await pressButton(rowName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test.each([
  ['yearlyGregorian', /^20AugRustomBirthday · turns 60$/],
  ['none', /^20AugRustomBirthday · in 1964$/],
])('dates an event whose repeat is %s', async (repeat, expectedText) => {
  await launchAndSearch('rustom', { events: [buildEvent({ title: 'Rustom', date: '1964-08-20', repeat })] });

  expect(screen.getByRole('button', { name: /Rustom/ })).toHaveTextContent(expectedText);
});

test('points to the user’s book for an omitted prayer', async () => {
  await launchAndSearch('patet pashemani');

  expect(screen.getByRole('button', { name: /^Patet Pashemani/ })).toHaveTextContent(/From your book/);
});

test('finds an own prayer by a word of its text', async () => {
  const { runtime } = await launchAndSearch('second line');

  await performAction(() => runtime.listStores.ownPrayers.updateState({ items: [buildOwnPrayer()] }));

  expect(screen.getByRole('button', { name: /^Mamaiji’s prayer/ })).toBeVisible();
});

test('lists the next dates of Amas', async () => {
  await launchAndSearch('amas', { now: '2027-01-08T10:00:00+05:30' });

  expect(screen.getByRole('button', { name: /Amas/ })).toHaveTextContent(
    /6 Feb 2027.*8 Mar 2027.*6 Apr 2027/,
  );
});

describe('a group of eight results', () => {
  const events = Array.from({ length: 8 }, () => buildEvent({ title: 'Rustom' }));

  test('shows six initially', async () => {
    await launchAndSearch('rustom', { events });

    expect(screen.getAllByText('Rustom')).toHaveLength(6);
  });

  test('starts with the results that fit above the keyboard', async () => {
    await launchAndSearch('', { events });
    fireEvent(screen.UNSAFE_getByType(FlatList), 'layout', { nativeEvent: { layout: { height: 330 } } });

    await enterText('Search Divo', 'rustom');

    expect(screen.getAllByText('Rustom')).toHaveLength(4);
  });

  test('shows all when it is expanded', async () => {
    await launchAndSearch('rustom', { events });

    await pressButton('Show all 8 results');

    expect(screen.getAllByText('Rustom')).toHaveLength(8);
  });
});

test('drops an event that is deleted while its result shows', async () => {
  const event = buildEvent({ title: 'Rustom' });
  const { runtime } = await launchAndSearch('rustom', { events: [event] });

  await performAction(() => runtime.eventStore.deleteEvents([event.id]));

  expect(await screen.findByRole('heading', { name: 'Nothing found' })).toBeVisible();
});

test('finds the last of 2,000 events', async () => {
  await launchAndSearch('tehmina', {
    events: [...buildSampleEvents(1999), buildEvent({ title: 'Tehmina' })],
  });

  expect(await screen.findByText('Tehmina')).toBeVisible();
});

test('returns to the introduction when the field is cleared', async () => {
  await launchAndSearch('navroz');

  await pressButton('Clear search');

  expect(screen.getByRole('heading', { name: 'Spell it your way' })).toBeVisible();
});

test('limits the field to 100 characters', async () => {
  await launchAndSearch('');

  expect(screen.getByLabelText('Search Divo')).toHaveProp('maxLength', 100);
});
