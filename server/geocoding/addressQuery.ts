import type {Position} from '@hail/common/schemas/primitives';
import {splitWords} from './nameKeys';

const COORDINATES_PATTERN = /^\(?(-?\d+\.\d+)[°\s]*([NS]?)[,\s]+(-?\d+\.\d+)[°\s]*([EW]?)\)?$/;
const UNIT_PATTERN =
  /(\b(apt|apartment|unit|suite|ste|lot|(p[\s.]*o[\s.]*)?box)\b|#)[\s.#]*([a-z]?\d+[a-z]?|[a-z])\b/gi;
/** A county in parentheses, or between commas. */
const COUNTY_PATTERN = /\([^()]*\)|,[^,]*\b(county|parish)(?=\s*,)/gi;
const COUNTRY_PATTERN = /[ ,](u ?s ?a?|united states( of america)?)$/;
/** A ZIP or ZIP+4 code, possibly incomplete, at the end. */
const ZIP_CODE_PATTERN = /(?:(\d{5}) ?\d{0,4}|(\d{1,4}))$/;

export interface AddressQuery {
  /** The words of the street, town and state, grouped by commas and line breaks. No segment is empty. */
  segments: string[][];
  /** Up to five digits; empty when the query ends with no number. */
  zipCodePrefix: string;
}

/** Reads decimal degrees as map apps copy them: "35.2226, -97.4395" or "35.2226° N, 97.4395° W". */
export function parseCoordinates(query: string): Position | null {
  const match = COORDINATES_PATTERN.exec(query.toUpperCase().replaceAll('−', '-'));
  if (match === null) {
    return null;
  }
  const [, lat, latHemisphere, lon, lonHemisphere] = match;
  return {
    lat: latHemisphere === 'S' ? -Math.abs(Number(lat)) : Number(lat),
    lon: lonHemisphere === 'W' ? -Math.abs(Number(lon)) : Number(lon),
  };
}

function splitSegments(text: string): string[][] {
  return text
    .split(/[,\n]/)
    .map(splitWords)
    .filter(words => words.length > 0);
}

/** Separates the ZIP code and drops the unit, county and country. */
export function parseAddressQuery(query: string): AddressQuery {
  const text = splitSegments(query.replace(UNIT_PATTERN, ' ').replace(COUNTY_PATTERN, ' '))
    .map(words => words.join(' '))
    .join(',')
    .replace(COUNTRY_PATTERN, '');
  const [, zipCode, incompleteZipCode] = ZIP_CODE_PATTERN.exec(text) ?? [];
  return {
    segments: splitSegments(text.replace(ZIP_CODE_PATTERN, '')),
    zipCodePrefix: zipCode ?? incompleteZipCode ?? '',
  };
}
