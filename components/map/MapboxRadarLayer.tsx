import {RasterLayer, RasterSource} from '@rnmapbox/maps';
import {memo, type ReactElement} from 'react';

import {RADAR_MAX_ZOOM, RADAR_MIN_ZOOM, RADAR_TILE_SIZE} from '@hail/common/schemas/radar';
import {AREA_FILL_LAYER_ID} from './MapboxAreas';
import type {RadarLayer} from './types';

/** One source per frame: Mapbox reads `tileUrlTemplates` only when it creates a source. */
export const MapboxRadarLayer = memo(function MapboxRadarLayer({
  time,
  tileUrlTemplate,
  opacity,
}: RadarLayer): ReactElement {
  return (
    <RasterSource
      id={`radar-source-${time}`}
      tileUrlTemplates={[tileUrlTemplate]}
      tileSize={RADAR_TILE_SIZE}
      minZoomLevel={RADAR_MIN_ZOOM}
      maxZoomLevel={RADAR_MAX_ZOOM}
      attribution="Radar: NOAA National Weather Service">
      <RasterLayer
        id={`radar-layer-${time}`}
        belowLayerID={AREA_FILL_LAYER_ID}
        // Either duration above 0 makes playback flicker.
        style={{rasterOpacity: opacity, rasterOpacityTransition: {duration: 0, delay: 0}, rasterFadeDuration: 0}}
      />
    </RasterSource>
  );
});
