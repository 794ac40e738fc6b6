import { getCurrentVersion, migrateData, NewerSchemaError } from './versioning';

/** Each migration needs the result of the one before it. */
const MIGRATIONS = [
  ({ name }) => ({ title: name }),
  ({ title }) => ({ titles: [title] }),
  ({ titles }) => ({ titles, titleCount: titles.length }),
];

test('three migrations make version 4 the current one', () => {
  expect(getCurrentVersion(MIGRATIONS)).toBe(4);
});

test.each([
  [1, { name: 'Freny' }],
  [2, { title: 'Freny' }],
  [3, { titles: ['Freny'] }],
  [4, { titles: ['Freny'], titleCount: 1 }],
])('applies the migrations after version %i, in order', (version, data) => {
  expect(migrateData(data, version, MIGRATIONS)).toEqual({ titles: ['Freny'], titleCount: 1 });
});

test('refuses a newer version', () => {
  expect(() => migrateData({}, 5, MIGRATIONS)).toThrow(NewerSchemaError);
});

test.each([0, -1, 1.5, '1', null, undefined])('refuses the invalid version %p', version => {
  expect(() => migrateData({}, version, MIGRATIONS)).toThrow(RangeError);
});

test('returns a value that is not an object unchanged', () => {
  expect(migrateData(null, 1, MIGRATIONS)).toBeNull();
});
