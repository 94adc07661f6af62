import {z} from 'zod';

/** An ISO 8601 instant in UTC, as `Date.toISOString` writes it. */
export const timestampSchema = z.iso.datetime();
export const percentSchema = z.int().min(0).max(100);
export const uuidSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({id: uuidSchema});

export const positionSchema = z.object({lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180)});
export type Position = z.infer<typeof positionSchema>;

/** A closed GeoJSON ring of [lon, lat] pairs. */
const ringSchema = z.array(z.tuple([z.number(), z.number()])).min(4);
export type Ring = z.infer<typeof ringSchema>;

export const areaGeometrySchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('Polygon'), coordinates: z.array(ringSchema).min(1)}),
  z.object({type: z.literal('MultiPolygon'), coordinates: z.array(z.array(ringSchema).min(1)).min(1)}),
]);
export type AreaGeometry = z.infer<typeof areaGeometrySchema>;
