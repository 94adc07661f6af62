import type {Point, Size} from './types';

/** Drops each of `points` whose label of `labelSize` would overlap that of an earlier point that is kept. */
export function removeOverlaps<Item extends Point>(points: Item[], labelSize: Size): Item[] {
  const keptPoints: Item[] = [];
  for (const point of points) {
    if (
      keptPoints.every(
        ({x, y}) => Math.abs(x - point.x) >= labelSize.width || Math.abs(y - point.y) >= labelSize.height,
      )
    ) {
      keptPoints.push(point);
    }
  }
  return keptPoints;
}
