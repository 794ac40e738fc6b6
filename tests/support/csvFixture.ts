import { readFileSync } from 'node:fs';

/** Reads a CSV file of tests/fixtures that has no quoted cells, as one object for each row. */
export function readCsvFixture(fileName) {
  const lines = readFileSync(`${__dirname}/../fixtures/${fileName}`, 'utf8').trim().split(/\r?\n/);
  const [columnNames, ...rows] = lines.map(line => line.split(','));
  return rows.map(cells => Object.fromEntries(columnNames.map((name, index) => [name, cells[index]])));
}
