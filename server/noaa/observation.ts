import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import type {Conditions} from '@hail/common/schemas/forecasts';
import {instantSchema} from './alertMessage';
import {TEMPERATURE, WIND_DIRECTION, WIND_SPEED, type Quantity} from './gridpointUnits';

export type Observation = Omit<Conditions, 'source'>;

/** The MADIS quality control codes for questioned (Q) and rejected (X, B) values. */
const UNRELIABLE_QUALITY_CODES = new Set<unknown>(['Q', 'X', 'B']);

/** A measurement that is missing, unreliable or in another unit becomes null. */
function createMeasurementSchema({unitCode, valueSchema}: Quantity): z.ZodType<number | null> {
  return z
    .object({unitCode: z.literal(unitCode), value: valueSchema, qualityControl: z.string().optional()})
    .transform(({value, qualityControl}) => (UNRELIABLE_QUALITY_CODES.has(qualityControl) ? null : value))
    .catch(null);
}

const observationSchema = z.object({
  properties: z.object({
    timestamp: instantSchema,
    temperature: createMeasurementSchema(TEMPERATURE),
    windSpeed: createMeasurementSchema(WIND_SPEED),
    windDirection: createMeasurementSchema(WIND_DIRECTION),
  }),
});

export function parseObservation(body: unknown): Observation {
  const {timestamp, temperature, windSpeed, windDirection} = observationSchema.parse(body).properties;
  return {time: timestamp.toISOString(), tempC: temperature, windMs: windSpeed, windDeg: windDirection};
}

/** The result can be days old. */
export async function fetchLatestObservation(nws: AxiosInstance, stationId: string): Promise<Observation> {
  const {data} = await nws.get<unknown>(`/stations/${stationId}/observations/latest`);
  return parseObservation(data);
}
