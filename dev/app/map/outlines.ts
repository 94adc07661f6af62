import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import atlasJson from 'us-atlas/counties-10m.json';

import type {AreaGeometry} from '@hail/common/schemas/primitives';
import {computeBounds, listRings, listVertices} from 'components/map/bounds';
import type {MapBounds} from 'components/map/types';
import {toScreenPoint, type Viewport} from './viewport';

interface Outline {
  geometry: AreaGeometry;
  bounds: MapBounds;
}

const atlas = atlasJson as unknown as Topology<Record<'states' | 'counties', GeometryCollection>>;

function readOutlines(collection: GeometryCollection): Outline[] {
  return feature(atlas, collection)
    .features.map(({geometry}) => geometry as AreaGeometry)
    .map(geometry => ({geometry, bounds: computeBounds(listVertices(geometry))}));
}

export const STATE_OUTLINES = readOutlines(atlas.objects.states);
export const COUNTY_OUTLINES = readOutlines(atlas.objects.counties);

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
