import { groupItems } from '../../collections';
import { FileRefusalError } from '../fileRefusal';
import { isAmbiguous } from '../import/dateText';
import { assertRowCount } from '../import/importLimits';
import { IMPORT_PHASES } from '../import/importProgress';
import { formatTitle } from '../import/importText';
import type { FileContents, SkippedEntry } from '../import/importTypes';
import { mapWithProgress, type Job } from '../job';
import { findLayout, guessLayout, hasDayColumn } from './columnRoles';
import { convertRecord } from './convertRecord';
import { listOccasionRecords, type OccasionRecord } from './occasionRecords';
import {
  DATE_ORDERS,
  type Column,
  type DateOrder,
  type DateOrderQuestion,
  type Layout,
  type SpreadsheetAnswers,
  type Table,
} from './spreadsheetTypes';

type Sheet = { table: Table; layout: Layout | undefined };

const EXAMPLE_COUNT = 2;

function listCells({ rows }: Table): string[][] {
  return rows.map(({ cells }) => cells);
}

function describeColumns({ rows }: Table, { headerIndex, roles }: Layout): Column[] {
  const dataRows = rows.slice(headerIndex + 1);
  return roles.map((role, index) => ({
    role,
    header: formatTitle(rows[headerIndex]?.cells[index] ?? ''),
    examples: dataRows
      .flatMap(({ cells }) => cells[index] || [])
      .slice(0, EXAMPLE_COUNT)
      .map(formatTitle),
  }));
}

/** Returns the order that fits every date of `records`, if only one does. */
function inferDateOrder(records: OccasionRecord[]): DateOrder | undefined {
  const datedRecords = records.filter(({ readings }) => readings.dayFirst ?? readings.monthFirst);
  const orders = DATE_ORDERS.filter(order => datedRecords.every(({ readings }) => readings[order]));
  return orders.length === 1 ? orders[0] : undefined;
}

/** The returned function gives the order of a record's column, or else that of the whole file. */
function createOrderFinder(records: OccasionRecord[]) {
  const fileOrder = inferDateOrder(records);
  const columns = groupItems(records, ({ group }) => group);
  const ordersByGroup = new Map([...columns].map(([group, items]) => [group, inferDateOrder(items)]));
  return ({ group }: OccasionRecord) => ordersByGroup.get(group) ?? fileOrder;
}

function buildOrderQuestion({ name, dateText, readings }: OccasionRecord): DateOrderQuestion {
  const dates = { dayFirst: readings.dayFirst?.date ?? '', monthFirst: readings.monthFirst?.date ?? '' };
  return { kind: 'dateOrder', title: formatTitle(name), cellText: dateText, dates };
}

function* listSheetRecords(sheets: Sheet[]): Job<(OccasionRecord | SkippedEntry)[]> {
  let results: (OccasionRecord | SkippedEntry)[] = [];
  for (const { table, layout } of sheets) {
    results = results.concat(
      layout
        ? yield* listOccasionRecords(table, layout, sheets.length > 1 ? table.name : undefined)
        : { title: formatTitle(table.name), date: null, reason: 'unknownColumns' },
    );
    assertRowCount(results.length);
  }
  return results;
}

/**
 * Reads each table that has a known header. `answers.roles` applies to the first of those, or to the first
 * table when none has one. Throws FileRefusalError.
 */
export function* readTables(tables: Table[], { roles, dateOrder }: SpreadsheetAnswers): Job<FileContents> {
  const sheets = tables
    .filter(({ rows }) => rows.length > 0)
    .map((table): Sheet => ({ table, layout: findLayout(listCells(table)) }));
  const mainSheet = sheets.find(({ layout }) => layout) ?? sheets[0];
  if (!mainSheet) {
    throw new FileRefusalError('emptyFile');
  }
  mainSheet.layout = {
    ...(mainSheet.layout ?? guessLayout(listCells(mainSheet.table))),
    ...(roles && { roles, needsConfirmation: false }),
  };
  if (!hasDayColumn(mainSheet.layout.roles)) {
    throw new FileRefusalError('noDateColumn');
  }
  const columns = describeColumns(mainSheet.table, mainSheet.layout);
  if (mainSheet.layout.needsConfirmation) {
    return { entries: [], spreadsheet: { columns, question: { kind: 'columns' } } };
  }

  const results = yield* listSheetRecords(sheets);
  if (results.length === 0) {
    throw new FileRefusalError('emptyFile');
  }
  const records = results.filter(result => 'readings' in result);
  const findOrder = createOrderFinder(records);
  const ambiguousRecord = records.find(record => isAmbiguous(record.readings) && !findOrder(record));
  if (ambiguousRecord && !dateOrder) {
    return { entries: [], spreadsheet: { columns, question: buildOrderQuestion(ambiguousRecord) } };
  }
  const entries = yield* mapWithProgress(
    results,
    result => ('readings' in result ? convertRecord(result, findOrder(result) ?? dateOrder) : [result]),
    IMPORT_PHASES.read,
  );
  return { entries: entries.flat(), spreadsheet: { columns } };
}
