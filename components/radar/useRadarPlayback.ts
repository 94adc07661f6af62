import {useEffect, useEffectEvent, useState} from 'react';

import type {RadarFrame} from '@hail/common/schemas/radar';
import {buildTileUrl, type Tile} from 'components/map/tiles';
import type {RadarLayer} from 'components/map/types';
import {useTileStatuses, type TileStatus} from 'hooks/useTileStatuses';

const FRAME_DURATION_MS = 500;
const NEWEST_FRAME_DURATION_MS = 1500;
const RADAR_OPACITY = 0.7;

export interface RadarPlayback {
  frameIndex: number;
  frameStatus: TileStatus;
  layers: RadarLayer[];
  /** True when none of `layers` has loaded or is still loading. */
  hasFailed: boolean;
  isPlaying: boolean;
  togglePlayback: () => void;
  /** Pauses on the frame at `index`. */
  selectFrame: (index: number) => void;
}

interface PlaybackState {
  isPlaying: boolean;
  /** Undefined selects the newest frame, also as new frames arrive. */
  frameTime?: string;
}

function findFrameIndex(frames: RadarFrame[], frameTime: string | undefined): number {
  const index = frameTime === undefined ? -1 : frames.findIndex(({time}) => time >= frameTime);
  return index === -1 ? frames.length - 1 : index;
}

/** Plays `frames` in a loop. Each frame's status is that of its tile at `centerTile`. */
export function useRadarPlayback(frames: RadarFrame[], centerTile: Tile, isVisible: boolean): RadarPlayback {
  // Null until the user plays or scrubs, and again once hidden, so that the radar always opens on the newest frame.
  const [state, setState] = useState<PlaybackState | null>(null);
  if (!isVisible && state) {
    setState(null);
  }
  const isPlaying = state?.isPlaying ?? false;
  const frameIndex = findFrameIndex(frames, state?.frameTime);
  const newestIndex = frames.length - 1;

  // Every mounted layer loads tiles on each pan, so the past frames are mounted only once they are needed.
  const firstMountedIndex = state ? 0 : newestIndex;
  const layers = frames
    .map((frame, index) => ({...frame, opacity: index === frameIndex ? RADAR_OPACITY : 0}))
    .slice(firstMountedIndex);
  const statuses = useTileStatuses(layers.map(layer => buildTileUrl(layer.tileUrlTemplate, centerTile)));
  const frameStatus = statuses[frameIndex - firstMountedIndex] ?? 'pending';

  function showFrame(index: number, shouldPlay: boolean): void {
    setState({isPlaying: shouldPlay, frameTime: index === newestIndex ? undefined : frames[index]?.time});
  }

  const nextIndex = (frameIndex + 1) % frames.length;
  const advanceFrame = useEffectEvent(() => showFrame(nextIndex, true));
  const shouldAdvance = isPlaying && frameStatus !== 'pending';
  useEffect(() => {
    if (!shouldAdvance) {
      return;
    }
    const timer = setTimeout(advanceFrame, frameIndex === newestIndex ? NEWEST_FRAME_DURATION_MS : FRAME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [shouldAdvance, frameIndex, newestIndex]);

  return {
    frameIndex,
    frameStatus,
    layers,
    hasFailed: statuses.every(status => status === 'error'),
    isPlaying,
    togglePlayback: () => (isPlaying ? showFrame(frameIndex, false) : showFrame(nextIndex, true)),
    selectFrame: index => showFrame(index, false),
  };
}
