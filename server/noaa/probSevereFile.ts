import {isDeepStrictEqual} from 'node:util';

import {polygonArea} from 'd3-polygon';
import {z} from 'zod';

import type {Ring} from '@hail/common/schemas/primitives';
import type {Vector} from '../geometry/plane';

export interface StormObservation {
  /** Persists from file to file while NOAA tracks the storm. */
  id: string;
  /** The whole storm, not its hail core. */
  outline: Ring;
  /** The percent probability of hail of at least 1 in, anywhere along the track, within an hour. */
  hailProb: number;
  /** MESH, the radar's maximum estimated size of hail. */
  meshIn: number | null;
  publishedMotionMetersPerSecond: Vector | null;
}

export interface ProbSevereFile {
  validAt: Date;
  producedAt: Date;
  storms: StormObservation[];
  malformedCount: number;
}

/** A quarter of one 0.01-degree radar pixel. A smaller outline has no reliable centroid. */
const MIN_OUTLINE_SQUARE_DEGREES = 0.000025;

/** Reads the UTC time in a time field or file name, such as "20261012_235841 UTC". The date can be invalid. */
export function parseProbSevereTime(text: string): Date {
  const [, year, month, day, hour, minute, second] = /(\d{4})(\d\d)(\d\d)_(\d\d)(\d\d)(\d\d)/.exec(text) ?? [];
  return new Date(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`);
}

/** Accepts a number written as a string, which is how ProbSevere writes all of them. */
export function createDecimalSchema(min: number, max: number): z.ZodType<number> {
  return z.string().trim().min(1).transform(Number).pipe(z.number().min(min).max(max));
}

function closeRing(ring: Ring): Ring {
  return isDeepStrictEqual(ring[0], ring.at(-1)) ? ring : [...ring, ...ring.slice(0, 1)];
}

const timeSchema = z.string().transform(parseProbSevereTime).pipe(z.date('Expected a time as yyyyMMdd_HHmmss UTC'));
const fileSchema = z.object({validTime: timeSchema, productionTime: timeSchema, features: z.array(z.unknown())});

// A vertex outside the radar mosaic is corrupt, and would stretch the storm across the country.
const vertexSchema = z.tuple([z.number().min(-130).max(-60), z.number().min(20).max(55)]);
const outlineSchema = z
  .array(vertexSchema)
  .min(4)
  .transform(closeRing)
  .refine(ring => Math.abs(polygonArea(ring)) >= MIN_OUTLINE_SQUARE_DEGREES);
const speedSchema = createDecimalSchema(-60, 60).nullable().catch(null);

// The fields that v2 and v3 share. A storm without a readable size or motion is still a threat, so it is kept.
const featureSchema = z.object({
  geometry: z.object({type: z.literal('Polygon'), coordinates: z.tuple([outlineSchema], z.unknown())}),
  models: z.object({probhail: z.object({PROB: createDecimalSchema(0, 100)})}),
  properties: z.object({
    ID: z.string().regex(/^[ -~]+$/),
    MESH: createDecimalSchema(0, 10).nullable().catch(null),
    MOTION_EAST: speedSchema,
    MOTION_SOUTH: speedSchema,
  }),
});

function parseStorm(feature: unknown): StormObservation | null {
  const {data} = featureSchema.safeParse(feature);
  if (data === undefined) {
    return null;
  }
  const {ID, MESH, MOTION_EAST, MOTION_SOUTH} = data.properties;
  return {
    id: ID,
    outline: data.geometry.coordinates[0],
    hailProb: data.models.probhail.PROB,
    meshIn: MESH,
    // MOTION_SOUTH is positive southward; y is positive northward.
    publishedMotionMetersPerSecond:
      MOTION_EAST === null || MOTION_SOUTH === null ? null : {x: MOTION_EAST, y: -MOTION_SOUTH},
  };
}

/** Parses a v2 or v3 file. Throws when it is truncated, or when it has features and all of them are malformed. */
export function parseProbSevereFile(body: unknown): ProbSevereFile {
  const {validTime, productionTime, features} = fileSchema.parse(body);
  const storms = features.map(parseStorm).filter(storm => storm !== null);
  if (storms.length === 0 && features.length > 0) {
    throw new Error(`All ${features.length} features of the ProbSevere file are malformed`);
  }
  return {validAt: validTime, producedAt: productionTime, storms, malformedCount: features.length - storms.length};
}
