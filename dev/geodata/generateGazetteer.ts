// Writes towns.tsv and zipCodes.tsv. No single source has every town or every ZIP code, so several are merged.
import {writeFileSync} from 'node:fs';

import {distance} from '@turf/distance';

import type {Position} from '@hail/common/schemas/primitives';
import {isInsideCoverage} from '@hail/server/geocoding/coverage';
import type {Town, ZipArea} from '@hail/server/geocoding/gazetteer';
import {buildNameKey, splitWords} from '@hail/server/geocoding/nameKeys';
import {groupBy} from '@hail/server/groupBy';
import {OUTPUT_DIRECTORY, roundCoordinate} from './dataFiles';
import {readCensusZipAreas, readPostalAreas, readTowns, type PostalArea} from './gazetteerSources';

/** Records with one name and state describe one town when they share a county or are this close. */
const SAME_TOWN_DISTANCE_KM = 40;

function computeDistanceKm(from: Position, to: Position): number {
  return distance([from.lon, from.lat], [to.lon, to.lat]);
}

function findNearestTown(towns: Town[], position: Position): Town {
  return towns.reduce((nearest, town) =>
    computeDistanceKm(town, position) < computeDistanceKm(nearest, position) ? town : nearest,
  );
}

function buildTownKey(name: string, stateCode: string): string {
  return `${stateCode} ${buildNameKey(splitWords(name))}`;
}

function groupNamesakes(towns: Town[]): Town[][] {
  return [...groupBy(towns, ({name, stateCode}) => buildTownKey(name, stateCode)).values()];
}

/** Returns one town per postal name, at its most central ZIP code. Many villages are known only this way. */
function listPostalTowns(postalAreas: PostalArea[]): Town[] {
  const towns = postalAreas.map(({zipCode, townName, ...area}) => ({...area, name: townName, population: 0}));
  return groupNamesakes(towns).map(group =>
    findNearestTown(group, {
      lat: group.reduce((sum, {lat}) => sum + lat, 0) / group.length,
      lon: group.reduce((sum, {lon}) => sum + lon, 0) / group.length,
    }),
  );
}

function isSameTown(first: Town, second: Town): boolean {
  return first.county === second.county || computeDistanceKm(first, second) < SAME_TOWN_DISTANCE_KM;
}

/** Keeps the most populous record of each town, with its county only where that distinguishes it. */
function deduplicateTowns(records: Town[]): Town[] {
  return groupNamesakes(records.toSorted((first, second) => second.population - first.population)).flatMap(group => {
    const towns = group.filter((town, index) => !group.slice(0, index).some(other => isSameTown(town, other)));
    return towns.map(town => (towns.length > 1 ? town : {...town, county: ''}));
  });
}

/** Some source positions are offshore. Moves those ZIP codes to their town, or drops them when it is unknown. */
function correctOffshoreAreas(zipAreas: ZipArea[], towns: Town[]): ZipArea[] {
  const townsByKey = groupBy(towns, ({name, stateCode}) => buildTownKey(name, stateCode));
  return zipAreas.flatMap(area => {
    const position = isInsideCoverage(area) ? area : townsByKey.get(buildTownKey(area.townName, area.stateCode))?.[0];
    return position === undefined ? [] : {...area, lat: position.lat, lon: position.lon};
  });
}

/** Returns the Census ZIP codes that `zipAreas` lacks, each named after the nearest town. */
function listMissingZipAreas(zipAreas: ZipArea[], towns: Town[]): ZipArea[] {
  const knownZipCodes = new Set(zipAreas.map(({zipCode}) => zipCode));
  return readCensusZipAreas()
    .filter(area => !knownZipCodes.has(area.zipCode) && isInsideCoverage(area))
    .map(area => {
      const {name, stateCode} = findNearestTown(towns, area);
      return {...area, townName: name, stateCode};
    });
}

function writeTsv(fileName: string, rows: (string | number)[][]): void {
  const lines = rows.map(fields => `${fields.join('\t')}\n`).sort();
  writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), lines.join(''));
  console.log(`Wrote ${rows.length} rows to ${fileName}`);
}

const postalAreas = readPostalAreas();
const postalTowns = listPostalTowns(postalAreas.filter(isInsideCoverage));
const towns = deduplicateTowns([...readTowns().filter(isInsideCoverage), ...postalTowns]);
const correctedAreas = correctOffshoreAreas(postalAreas, towns);
const zipAreas = [...correctedAreas, ...listMissingZipAreas(correctedAreas, towns)];

writeTsv(
  'towns.tsv',
  towns.map(({stateCode, name, county, lat, lon, population}) => [
    stateCode,
    name,
    county,
    roundCoordinate(lat),
    roundCoordinate(lon),
    population,
  ]),
);
writeTsv(
  'zipCodes.tsv',
  zipAreas.map(({zipCode, stateCode, townName, lat, lon}) => [
    zipCode,
    stateCode,
    townName,
    roundCoordinate(lat),
    roundCoordinate(lon),
  ]),
);
