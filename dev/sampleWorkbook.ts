import { strToU8, zipSync } from 'fflate';
import { countDaysBetween } from '../src/features/calendar/isoDate';
import type { IsoDate } from '../src/types/calendar';

/** Text must need no XML escaping. */
type Cell = string | { date: IsoDate };

const RELATIONSHIP_URI = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const SHORT_DATE_FORMAT_ID = 14;

function serializeCell(cell: Cell, address: string): string {
  return typeof cell === 'string'
    ? `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`
    : `<c r="${address}" s="1"><v>${countDaysBetween('1899-12-30', cell.date)}</v></c>`;
}

function serializeRow(cells: Cell[], rowIndex: number): string {
  const rowNumber = rowIndex + 1;
  const xml = cells.map((cell, index) => serializeCell(cell, String.fromCharCode(65 + index) + rowNumber));
  return `<row r="${rowNumber}">${xml.join('')}</row>`;
}

/** Writes a minimal .xlsx workbook of up to 26 columns. `xmlOverrides` replaces or adds parts, by path. */
export function buildSampleWorkbook(
  rowsBySheetName: Record<string, Cell[][]>,
  { dateFormatId = SHORT_DATE_FORMAT_ID, xmlOverrides = {} } = {},
): Uint8Array {
  const sheets = Object.entries(rowsBySheetName).map(([name, rows], index) => ({
    name,
    rows,
    id: index + 1,
  }));
  const sheetTags = sheets.map(({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`);
  const relationshipTags = sheets.map(
    ({ id }) =>
      `<Relationship Id="rId${id}" Type="${RELATIONSHIP_URI}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  relationshipTags.push(`<Relationship Id="styles" Type="${RELATIONSHIP_URI}/styles" Target="styles.xml"/>`);
  const xmlByPath: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP_URI}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationshipTags.join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="${dateFormatId}"/></cellXfs></styleSheet>`,
  };
  for (const { id, rows } of sheets) {
    xmlByPath[`xl/worksheets/sheet${id}.xml`] =
      `<worksheet><sheetData>${rows.map(serializeRow).join('')}</sheetData></worksheet>`;
  }
  const parts = Object.entries<string>({ ...xmlByPath, ...xmlOverrides });
  return zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)])));
}
