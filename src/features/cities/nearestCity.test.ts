import { listCities } from './cityList';
import { findNearestCity } from './nearestCity';

const WAGAH_BORDER = { lat: 31.605, lng: 74.574 };

function findCity(position, timeZone, cities = listCities()) {
  return findNearestCity(cities, position, { nowMs: Date.parse('2027-01-08T00:00Z'), timeZone });
}

test('returns the nearest city', () => {
  expect(findCity({ lat: 20.49, lng: 72.88 }, 'Asia/Kolkata').name).toBe('Udvada');
});

test.each([
  ['Asia/Kolkata', 'India'],
  ['Asia/Karachi', 'Pakistan'],
])('prefers the UTC offset of %s at a border', (timeZone, expectedCountry) => {
  expect(findCity(WAGAH_BORDER, timeZone).country).toBe(expectedCountry);
});

test('ignores a UTC offset that no nearby city has', () => {
  expect(findCity({ lat: 19.07, lng: 72.88 }, 'America/Toronto').name).toBe('Mumbai');
});

test('returns the nearest city when Intl does not know the zone of the phone', () => {
  expect(findCity({ lat: 19.07, lng: 72.88 }, 'GMT+05:30').name).toBe('Mumbai');
});

test('skips a city whose zone Intl does not know', () => {
  const cities = listCities().map(city =>
    city.name === 'Udvada' ? { ...city, timeZone: 'Asia/Unknown' } : city,
  );

  expect(findCity({ lat: 20.49, lng: 72.88 }, 'Europe/London', cities).timeZone).toBe('Asia/Kolkata');
});
