import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {IconButton} from 'components/content/IconButton';
import {VStack} from 'components/core/Stack';
import {MapOverlay, MapOverlayText, MAX_OVERLAY_FONT_SCALE} from 'components/map/MapOverlay';
import {useNow} from 'hooks/useNow';
import {useTimeZone} from 'hooks/useTimeZone';
import {FIXED_COLORS, RADIUS, SPACING} from 'theme';
import {formatTime} from 'utils/formatTime';
import {formatFrameAge} from './formatFrameAge';
import {FrameSlider} from './FrameSlider';
import type {RadarPlayback} from './useRadarPlayback';

/** Fixed, so that the slider keeps its length as the text changes. */
const TIME_COLUMN_WIDTH = 88;

interface PlaybackControlsProps {
  playback: RadarPlayback;
  frameCount: number;
  frameTime: string;
}

export function PlaybackControls({playback, frameCount, frameTime}: PlaybackControlsProps): ReactElement {
  const {isPlaying, frameIndex, frameStatus, togglePlayback, selectFrame} = playback;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_OVERLAY_FONT_SCALE);
  const time = formatTime(frameTime, useTimeZone());
  const age = formatFrameAge(frameTime, useNow());

  return (
    <MapOverlay gap="sm" style={styles.controls}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        size={22}
        color={FIXED_COLORS.navy}
        style={styles.playButton}
        onPress={togglePlayback}
      />
      <VStack accessible style={{width: TIME_COLUMN_WIDTH * fontScale}}>
        <MapOverlayText variant="bodyBold">{time}</MapOverlayText>
        <MapOverlayText variant="caption" numberOfLines={1}>
          {frameStatus === 'pending' ? 'Loading…' : age}
        </MapOverlayText>
      </VStack>
      <FrameSlider
        frameCount={frameCount}
        frameIndex={frameIndex}
        valueText={`${time}, ${age}`}
        onChange={selectFrame}
      />
    </MapOverlay>
  );
}

const styles = StyleSheet.create({
  controls: {flexGrow: 1, flexBasis: 270, padding: SPACING.sm, paddingRight: SPACING.md},
  playButton: {borderRadius: RADIUS.pill, backgroundColor: FIXED_COLORS.onMapOverlay},
});
