import type {GeocodeResult} from '@hail/common/schemas/locations';
import {positionSchema} from '@hail/common/schemas/primitives';
import {parseAddressQuery, parseCoordinates, type AddressQuery} from './addressQuery';
import {isInsideCoverage} from './coverage';
import type {Gazetteer, Town, ZipArea} from './gazetteer';
import {searchTowns} from './townSearch';

const MAX_RESULT_COUNT = 8;
const ZIP_CODE_LENGTH = 5;

function buildTownResult({name, stateCode, county, lat, lon}: Town): GeocodeResult {
  return {label: county === '' ? `${name}, ${stateCode}` : `${name}, ${stateCode} (${county})`, lat, lon};
}

function buildZipResult({townName, stateCode, zipCode, lat, lon}: ZipArea): GeocodeResult {
  return {label: `${townName}, ${stateCode} ${zipCode}`, lat, lon};
}

/** An incomplete ZIP code is searched only when it is the whole query; after words, it can be a road number. */
function searchZipAreas({zipAreas}: Gazetteer, {segments, zipCodePrefix}: AddressQuery): ZipArea[] {
  const isSearched = zipCodePrefix.length === ZIP_CODE_LENGTH || (zipCodePrefix !== '' && segments.length === 0);
  return isSearched ? zipAreas.filter(({zipCode}) => zipCode.startsWith(zipCodePrefix)) : [];
}

/** Searches by town, ZIP code, street address or coordinates. An address resolves to its ZIP code and its town. */
export function searchGazetteer(gazetteer: Gazetteer, query: string): GeocodeResult[] {
  const position = parseCoordinates(query);
  if (position !== null) {
    const isCovered = positionSchema.safeParse(position).success && isInsideCoverage(position);
    return isCovered ? [{label: `${position.lat.toFixed(4)}, ${position.lon.toFixed(4)}`, ...position}] : [];
  }
  const address = parseAddressQuery(query);
  return [
    ...searchZipAreas(gazetteer, address).map(buildZipResult),
    ...searchTowns(gazetteer, address.segments).map(buildTownResult),
  ].slice(0, MAX_RESULT_COUNT);
}
