import type {ReactElement} from 'react';

import type {AreaGeometry, Position} from '@hail/common/schemas/primitives';
import type {RadarFrame} from '@hail/common/schemas/radar';

export type MapStyle = 'standard' | 'satellite' | 'hybrid';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Degrees of longitude and latitude; `west` is at most `east`. */
export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapCamera {
  center: Position;
  zoom: number;
}

/** Distances from the edges of the map, in points. */
export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapMarker {
  id: string;
  position: Position;
  content: ReactElement;
  /** The edge of `content` whose middle is at `position`. */
  anchor: 'top' | 'bottom';
}

export interface MapArea {
  id: string;
  geometry: AreaGeometry;
  color: string;
  fillOpacity: number;
  isDashed: boolean;
}

/** The tiles of a layer load at any `opacity`, including 0. */
export interface RadarLayer extends RadarFrame {
  opacity: number;
}

/** The props of the `MapView` service. The map fills its parent. */
export interface MapViewProps {
  accessibilityLabel: string;
  mapStyle: MapStyle;
  /** The camera fits these bounds on mount and whenever the object's identity changes. */
  bounds: MapBounds;
  /** The edges that controls cover. The fitted bounds and the map's attribution stay inside them. */
  insets: MapInsets;
  markers: MapMarker[];
  /** Drawn above `radarLayers`, the last area on top. */
  areas?: MapArea[];
  radarLayers?: RadarLayer[];
  onPress?: (position: Position) => void;
  /** Called when the camera has stopped moving. */
  onCameraIdle?: (camera: MapCamera) => void;
  /** Called each time the base map of a `mapStyle` has loaded. */
  onStyleLoad: () => void;
}
