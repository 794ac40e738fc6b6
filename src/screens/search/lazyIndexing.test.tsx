import MiniSearch from 'minisearch';
import { buildEvent } from '../../../dev/sampleEvents';
import { enterText, launchApp, pressButton } from '../../../tests/support/launchApp';

afterEach(() => jest.restoreAllMocks());

test('builds no search index at launch', async () => {
  const addSpy = jest.spyOn(MiniSearch.prototype, 'add');

  await launchApp({ events: [buildEvent()] });

  expect(addSpy).not.toHaveBeenCalled();
});

test('builds the search index when Search is used', async () => {
  const addSpy = jest.spyOn(MiniSearch.prototype, 'add');
  await launchApp({ events: [buildEvent()] });

  await pressButton('Search');
  await enterText('Search Divo', 'navroz');

  expect(addSpy).toHaveBeenCalledWith(expect.objectContaining({ name: expect.stringMatching(/^Navroze/) }));
});
