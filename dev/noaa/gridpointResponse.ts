import {HOUR_MS} from '@hail/common/durations';
import type {Position} from '@hail/common/schemas/primitives';
import {simulateWeather, type SimulatedWeather} from './simulateWeather';

/** A period of thunderstorms in the gridpoint forecast. It applies to each hour that it overlaps. */
export interface ThunderstormPeriod {
  startsAt: Date;
  endsAt: Date;
  /** The thunder and precipitation probability in percent. */
  probability: number;
  /** Adds the `large_hail` attribute to the `weather` layer. */
  mentionsHail?: boolean;
}

// Like a real series, ours starts some hours in the past and covers more than 7 days.
const PAST_HOUR_COUNT = 6;
const HOUR_COUNT = 180;

type LayerValue = [startMs: number, hourCount: number, value: unknown];

function buildLayer(uom: string | undefined, values: LayerValue[]): object {
  return {
    uom,
    values: values.map(([startMs, hourCount, value]) => ({
      validTime: `${new Date(startMs).toISOString().replace('.000Z', '+00:00')}/PT${hourCount}H`,
      value,
    })),
  };
}

function buildWeatherValue(period: ThunderstormPeriod | undefined): object[] {
  return period === undefined
    ? [{coverage: null, weather: null, attributes: []}]
    : [{coverage: 'likely', weather: 'thunderstorms', attributes: period.mentionsHail ? ['large_hail'] : []}];
}

/** Builds the body of /gridpoints/{office}/{x},{y}. `overrides` replaces properties, such as whole layers. */
export function buildGridpointResponse(
  position: Position,
  updatedAt: Date,
  thunderstorms: ThunderstormPeriod[] = [],
  overrides: object = {},
): object {
  const firstHour = Math.floor(updatedAt.getTime() / HOUR_MS) - PAST_HOUR_COUNT;
  const hours = Array.from({length: HOUR_COUNT}, (_, index) => {
    const startMs = (firstHour + index) * HOUR_MS;
    return {
      startMs,
      solarHour: (firstHour + index + Math.round(position.lon / 15)) % 24,
      weather: simulateWeather(position, startMs),
      period: thunderstorms.find(
        ({startsAt, endsAt}) => startsAt.getTime() < startMs + HOUR_MS && endsAt.getTime() > startMs,
      ),
    };
  });
  function buildHourlyLayer(uom: string | undefined, getValue: (hour: (typeof hours)[number]) => unknown): object {
    return buildLayer(
      uom,
      hours.map(hour => [hour.startMs, 1, getValue(hour)]),
    );
  }
  function buildExtremeLayer(firstSolarHour: number, field: keyof SimulatedWeather): object {
    const firstHours = hours.filter(hour => hour.solarHour === firstSolarHour);
    return buildLayer(
      'wmoUnit:degC',
      firstHours.map(hour => [hour.startMs, 13, hour.weather[field]]),
    );
  }

  return {
    type: 'Feature',
    properties: {
      updateTime: updatedAt.toISOString(),
      temperature: buildHourlyLayer('wmoUnit:degC', hour => hour.weather.tempC),
      maxTemperature: buildExtremeLayer(7, 'highC'),
      minTemperature: buildExtremeLayer(19, 'lowC'),
      windSpeed: buildHourlyLayer('wmoUnit:km_h-1', hour => hour.weather.windKmh),
      windDirection: buildHourlyLayer('wmoUnit:degree_(angle)', hour => hour.weather.windDeg),
      probabilityOfPrecipitation: buildHourlyLayer(
        'wmoUnit:percent',
        hour => hour.period?.probability ?? hour.weather.precipProb,
      ),
      probabilityOfThunder: buildHourlyLayer(undefined, hour => hour.period?.probability ?? 0),
      weather: buildHourlyLayer(undefined, hour => buildWeatherValue(hour.period)),
      ...overrides,
    },
  };
}
