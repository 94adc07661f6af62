import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';

import {parse, type Info, type Options} from 'csv-parse';

import {StartupError} from '../environment';

export interface CsvRow {
  /** The line on which the row ends, starting at 1. */
  lineNumber: number;
  cells: string[];
}

/** Streams the rows of a CSV file that are not blank. Throws a StartupError when it is unreadable or malformed. */
export async function* readCsvRows(path: string, options: Options): AsyncGenerator<CsvRow> {
  const parser = parse({
    bom: true,
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    ...options,
  });
  // pipeline passes an error of either stream to the loop below.
  const records: AsyncIterable<{record: string[]; info: Info}> = pipeline(createReadStream(path), parser, () => {});
  try {
    for await (const {record, info} of records) {
      yield {lineNumber: info.lines, cells: record};
    }
  } catch (error) {
    throw new StartupError(`Cannot read ${path} as CSV: ${(error as Error).message}`);
  }
}
