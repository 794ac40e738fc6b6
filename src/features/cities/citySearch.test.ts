import { isTimeZone } from '../calendar/timeZone';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { listCities } from './cityList';
import { searchCities } from './citySearch';

test.each(['Udvada', 'Sanjan', 'Navsari', 'Dahanu', 'Panchgani'])('finds the Parsi settlement %s', name => {
  expect(searchCities(name)[0]).toMatchObject({ name, timeZone: 'Asia/Kolkata' });
});

test.each([
  ['Bombay', 'Mumbai'],
  ['Poona', 'Pune'],
  ['Baroda', 'Vadodara'],
  ['Bulsar', 'Valsad'],
])('finds the former name %s as %s', (query, expectedName) => {
  expect(searchCities(query)[0].name).toBe(expectedName);
});

test.each([
  ['  nEW   york ', 'New York City'],
  ['sao paulo', 'São Paulo'],
  ['tromso', 'Tromsø'],
  ['Navsāri', 'Navsari'],
  ['st louis', 'St. Louis'],
])('ignores case, accents, punctuation and spaces in "%s"', (query, expectedName) => {
  expect(searchCities(query)[0].name).toBe(expectedName);
});

test.each([
  ['Hyderabad, Pakistan', 'Pakistan'],
  ['london canada', 'Canada'],
  ['London UK', 'United Kingdom'],
])('narrows "%s" by country', (query, expectedCountry) => {
  expect(searchCities(query)[0].country).toBe(expectedCountry);
});

test('returns nothing for an unknown name', () => {
  expect(searchCities('[zzzz*')).toEqual([]);
});

test('suggests the default city first for an empty query', () => {
  expect(searchCities('')[0]).toEqual(DEFAULT_SETTINGS.city);
});

test('gives every city a distinct name, region and country', () => {
  const labels = listCities().map(({ name, region, country }) => `${name}, ${region}, ${country}`);

  expect(labels.filter((label, index) => labels.indexOf(label) !== index)).toEqual([]);
});

test('gives every city a valid time zone', () => {
  expect(listCities().filter(city => !isTimeZone(city.timeZone))).toEqual([]);
});
