// Resolves the ditto marks, numbering and bullets of a list that a person typed.
import type { Layout, Row } from './spreadsheetTypes';

const DITTO_PATTERN = /^(["“”]|''|,,|-+ ?do ?-+|ditto)$/i;
const LIST_MARKER_PATTERN = /^(\p{N}{1,3}[.)](?!\p{N})|\p{N}{1,3}-\s|•|[*-]\s)\s*/u;

/** Returns the rows of a Divo export unchanged, because its cells are literal. */
export function resolveListNotation(rows: Row[], { roles }: Layout): Row[] {
  if (roles.includes('divoData')) {
    return rows;
  }
  let previousCells: string[] = [];

  function resolveCell(cell: string, index: number): string {
    if (DITTO_PATTERN.test(cell)) {
      return previousCells[index] ?? '';
    }
    return roles[index] === 'name' ? cell.replace(LIST_MARKER_PATTERN, '') : cell;
  }

  return rows.map(({ rowNumber, cells }) => {
    previousCells = cells.map(resolveCell);
    return { rowNumber, cells: previousCells };
  });
}
