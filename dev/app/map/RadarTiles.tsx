import type {ReactElement} from 'react';
import {G, Image} from 'react-native-svg';

import {buildTileUrl, getTileZoom} from 'components/map/tiles';
import type {RadarLayer} from 'components/map/types';
import {getZoom, type Viewport} from './viewport';

export function RadarTiles({viewport, layer}: {viewport: Viewport; layer: RadarLayer}): ReactElement {
  const z = getTileZoom(getZoom(viewport));
  const tileSize = viewport.worldSize / 2 ** z;

  /** Lists the visible tiles along one axis. Their edges are whole points, so that no seam shows between them. */
  function listTileSpans(offset: number, length: number): {index: number; start: number; end: number}[] {
    return Array.from({length: 2 ** z}, (_, index) => ({
      index,
      start: Math.round(index * tileSize - offset),
      end: Math.round((index + 1) * tileSize - offset),
    })).filter(({start, end}) => end > 0 && start < length);
  }

  const rows = listTileSpans(viewport.top, viewport.height);
  return (
    <G testID={`radar-layer-${layer.time}`} opacity={layer.opacity}>
      {listTileSpans(viewport.left, viewport.width).flatMap(column =>
        rows.map(row => {
          const url = buildTileUrl(layer.tileUrlTemplate, {x: column.index, y: row.index, z});
          return (
            <Image
              key={url}
              href={url}
              x={column.start}
              y={row.start}
              width={column.end - column.start}
              height={row.end - row.start}
              preserveAspectRatio="none"
            />
          );
        }),
      )}
    </G>
  );
}
