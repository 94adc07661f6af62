import * as ScreenOrientation from 'expo-screen-orientation';

import {logFailure} from 'utils/logger';
import type {Observable, Orientation} from './types';

const {LANDSCAPE_LEFT, LANDSCAPE_RIGHT} = ScreenOrientation.Orientation;

export const orientation: Observable<Orientation> = {
  subscribe(listener) {
    function reportOrientation(value: ScreenOrientation.Orientation): void {
      listener(value === LANDSCAPE_LEFT || value === LANDSCAPE_RIGHT ? 'landscape' : 'portrait');
    }
    logFailure('Reading the orientation', ScreenOrientation.getOrientationAsync().then(reportOrientation));
    const subscription = ScreenOrientation.addOrientationChangeListener(({orientationInfo}) =>
      reportOrientation(orientationInfo.orientation),
    );
    return () => subscription.remove();
  },
};
