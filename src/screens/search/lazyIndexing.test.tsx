// The index of the bundled content is memoized in its module, so this test needs a file of its own.
import MiniSearch from 'minisearch';
import { buildEvent } from '../../../dev/sampleEvents';
import { enterText, launchApp, pressButton } from '../../../tests/support/launchApp';

test('builds no search index until Search is used', async () => {
  const addSpy = jest.spyOn(MiniSearch.prototype, 'add');
  await launchApp({ events: [buildEvent()] });
  expect(addSpy).not.toHaveBeenCalled();

  await pressButton('Search');
  await enterText('Search Divo', 'navroz');

  expect(addSpy).toHaveBeenCalledWith(expect.objectContaining({ name: 'Navroze' }));
});
