import {clamp} from 'react-native-reanimated';

import type {Point, Size} from 'components/map/types';

const MAX_SCALE = 5;

/** A scale about the frame's center, followed by a translation by `x` and `y` points. */
interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = {x: 0, y: 0, scale: 1};

/** Moves the image by `offset`, as far as it still covers a frame of `size`. */
export function panTransform({x, y, scale}: ZoomTransform, offset: Point, size: Size): ZoomTransform {
  'worklet';
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return {x: clamp(x + offset.x, -maxX, maxX), y: clamp(y + offset.y, -maxY, maxY), scale};
}

/** Scales the image by `factor` about `focalPoint`, which is measured from the frame's top left corner. */
export function scaleTransform(transform: ZoomTransform, factor: number, focalPoint: Point, size: Size): ZoomTransform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const offset = {
    x: (size.width / 2 + transform.x - focalPoint.x) * growth,
    y: (size.height / 2 + transform.y - focalPoint.y) * growth,
  };
  return panTransform({...transform, scale}, offset, size);
}
