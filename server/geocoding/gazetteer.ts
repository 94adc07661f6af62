import type {Position} from '@hail/common/schemas/primitives';
import {parseTsv, readDataFile} from './dataFiles';
import {NameIndex} from './nameIndex';
import {NAMES_BY_STATE_CODE} from './states';

const ALIASES_BY_TOWN = new Map([
  ['Charlotte Amalie, VI', ['St. Thomas']],
  ['Cruz Bay, VI', ['St. John']],
  ['Kansas City, MO', ['KC']],
  ['Las Vegas, NV', ['Vegas']],
  ['Los Angeles, CA', ['LA']],
  ['New Orleans, LA', ['NOLA']],
  ['New York, NY', ['New York City', 'NYC']],
  ['Oklahoma City, OK', ['OKC']],
  ['Philadelphia, PA', ['Philly']],
  ['Salt Lake City, UT', ['SLC']],
  ['San Francisco, CA', ['SF']],
  ['Washington, DC', ['DC']],
]);

export interface Town extends Position {
  name: string;
  stateCode: string;
  /** Empty unless the state has several towns of this name. */
  county: string;
  /** 0 when unknown. */
  population: number;
}

export interface ZipArea extends Position {
  zipCode: string;
  townName: string;
  stateCode: string;
}

export interface Gazetteer {
  towns: Town[];
  zipAreas: ZipArea[];
  townIndex: NameIndex<Town>;
  stateCodeIndex: NameIndex<string>;
}

/** Reads and indexes the bundled data, which blocks for a few hundred milliseconds. */
export function loadGazetteer(): Gazetteer {
  const towns = parseTsv(
    readDataFile('towns.tsv'),
    ([stateCode = '', name = '', county = '', lat, lon, population]) => ({
      name,
      stateCode,
      county,
      lat: Number(lat),
      lon: Number(lon),
      population: Number(population),
    }),
  );
  const zipAreas = parseTsv(
    readDataFile('zipCodes.tsv'),
    ([zipCode = '', stateCode = '', townName = '', lat, lon]) => ({
      zipCode,
      townName,
      stateCode,
      lat: Number(lat),
      lon: Number(lon),
    }),
  );

  const townIndex = new NameIndex<Town>();
  for (const town of towns) {
    const aliases = ALIASES_BY_TOWN.get(`${town.name}, ${town.stateCode}`) ?? [];
    [town.name, ...aliases].forEach(name => townIndex.add(name, town));
  }
  const stateCodeIndex = new NameIndex<string>();
  for (const [stateCode, names] of Object.entries(NAMES_BY_STATE_CODE)) {
    [stateCode, ...names].forEach(name => stateCodeIndex.add(name, stateCode));
  }
  return {towns, zipAreas, townIndex, stateCodeIndex};
}
