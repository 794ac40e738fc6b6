import { listCities } from './cityList';
import { findNearestCity } from './nearestCity';

/** On the border of India and Pakistan, over 25 km from any city. */
const THAR_DESERT = { lat: 25.74, lng: 70.26 };

function findCity(position, timeZone, cities = listCities()) {
  return findNearestCity(cities, position, { nowMs: Date.parse('2027-01-08T00:00Z'), timeZone });
}

test('returns the nearest city', () => {
  expect(findCity({ lat: 20.49, lng: 72.88 }, 'Asia/Kolkata').name).toBe('Udvada');
});

test.each([
  ['Asia/Kolkata', 'India'],
  ['Asia/Karachi', 'Pakistan'],
])('prefers the UTC offset of %s when no city is near', (timeZone, expectedCountry) => {
  expect(findCity(THAR_DESERT, timeZone).country).toBe(expectedCountry);
});

test.each([
  ['Karachi', { lat: 24.86, lng: 67.02 }, 'Asia/Kolkata'],
  ['Rapid City', { lat: 44.08, lng: -103.23 }, 'America/Denver'],
  ['Mumbai', { lat: 18.91, lng: 72.82 }, 'Asia/Kolkata'],
])('returns %s at %j for a phone in %s', (expectedName, position, timeZone) => {
  expect(findCity(position, timeZone)).toEqual(listCities().find(({ name }) => name === expectedName));
});

test('uses the position, rounded to 0.1 degree, when no city is near', () => {
  expect(findCity(THAR_DESERT, 'Asia/Kolkata')).toMatchObject({ lat: 25.7, lng: 70.3, isOutsideCity: true });
});

test('gives two positions near one city distinct ids, which key the cached sun times', () => {
  const otherPosition = { ...THAR_DESERT, lng: 70.4 };

  expect(findCity(otherPosition, 'Asia/Kolkata').id).not.toBe(findCity(THAR_DESERT, 'Asia/Kolkata').id);
});

test('ignores a UTC offset that no nearby city has', () => {
  expect(findCity(THAR_DESERT, 'America/Toronto').country).toBe('Pakistan');
});

test('returns the nearest city when Intl does not know the zone of the phone', () => {
  expect(findCity(THAR_DESERT, 'GMT+05:30').country).toBe('Pakistan');
});

test('skips a city whose zone Intl does not know', () => {
  const cities = listCities().map(city =>
    city.name === 'Udvada' ? { ...city, timeZone: 'Asia/Unknown' } : city,
  );

  expect(findCity({ lat: 20.49, lng: 72.88 }, 'Europe/London', cities).timeZone).toBe('Asia/Kolkata');
});
