import {z} from 'zod';

import {percentSchema, timestampSchema} from './primitives';

// In every schema here, null means that the value is unknown.
const measurementSchema = z.number().nullable();

export const conditionsSchema = z.object({
  /** The time of the observation, or the start of the forecast hour when `source` is `forecast`. */
  time: timestampSchema,
  source: z.enum(['observation', 'forecast']),
  tempC: measurementSchema,
  windMs: measurementSchema,
  /** The direction that the wind comes from, clockwise from north. */
  windDeg: measurementSchema,
});
export type Conditions = z.infer<typeof conditionsSchema>;

export const hourlyForecastSchema = z.object({
  time: timestampSchema,
  tempC: measurementSchema,
  precipProb: percentSchema.nullable(),
  windMs: measurementSchema,
  windDeg: measurementSchema,
  hailProb: percentSchema.nullable(),
});
export type HourlyForecast = z.infer<typeof hourlyForecastSchema>;

export const dailyForecastSchema = z.object({
  /** The calendar date in the location's time zone. */
  date: z.iso.date(),
  maxC: measurementSchema,
  minC: measurementSchema,
  precipProb: percentSchema.nullable(),
  windMs: measurementSchema,
  hailProb: percentSchema.nullable(),
  /** `anySevere` when `hailProb` is SPC's probability of hail, wind or a tornado (days 3 to 7). */
  hailProbKind: z.enum(['hail', 'anySevere']),
});
export type DailyForecast = z.infer<typeof dailyForecastSchema>;

export const forecastSchema = z.object({
  hourly: z.array(hourlyForecastSchema),
  daily: z.array(dailyForecastSchema),
  conditions: conditionsSchema.nullable(),
  timeZone: z.string().nullable(),
  /** Null when NWS has supplied no forecast for the location. */
  fetchedAt: timestampSchema.nullable(),
  isStale: z.boolean(),
});
export type Forecast = z.infer<typeof forecastSchema>;
