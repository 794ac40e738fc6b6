import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  enterText,
  pressButton,
  renderApp,
  restartApp,
  performAction,
} from '../../../tests/support/launchApp';

async function openCityList() {
  const { services } = await renderApp(createFakeServices());
  await pressButton('Choose my city');
  return services;
}

function expectCity(name) {
  expect(screen.getByRole('button', { name: `City: ${name}` })).toBeOnTheScreen();
}

test('keeps a searched city after a restart', async () => {
  const services = await openCityList();
  await enterText('Search for a city', 'poona');
  await pressButton(/^Pune/);
  await pressButton('Not now');

  await restartApp(services);

  expectCity('Pune');
});

test('selects the nearest city from the location', async () => {
  await openCityList();

  await pressButton('Use my location');
  await pressButton('Not now');

  expectCity('Navsari');
});

test.each(['denied', 'unavailable'])('leads to the list when the location is %s', async status => {
  const services = await openCityList();
  services.location.state.result = { status };

  await pressButton('Use my location');

  expect(screen.getByText(/choose your city from the list/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Mumbai/ })).toBeOnTheScreen();
});

test('ignores a location that arrives after a city was chosen', async () => {
  const services = await openCityList();
  let resolveLocation;
  services.location.requestLocation = () => new Promise(resolve => (resolveLocation = resolve));
  await pressButton('Use my location');
  await pressButton(/^Surat/);

  await performAction(() => resolveLocation(services.location.state.result));
  await pressButton('Not now');

  expectCity('Surat');
});

test('selects Mumbai and shows a banner when the city is skipped', async () => {
  await renderApp(createFakeServices());

  await pressButton('Skip for now');
  await pressButton('Not now');

  expectCity('Mumbai');
  expect(screen.getByText(/Choose your city to see your own/)).toBeOnTheScreen();
});

test.each([
  ['America/Toronto', 'Toronto'],
  ['Asia/Katmandu', 'Kathmandu'],
  ['UTC', 'Mumbai'],
])('selects for a phone in %s the default city %s', async (timeZone, expectedName) => {
  await renderApp(createFakeServices({ timeZone }));

  await pressButton('Skip for now');
  await pressButton('Not now');

  expectCity(expectedName);
});

test('names a location in the country after the nearest city', async () => {
  const services = await openCityList();
  services.location.state.result = { status: 'found', coordinates: { lat: 43.75, lng: -102.9 } };

  await pressButton('Use my location');
  await pressButton('Not now');

  expectCity('Near Rapid City');
});

test.each([
  ['Allow notifications', 'granted'],
  ['Not now', 'undetermined'],
])('leaves the permission after "%s" %s', async (label, expectedPermission) => {
  const services = createFakeServices();
  services.pushGateway.state.permission = 'undetermined';
  await renderApp(services);
  await pressButton('Skip for now');

  await pressButton(label);

  expect(services.pushGateway.state.permission).toBe(expectedPermission);
});

test('changes the located city before completing', async () => {
  await openCityList();
  await pressButton('Use my location');

  await pressButton(/^Navsari, India/);
  await pressButton(/^Surat/);
  await pressButton('Not now');

  expectCity('Surat');
});
