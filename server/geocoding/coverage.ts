import type {AreaGeometry, Position} from '@hail/common/schemas/primitives';
import {containsPosition, createArea} from '../geometry/area';
import {readDataFile} from './dataFiles';

const COVERAGE_AREAS = (JSON.parse(readDataFile('coverage.json')) as AreaGeometry[]).map(createArea);

/** True in the 50 states, DC and the five inhabited territories, including their waters up to 12 km from land. */
export function isInsideCoverage(position: Position): boolean {
  return COVERAGE_AREAS.some(area => containsPosition(area, position));
}
