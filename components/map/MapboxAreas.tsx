import {FillLayer, LineLayer, ShapeSource} from '@rnmapbox/maps';
import {memo, type ReactElement} from 'react';

import type {MapArea} from './types';

export const AREA_FILL_LAYER_ID = 'area-fill';

/** Memoized, because `ShapeSource` serializes its whole shape on each render and playback renders the map often. */
export const MapboxAreas = memo(function MapboxAreas({areas = []}: {areas?: MapArea[]}): ReactElement {
  const features = areas.map(({geometry, ...properties}) => ({type: 'Feature' as const, geometry, properties}));
  return (
    <ShapeSource id="areas" shape={{type: 'FeatureCollection', features}}>
      <FillLayer id={AREA_FILL_LAYER_ID} style={{fillColor: ['get', 'color'], fillOpacity: ['get', 'fillOpacity']}} />
      {/* The casing keeps an outline visible over radar echoes of its own color and over satellite imagery. */}
      <LineLayer id="area-casing" style={{lineColor: 'white', lineWidth: 4.5, lineJoin: 'round'}} />
      <LineLayer
        id="area-solid-outline"
        filter={['==', ['get', 'isDashed'], false]}
        style={{lineColor: ['get', 'color'], lineWidth: 2.5, lineJoin: 'round'}}
      />
      <LineLayer
        id="area-dashed-outline"
        filter={['==', ['get', 'isDashed'], true]}
        style={{lineColor: ['get', 'color'], lineWidth: 2.5, lineDasharray: [2, 2]}}
      />
    </ShapeSource>
  );
});
