import { Linking } from 'react-native';
import { createDeviceLinks } from './deviceLinks';

function emitUrl(url) {
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;
  handleEvent({ url });
}

async function subscribeToUrls(links) {
  const urls = [];
  const unsubscribe = links.subscribe(url => urls.push(url));
  await Linking.getInitialURL();
  return { urls, unsubscribe };
}

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
});

test('reports the initial URL', async () => {
  Linking.getInitialURL.mockResolvedValue('divo://times');

  const { urls } = await subscribeToUrls(createDeviceLinks());

  expect(urls).toEqual(['divo://times']);
});

test('reports a URL that is opened after the subscription', async () => {
  const { urls } = await subscribeToUrls(createDeviceLinks());

  emitUrl('divo://agenda');

  expect(urls).toEqual(['divo://agenda']);
});

test('reports a URL that is opened before the subscription', async () => {
  const links = createDeviceLinks();
  emitUrl('divo://times');

  const { urls } = await subscribeToUrls(links);

  expect(urls).toEqual(['divo://times']);
});

test('reports a buffered URL to the first subscriber only', async () => {
  const links = createDeviceLinks();
  emitUrl('divo://times');
  const { unsubscribe } = await subscribeToUrls(links);
  unsubscribe();

  const { urls } = await subscribeToUrls(links);

  expect(urls).toEqual([]);
});
