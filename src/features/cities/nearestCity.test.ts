import { listCities } from './cityList';
import { findNearestCity } from './nearestCity';

const WAGAH_BORDER = { lat: 31.605, lng: 74.574 };

function findCity(position, timeZone) {
  return findNearestCity(listCities(), position, { nowMs: Date.parse('2027-01-08T00:00Z'), timeZone });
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
