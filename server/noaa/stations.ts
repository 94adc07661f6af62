import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import type {Position} from '@hail/common/schemas/primitives';

export interface Station extends Position {
  id: string;
}

const stationSchema = z
  .object({
    geometry: z.object({coordinates: z.tuple([z.number(), z.number()])}),
    // The identifier becomes part of a request path.
    properties: z.object({stationIdentifier: z.string().regex(/^\w{1,20}$/)}),
  })
  .transform(({geometry, properties}): Station => {
    const [lon, lat] = geometry.coordinates;
    return {id: properties.stationIdentifier, lat, lon};
  });
const stationListSchema = z.object({features: z.array(stationSchema.nullable().catch(null))});

/** Parses a gridpoint's station list, which can be empty and is not ordered by distance. Skips malformed stations. */
export function parseStations(body: unknown): Station[] {
  return stationListSchema.parse(body).features.filter(station => station !== null);
}

export async function fetchStations(nws: AxiosInstance, gridpointId: string): Promise<Station[]> {
  const {data} = await nws.get<unknown>(`/gridpoints/${gridpointId}/stations`);
  return parseStations(data);
}
