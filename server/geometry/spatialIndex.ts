import Flatbush from 'flatbush';

import type {Position} from '@hail/common/schemas/primitives';
import {unwrapLongitude, type Bounds} from './area';

export interface SpatialIndex<Item> {
  /** Returns the items whose bounds contain `position`. */
  findCandidates: (position: Position) => Item[];
}

export function createSpatialIndex<Item>(items: Item[], getBounds: (item: Item) => Bounds): SpatialIndex<Item> {
  // Flatbush rejects an empty index.
  if (items.length === 0) {
    return {findCandidates: () => []};
  }
  const tree = new Flatbush(items.length);
  items.forEach(item => tree.add(...getBounds(item)));
  tree.finish();
  return {
    findCandidates: ({lat, lon}) => {
      const x = unwrapLongitude(lon);
      return tree
        .search(x, lat, x, lat)
        .map(index => items[index])
        .filter(item => item !== undefined);
    },
  };
}
