import * as ScreenOrientation from 'expo-screen-orientation';
import {Dimensions} from 'react-native';

import {logFailure} from 'utils/logger';
import type {Observable, Orientation} from './types';

const {LANDSCAPE_LEFT, LANDSCAPE_RIGHT, UNKNOWN} = ScreenOrientation.Orientation;

function isLandscape(value: ScreenOrientation.Orientation): boolean {
  // iOS reports UNKNOWN until the first rotation, and after a rotation that ends with the phone lying flat.
  if (value === UNKNOWN) {
    const {width, height} = Dimensions.get('window');
    return width > height;
  }
  return value === LANDSCAPE_LEFT || value === LANDSCAPE_RIGHT;
}

export const orientation: Observable<Orientation> = {
  subscribe(listener) {
    function reportOrientation(value: ScreenOrientation.Orientation): void {
      listener(isLandscape(value) ? 'landscape' : 'portrait');
    }
    logFailure('Reading the orientation', ScreenOrientation.getOrientationAsync().then(reportOrientation));
    const subscription = ScreenOrientation.addOrientationChangeListener(({orientationInfo}) =>
      reportOrientation(orientationInfo.orientation),
    );
    return () => subscription.remove();
  },
};
