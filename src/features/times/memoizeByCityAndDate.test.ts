import { LONDON, MUMBAI } from '../../../tests/support/cities';
import { memoizeByCityAndDate } from './memoizeByCityAndDate';

test('computes the value of a city and date once', () => {
  const computeValue = jest.fn(() => false);
  const getValue = memoizeByCityAndDate(computeValue);

  getValue(MUMBAI, '2024-08-15');
  getValue(MUMBAI, '2024-08-15');

  expect(computeValue).toHaveBeenCalledTimes(1);
});

test('keeps a separate value for each city and date', () => {
  const getValue = memoizeByCityAndDate((city, date) => `${city.name} ${date}`);

  const values = [
    getValue(MUMBAI, '2024-08-15'),
    getValue(LONDON, '2024-08-15'),
    getValue(MUMBAI, '2024-08-16'),
  ];

  expect(values).toEqual(['Mumbai 2024-08-15', 'London 2024-08-15', 'Mumbai 2024-08-16']);
});
