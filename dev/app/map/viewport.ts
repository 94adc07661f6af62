import type {Position} from '@hail/common/schemas/primitives';
import {projectPosition, WORLD_SIZE_AT_ZOOM_0, wrapLongitude} from 'components/map/mercator';
import type {MapBounds, MapInsets, Point, Size} from 'components/map/types';

const MIN_WORLD_SIZE = WORLD_SIZE_AT_ZOOM_0;
const MAX_WORLD_SIZE = WORLD_SIZE_AT_ZOOM_0 * 2 ** 12;

/** The visible rectangle, in points, of a square world that is `worldSize` points wide. */
export interface Viewport extends Size {
  left: number;
  top: number;
  worldSize: number;
}

function clampWorldSize(worldSize: number): number {
  return Math.min(Math.max(worldSize, MIN_WORLD_SIZE), MAX_WORLD_SIZE);
}

export function getZoom({worldSize}: Viewport): number {
  return Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0);
}

export function fitViewport(bounds: MapBounds, {width, height}: Size, insets: MapInsets): Viewport {
  const northWest = projectPosition({lat: bounds.north, lon: bounds.west});
  const southEast = projectPosition({lat: bounds.south, lon: bounds.east});
  const innerWidth = width - insets.left - insets.right;
  const innerHeight = height - insets.top - insets.bottom;
  const worldSize = clampWorldSize(
    Math.min(innerWidth / (southEast.x - northWest.x), innerHeight / (southEast.y - northWest.y)),
  );
  return {
    width,
    height,
    worldSize,
    left: ((northWest.x + southEast.x) * worldSize - innerWidth) / 2 - insets.left,
    top: ((northWest.y + southEast.y) * worldSize - innerHeight) / 2 - insets.top,
  };
}

export function panViewport(viewport: Viewport, offset: Point): Viewport {
  return {...viewport, left: viewport.left - offset.x, top: viewport.top - offset.y};
}

/** Keeps the position at the center there. */
export function resizeViewport(viewport: Viewport, {width, height}: Size): Viewport {
  return panViewport(
    {...viewport, width, height},
    {x: (width - viewport.width) / 2, y: (height - viewport.height) / 2},
  );
}

/** Scales the world by `factor`, keeping the position under `focalPoint` there. */
export function zoomViewport(viewport: Viewport, factor: number, focalPoint: Point): Viewport {
  const worldSize = clampWorldSize(viewport.worldSize * factor);
  const scale = worldSize / viewport.worldSize;
  return {
    ...viewport,
    worldSize,
    left: (viewport.left + focalPoint.x) * scale - focalPoint.x,
    top: (viewport.top + focalPoint.y) * scale - focalPoint.y,
  };
}

export function toScreenPoint({left, top, worldSize}: Viewport, position: Position): Point {
  const {x, y} = projectPosition(position);
  return {x: x * worldSize - left, y: y * worldSize - top};
}

export function toPosition({left, top, worldSize}: Viewport, {x, y}: Point): Position {
  return {
    lat: (Math.atan(Math.sinh(Math.PI * (1 - (2 * (top + y)) / worldSize))) * 180) / Math.PI,
    lon: wrapLongitude(((left + x) / worldSize) * 360 - 180),
  };
}

/** Returns the items inside `viewport`, each with its screen point. */
export function projectItems<Item extends {position: Position}>(viewport: Viewport, items: Item[]): (Item & Point)[] {
  return items.flatMap(item => {
    const {x, y} = toScreenPoint(viewport, item.position);
    return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height ? [{...item, x, y}] : [];
  });
}
