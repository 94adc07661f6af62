import {subMinutes} from 'date-fns';
import type {FastifyInstance} from 'fastify';

import {buildGridpointResponse, type ThunderstormPeriod} from './gridpointResponse';
import {buildPointResponse, getGridpointCenter} from './pointResponse';
import {simulateWeather} from './simulateWeather';
import {buildObservationResponse, buildStationListResponse} from './stationResponses';

/** A station stands at every tenth gridpoint in both directions. */
const STATION_SPACING = 10;
const OBSERVATION_AGE_MINUTES = 7;

/** Serves /points, /gridpoints and /stations for any position. */
export class FakeForecastService {
  /** The thunderstorms that every gridpoint forecasts. Outside them the thunder probability is 0. */
  thunderstorms: ThunderstormPeriod[] = [];
  /** The `updateTime` of every gridpoint; null means the current time. */
  updatedAt: Date | null = null;

  constructor(private readonly getNow: () => Date) {}

  registerRoutes(app: FastifyInstance): void {
    /** The `:pair` parameter of `path` holds two numbers: `35.2,-97.4`, or `3300X5010` in a station id. */
    function registerRoute(path: string, buildBody: (first: number, second: number) => object): void {
      app.get<{Params: {pair: string}}>(path, ({params}, reply) => {
        const [first, second] = params.pair.split(/[,X]/);
        return reply.type('application/geo+json').send(buildBody(Number(first), Number(second)));
      });
    }

    registerRoute('/points/:pair', (lat, lon) => buildPointResponse({lat, lon}));
    registerRoute('/gridpoints/:office/:pair', (gridX, gridY) =>
      buildGridpointResponse(getGridpointCenter(gridX, gridY), this.updatedAt ?? this.getNow(), this.thunderstorms),
    );
    registerRoute('/gridpoints/:office/:pair/stations', (gridX, gridY) => {
      const stationX = Math.round(gridX / STATION_SPACING) * STATION_SPACING;
      const stationY = Math.round(gridY / STATION_SPACING) * STATION_SPACING;
      return buildStationListResponse([{id: `${stationX}X${stationY}`, ...getGridpointCenter(stationX, stationY)}]);
    });
    registerRoute('/stations/:pair/observations/latest', (gridX, gridY) => {
      const observedAt = subMinutes(this.getNow(), OBSERVATION_AGE_MINUTES);
      return buildObservationResponse(
        observedAt,
        simulateWeather(getGridpointCenter(gridX, gridY), observedAt.getTime()),
      );
    });
  }
}
