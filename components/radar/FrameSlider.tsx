import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {HStack} from 'components/core/Stack';
import {FIXED_COLORS, MIN_TARGET_SIZE, RADIUS} from 'theme';

const THUMB_SIZE = 20;
const TRACK_HEIGHT = 4;

interface FrameSliderProps {
  frameCount: number;
  frameIndex: number;
  /** The selected frame, as screen readers speak it. */
  valueText: string;
  onChange: (frameIndex: number) => void;
}

export function FrameSlider({frameCount, frameIndex, valueText, onChange}: FrameSliderProps): ReactElement {
  const [width, setWidth] = useState(0);
  const trackWidth = Math.max(width - THUMB_SIZE, 1);
  const lastIndex = frameCount - 1;
  const selectedFraction = lastIndex === 0 ? 1 : frameIndex / lastIndex;
  /** The finger's position along the track from 0 to 1; null outside a drag. */
  const dragFraction = useSharedValue<number | null>(null);

  const dragThumb = ({x}: {x: number}): void => {
    'worklet';
    const previousFraction = dragFraction.get();
    const fraction = clamp((x - THUMB_SIZE / 2) / trackWidth, 0, 1);
    const index = Math.round(fraction * lastIndex);
    dragFraction.set(fraction);
    if (previousFraction === null || index !== Math.round(previousFraction * lastIndex)) {
      scheduleOnRN(onChange, index);
    }
  };
  const drag = Gesture.Pan()
    .withTestId('frame-slider')
    .minDistance(0)
    .onBegin(dragThumb)
    .onUpdate(dragThumb)
    .onFinalize(() => dragFraction.set(null));

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (dragFraction.get() ?? selectedFraction) * trackWidth}],
  }));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Radar time"
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={frameIndex}
        aria-valuetext={valueText}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) =>
          onChange(clamp(frameIndex + (nativeEvent.actionName === 'increment' ? 1 : -1), 0, lastIndex))
        }
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}>
        <View style={[styles.track, styles.rail]} />
        <HStack justify="space-between" style={styles.track}>
          {Array.from({length: frameCount}, (_, index) => (
            <View key={index} style={styles.tick} />
          ))}
        </HStack>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {flex: 1, height: MIN_TARGET_SIZE, justifyContent: 'center'},
  track: {
    position: 'absolute',
    left: (THUMB_SIZE - TRACK_HEIGHT) / 2,
    right: (THUMB_SIZE - TRACK_HEIGHT) / 2,
    height: TRACK_HEIGHT,
  },
  rail: {borderRadius: RADIUS.pill, backgroundColor: FIXED_COLORS.onMapOverlay, opacity: 0.25},
  tick: {
    width: TRACK_HEIGHT,
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.secondaryOnNavy,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill, backgroundColor: FIXED_COLORS.onMapOverlay},
});
