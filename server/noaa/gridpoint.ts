import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import {DAY_MS} from '@hail/common/durations';
import {getEpochHour, type HourRange} from '../forecasts/epochHours';
import {instantSchema} from './alertMessage';
import {PROBABILITY, TEMPERATURE, WIND_DIRECTION, WIND_SPEED, type Quantity} from './gridpointUnits';

/** One value per hour; null where NWS gives none. */
export type HourlySeries<Value = number> = (Value | null)[];

export interface GridpointForecast {
  /** The epoch hour of index 0 of each series. */
  firstHour: number;
  tempC: HourlySeries;
  /** The day's high, in each daytime hour. */
  highC: HourlySeries;
  /** The night's low, in each night hour. */
  lowC: HourlySeries;
  windMs: HourlySeries;
  windDeg: HourlySeries;
  precipProb: HourlySeries;
  /** Equals `precipProb` where the office publishes no thunder probability. */
  thunderProb: HourlySeries;
  mentionsHail: HourlySeries<boolean>;
}

/** Offices update their grids several times a day, but the API can return 200 with a body that is days old. */
const MAX_UPDATE_AGE_MS = DAY_MS;
// A series covers one day before the update time and eight days after it.
const PAST_HOUR_COUNT = 24;
const HOUR_COUNT = 9 * 24;

/** Matches a start and a duration, such as `2026-09-02T00:00:00+00:00/P4DT12H`. */
const VALID_TIME_PATTERN = /^(?<start>.+)\/P(?:(?<days>\d+)D)?(?:T(?<hours>\d+)H)?$/;
const durationPartSchema = z.coerce.number().default(0);
const validTimeSchema = z
  .string()
  .transform((text): unknown => VALID_TIME_PATTERN.exec(text)?.groups)
  .pipe(z.object({start: instantSchema, days: durationPartSchema, hours: durationPartSchema}))
  .transform(({start, days, hours}): HourRange => {
    const firstHour = getEpochHour(start);
    return {firstHour, endHour: firstHour + days * 24 + hours};
  });

interface Layer<Value> {
  values: ({validTime: HourRange; value: Value} | null)[];
}

/** A malformed entry becomes null. A layer that is missing, or is in another unit, becomes empty. */
function createLayerSchema<Value>(valueSchema: z.ZodType<Value>, unitCode?: string): z.ZodType<Layer<Value>> {
  const entrySchema = z.object({validTime: validTimeSchema, value: valueSchema});
  return z
    .object({uom: z.literal(unitCode).optional(), values: z.array(entrySchema.nullable().catch(null))})
    .catch({values: []});
}

function createQuantityLayerSchema({valueSchema, unitCode}: Quantity): z.ZodType<Layer<number>> {
  return createLayerSchema(valueSchema, unitCode);
}

const HAIL_TERMS = new Set<unknown>(['hail', 'small_hail', 'large_hail']);
const mentionsHailSchema = z
  .array(z.object({weather: z.string().nullish(), attributes: z.array(z.string()).default([])}))
  .transform(items => items.flatMap(item => [item.weather, ...item.attributes]).some(term => HAIL_TERMS.has(term)));

const gridpointSchema = z.object({
  properties: z.object({
    updateTime: instantSchema,
    temperature: createQuantityLayerSchema(TEMPERATURE),
    maxTemperature: createQuantityLayerSchema(TEMPERATURE),
    minTemperature: createQuantityLayerSchema(TEMPERATURE),
    windSpeed: createQuantityLayerSchema(WIND_SPEED),
    windDirection: createQuantityLayerSchema(WIND_DIRECTION),
    probabilityOfPrecipitation: createQuantityLayerSchema(PROBABILITY),
    probabilityOfThunder: createQuantityLayerSchema(PROBABILITY),
    weather: createLayerSchema(mentionsHailSchema),
  }),
});

function expandLayer<Value>(layer: Layer<Value>, firstHour: number): HourlySeries<Value> {
  const series = new Array<Value | null>(HOUR_COUNT).fill(null);
  for (const {validTime, value} of layer.values.filter(entry => entry !== null)) {
    series.fill(value, Math.max(0, validTime.firstHour - firstHour), Math.max(0, validTime.endHour - firstHour));
  }
  return series;
}

/** Parses a raw /gridpoints body. Throws when it is outdated at `now` or holds no forecast. */
export function parseGridpoint(body: unknown, now: Date): GridpointForecast {
  const {updateTime, ...layers} = gridpointSchema.parse(body).properties;
  if (Math.abs(now.getTime() - updateTime.getTime()) > MAX_UPDATE_AGE_MS) {
    throw new Error(`Gridpoint updateTime ${updateTime.toISOString()} is more than 24 hours from the current time`);
  }
  if (Object.values(layers).every(layer => layer.values.every(entry => entry === null))) {
    throw new Error('Gridpoint has no readable value in any layer');
  }
  const firstHour = getEpochHour(updateTime) - PAST_HOUR_COUNT;
  const precipProb = expandLayer(layers.probabilityOfPrecipitation, firstHour);
  const thunderProb = expandLayer(layers.probabilityOfThunder, firstHour);
  return {
    firstHour,
    tempC: expandLayer(layers.temperature, firstHour),
    highC: expandLayer(layers.maxTemperature, firstHour),
    lowC: expandLayer(layers.minTemperature, firstHour),
    windMs: expandLayer(layers.windSpeed, firstHour),
    windDeg: expandLayer(layers.windDirection, firstHour),
    precipProb,
    thunderProb: precipProb.map((probability, index) => thunderProb[index] ?? probability),
    mentionsHail: expandLayer(layers.weather, firstHour),
  };
}

export async function fetchGridpoint(nws: AxiosInstance, gridpointId: string, now: Date): Promise<GridpointForecast> {
  const {data} = await nws.get<unknown>(`/gridpoints/${gridpointId}`);
  return parseGridpoint(data, now);
}
