import {z} from 'zod';

import {KMH_PER_METER_PER_SECOND} from '@hail/common/units';

/** A quantity of gridpoints and observations. `valueSchema` rejects impossible values and converts to our unit. */
export interface Quantity {
  unitCode: string;
  valueSchema: z.ZodType<number>;
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

export const TEMPERATURE: Quantity = {
  unitCode: 'wmoUnit:degC',
  valueSchema: z.number().min(-90).max(65).transform(roundToHundredths),
};

export const WIND_SPEED: Quantity = {
  unitCode: 'wmoUnit:km_h-1',
  valueSchema: z
    .number()
    .min(0)
    .max(500)
    .transform(kmh => roundToHundredths(kmh / KMH_PER_METER_PER_SECOND)),
};

export const WIND_DIRECTION: Quantity = {
  unitCode: 'wmoUnit:degree_(angle)',
  valueSchema: z.number().min(0).max(360).transform(Math.round),
};

export const PROBABILITY: Quantity = {
  unitCode: 'wmoUnit:percent',
  valueSchema: z.number().min(0).max(100).transform(Math.round),
};
