import {readFileSync} from 'node:fs';

export const OUTPUT_DIRECTORY = new URL('../../server/geocoding/data/', import.meta.url);

/** Reads a file of an installed package by its path, since several data packages do not export their raw files. */
export function readPackageFile(path: string): string {
  return readFileSync(new URL(`../../node_modules/${path}`, import.meta.url), 'utf8');
}

/** Rounds to 4 decimals, about 11 m. */
export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(4));
}
