import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import usAtlasJson from 'us-atlas/counties-10m.json';
import worldAtlasJson from 'world-atlas/countries-50m.json';

import type {AreaGeometry} from '@hail/common/schemas/primitives';
import {computeBounds, listRings, listVertices} from 'components/map/bounds';
import type {MapBounds} from 'components/map/types';
import {toScreenPoint, type Viewport} from './viewport';

interface Outline {
  name: string;
  geometry: AreaGeometry;
  bounds: MapBounds;
}

/** The states replace the first. The others cross the antimeridian, where `buildAreaPath` does not cut a ring. */
const OMITTED_COUNTRIES = ['United States of America', 'Russia', 'Fiji', 'Antarctica'];

type Atlas<Name extends string> = Topology<Record<Name, GeometryCollection<{name: string}>>>;

const usAtlas = usAtlasJson as unknown as Atlas<'states' | 'counties'>;
const worldAtlas = worldAtlasJson as unknown as Atlas<'countries'>;

function readOutlines<Name extends string>(atlas: Atlas<Name>, objectName: Name): Outline[] {
  return feature(atlas, atlas.objects[objectName]).features.map(area => {
    const geometry = area.geometry as AreaGeometry;
    return {name: area.properties.name, geometry, bounds: computeBounds(listVertices(geometry))};
  });
}

export const STATE_OUTLINES = readOutlines(usAtlas, 'states');
export const COUNTY_OUTLINES = readOutlines(usAtlas, 'counties');
export const FOREIGN_OUTLINES = readOutlines(worldAtlas, 'countries').filter(
  ({name}) => !OMITTED_COUNTRIES.includes(name),
);

/** Returns SVG path data in screen points. */
export function buildAreaPath(viewport: Viewport, geometry: AreaGeometry): string {
  return listRings(geometry)
    .map(ring => ring.map(([lon, lat]) => toScreenPoint(viewport, {lat, lon})))
    .map(points => `M${points.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`)
    .join('');
}

/** Returns the SVG path data of the outlines that intersect `viewport`. */
export function buildOutlinePath(viewport: Viewport, outlines: Outline[]): string {
  return outlines
    .filter(({bounds}) => {
      const topLeft = toScreenPoint(viewport, {lat: bounds.north, lon: bounds.west});
      const bottomRight = toScreenPoint(viewport, {lat: bounds.south, lon: bounds.east});
      return bottomRight.x > 0 && bottomRight.y > 0 && topLeft.x < viewport.width && topLeft.y < viewport.height;
    })
    .map(({geometry}) => buildAreaPath(viewport, geometry))
    .join('');
}
