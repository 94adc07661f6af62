import {useState} from 'react';
import type {ViewStyle} from 'react-native';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Point, Size} from 'components/map/types';
import {IDENTITY_TRANSFORM, panTransform, scaleTransform} from './zoomTransform';

const TOGGLE_SCALE = 2.5;

interface ZoomGesture {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom: () => void;
}

export function useZoomGesture(size: Size): ZoomGesture {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const [isZoomed, setIsZoomed] = useState(false);

  const toggleZoomAt = (focalPoint: Point): void => {
    'worklet';
    const target = isZoomed ? IDENTITY_TRANSFORM : scaleTransform(IDENTITY_TRANSFORM, TOGGLE_SCALE, focalPoint, size);
    transform.set(withTiming({...target}));
    scheduleOnRN(setIsZoomed, !isZoomed);
  };

  const pinch = Gesture.Pinch()
    .withTestId('image-pinch')
    .onChange(({scaleChange, focalX, focalY}) =>
      transform.set(scaleTransform(transform.get(), scaleChange, {x: focalX, y: focalY}, size)),
    )
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));
  // Disabled at scale 1, so that a drag on the image scrolls the screen.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({changeX, changeY}) => transform.set(panTransform(transform.get(), {x: changeX, y: changeY}, size)));
  const doubleTap = Gesture.Tap().numberOfTaps(2).maxDistance(10).onStart(toggleZoomAt);

  const animatedStyle = useAnimatedStyle(() => {
    const {x, y, scale} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt({x: size.width / 2, y: size.height / 2}),
  };
}
