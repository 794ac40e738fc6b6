import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { deviceLocation } from './deviceLocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test('reads a low-accuracy position with a timeout that allows for the iOS prompt', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 19, longitude: 73 } }),
  );

  expect(await deviceLocation.requestLocation()).toEqual({
    status: 'found',
    coordinates: { lat: 19, lng: 73 },
  });
  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
    enableHighAccuracy: false,
    timeout: 60_000,
  });
});

test.each([
  [1, 'denied'],
  [3, 'unavailable'],
])('reports error code %i as %s', async (code, status) => {
  Geolocation.getCurrentPosition.mockImplementation((_, onError) => onError({ code, PERMISSION_DENIED: 1 }));

  expect(await deviceLocation.requestLocation()).toEqual({ status });
});

test('reports a refused Android permission as denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');

  expect(await deviceLocation.requestLocation()).toEqual({ status: 'denied' });
});
