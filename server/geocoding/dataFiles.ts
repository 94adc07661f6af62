import {readFileSync} from 'node:fs';

export function readDataFile(fileName: string): string {
  return readFileSync(new URL(`data/${fileName}`, import.meta.url), 'utf8');
}

/** Maps each line of tab-separated `text`, which has no header and no quoting. */
export function parseTsv<Row>(text: string, parseRow: (fields: string[]) => Row): Row[] {
  return text
    .trimEnd()
    .split(/\r?\n/)
    .map(line => parseRow(line.split('\t')));
}
