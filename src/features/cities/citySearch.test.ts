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

test.each([
  ['Toronto, Ontario', 'Toronto', 'Ontario'],
  ['toronto on', 'Toronto', 'Ontario'],
  ['London, ON, Canada', 'London', 'Ontario'],
  ['Surat, Gujarat', 'Surat', 'Gujarat'],
  ['Houston Texas', 'Houston', 'Texas'],
  ['Sydney NSW', 'Sydney', 'New South Wales'],
  ['Burlington (Vermont)', 'Burlington', 'Vermont'],
  ['Jackson MI', 'Jackson', 'Michigan'],
  ['New York, NY', 'New York City', 'New York'],
  ['portland mai', 'Portland', 'Maine'],
  ['Gujarat', 'Ahmedabad', 'Gujarat'],
])('narrows "%s" by state', (query, name, region) => {
  expect(searchCities(query)[0]).toMatchObject({ name, region });
});

test.each([
  ['Ahmadabad', 'Ahmedabad'],
  ['Navasari', 'Navsari'],
  ['Numbai', 'Mumbai'],
  ['Torotno', 'Toronto'],
  ['Huston, Texas', 'Houston'],
  ['Sidney Australia', 'Sydney'],
  ['Surat, Gujrat', 'Surat'],
])('forgives the typing error in "%s"', (query, expectedName) => {
  expect(searchCities(query)[0]?.name).toBe(expectedName);
});

test('ranks the start of a name above the start of another name of a larger city', () => {
  expect(searchCities('d')[0].name).toBe('Delhi');
});

test('lists a city whose misspelling is the name of a small town', () => {
  expect(searchCities('Sidney')).toContainEqual(expect.objectContaining({ name: 'Sydney' }));
});

test.each([
  ['nyc', 'New York City'],
  ['Saint Louis', 'St. Louis'],
  ['Ft Worth', 'Fort Worth'],
  ['મુંબઈ', 'Mumbai'],
  ['મુંબઇ', 'Mumbai'],
  ['નવસારી', 'Navsari'],
  ['Dadar', 'Mumbai'],
  ['Andheri', 'Mumbai'],
])('finds the other name %s as %s', (query, expectedName) => {
  expect(searchCities(query)[0]?.name).toBe(expectedName);
});

test.each([
  ['Bandra West', 'Mumbai'],
  ['South Bombay', 'Mumbai'],
  ['Harrow, Middlesex', 'Harrow'],
  ['Pune 411001', 'Pune'],
])('ignores the unknown word in "%s"', (query, expectedName) => {
  expect(searchCities(query)[0]?.name).toBe(expectedName);
});

test.each(['Mhow', 'Mahabaleshwar', 'Daman', 'Murree', 'Harrow', 'Hinsdale', 'Alice Springs', 'Taupo'])(
  'finds the small town %s',
  name => {
    expect(searchCities(name)[0]?.name).toBe(name);
  },
);

test('returns nothing for an unknown name', () => {
  expect(searchCities('[zzzz*')).toEqual([]);
});

test('suggests the default city first for an empty query', () => {
  expect(searchCities('')[0]).toEqual(DEFAULT_SETTINGS.city);
});

test('gives every city a distinct name, region and country', () => {
  const labels = listCities().map(({ name, region, country }) => `${name}, ${region}, ${country}`);

  expect(labels.sort().filter((label, index) => label === labels[index + 1])).toEqual([]);
});

test('gives every city a valid time zone', () => {
  expect(listCities().filter(city => !isTimeZone(city.timeZone))).toEqual([]);
});
