import {stormListSchema, type Storm} from '@hail/common/schemas/hail';
import type {ServerContext} from '../../context';
import {WITHOUT_RESPONSE_VALIDATION} from '../../http/responseValidation';
import type {Api} from '../../http/types';
import {isStale} from '../../noaa/sourceStatus';
import {computeHailProbability} from './stormProbability';
import {estimateHailSizeIn, type SweptArea} from './stormThreat';

/** Three decimals are about 100 m. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1000) / 1000;
}

function buildStormView({path: {storm, parameters}, ring}: SweptArea): Storm {
  return {
    id: storm.id,
    center: storm.center,
    outline: {type: 'Polygon', coordinates: [storm.outline]},
    projectedPath: {
      type: 'Polygon',
      coordinates: [ring.map(([lon, lat]) => [roundCoordinate(lon), roundCoordinate(lat)])],
    },
    hailProb: computeHailProbability(storm, 0, parameters),
    sizeIn: estimateHailSizeIn(storm),
  };
}

export function registerStormRoutes(api: Api, {weather, getNow}: ServerContext): void {
  api.get('/storms', {...WITHOUT_RESPONSE_VALIDATION, schema: {response: {200: stormListSchema}}}, async () => {
    const {storms, sources} = await weather.getSnapshot();
    const {validAt, endsAt, riskAreas} = storms;
    const now = getNow();
    if (validAt === null || endsAt === null || endsAt <= now) {
      return {storms: [], validAt: null, endsAt: null, isStale: true};
    }
    return {
      storms: riskAreas.map(buildStormView),
      validAt: validAt.toISOString(),
      endsAt: endsAt.toISOString(),
      isStale: isStale(sources.storms.lastSuccessAt, now),
    };
  });
}
