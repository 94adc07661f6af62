import {ownerClaimRequestSchema} from '@hail/common/schemas/accounts';
import type {OwnerCode} from '../accounts/ownerCodes';
import {StartupError} from '../environment';
import {readCsvRows, type CsvRow} from './csvRows';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 100;
/** A spreadsheet saves a long number as 1.23457E+11, which loses its last digits. */
const SCIENTIFIC_NOTATION_PATTERN = /^\s*\d([.,]\d+)?E\+\d+\s*$/i;
/** These labels have the form of a serial and would become codes that anyone can guess. */
const ROW_LABEL_PATTERN = /^\s*((sub|grand)\W*total|serial\W*(number|no))\s*$/i;

const COLUMNS = {
  serial: {name: 'serial', titlePattern: /^serial(number|no)?$/, format: '8 to 16 letters or digits'},
  receiptCode: {name: 'receipt_code', titlePattern: /^receiptcode$/, format: '1 to 64 ASCII characters'},
};

interface Header extends CsvRow {
  delimiter: string;
  columnIndexes: Record<keyof OwnerCode, number>;
}

type RowResult = {code: OwnerCode} | {problem: string};

/** Titles match whatever their letter case, spaces and punctuation: "Receipt Code" is receipt_code. */
function findColumnIndexes({cells}: CsvRow, field: keyof OwnerCode): number[] {
  const titles = cells.map(cell =>
    cell
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[^a-z\d]/g, ''),
  );
  return titles.flatMap((title, index) => (COLUMNS[field].titlePattern.test(title) ? [index] : []));
}

/** The file's delimiter is the one that splits a row into both column titles. */
async function findHeader(path: string): Promise<Header> {
  for (const delimiter of DELIMITERS) {
    const options = {delimiter, to_line: MAX_HEADER_LINE_NUMBER, skip_records_with_error: true};
    for await (const row of readCsvRows(path, options)) {
      const [serial, otherSerial] = findColumnIndexes(row, 'serial');
      const [receiptCode, otherReceiptCode] = findColumnIndexes(row, 'receiptCode');
      if (serial === undefined || receiptCode === undefined) {
        continue;
      }
      if (otherSerial !== undefined || otherReceiptCode !== undefined) {
        throw new StartupError(`Line ${row.lineNumber} of ${path} has more than one serial or receipt_code column`);
      }
      return {...row, delimiter, columnIndexes: {serial, receiptCode}};
    }
  }
  throw new StartupError(
    `${path} has no header row in its first ${MAX_HEADER_LINE_NUMBER} lines; expected CSV with the columns serial and receipt_code, in UTF-8 or UTF-16LE`,
  );
}

function findCellProblem(field: keyof OwnerCode, cell: string): string | undefined {
  const {name, format} = COLUMNS[field];
  if (SCIENTIFIC_NOTATION_PATTERN.test(cell)) {
    return `${name} is a rounded number (${cell}); format the column as text and save the file again`;
  }
  if (ROW_LABEL_PATTERN.test(cell)) {
    return `${name} is a label (${cell}); delete the row`;
  }
  if (!ownerClaimRequestSchema.shape[field].safeParse(cell).success) {
    return `${name} is ${cell.trim() === '' ? 'empty' : 'invalid'}; expected ${format}`;
  }
  return undefined;
}

function parseRow({lineNumber, cells}: CsvRow, header: Header): RowResult {
  const serial = cells[header.columnIndexes.serial] ?? '';
  const receiptCode = cells[header.columnIndexes.receiptCode] ?? '';
  const hasExtraCell = cells.slice(header.cells.length).some(cell => cell.trim() !== '');
  const problem = hasExtraCell
    ? `the row has ${cells.length} cells; expected ${header.cells.length}, as in the header`
    : (findCellProblem('serial', serial) ?? findCellProblem('receiptCode', receiptCode));
  return problem === undefined
    ? {code: ownerClaimRequestSchema.parse({serial, receiptCode})}
    : {problem: `line ${lineNumber}: ${problem}`};
}

/** Streams the rows below the header of a sales record. */
export async function* readOwnerCodeFile(path: string): AsyncGenerator<RowResult> {
  const header = await findHeader(path);
  for await (const row of readCsvRows(path, {delimiter: header.delimiter})) {
    if (row.lineNumber > header.lineNumber) {
      yield parseRow(row, header);
    }
  }
}
