import {notifyManager} from '@tanstack/react-query';

import {logger} from 'utils/logger';
import {TEST_NOW} from './time';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{default: object}>('react-native-safe-area-context/jest/mock').default,
);
// Importing the picker throws under the Android preset.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
// Rows of height 10 in a list of height 900: FlashList renders the first 90.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({x: 0, y: 0, width: 400, height: 900}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 400, height: 900}),
  measureItemLayout: () => ({x: 0, y: 0, width: 400, height: 10}),
}));
// The test renderer has no native scroll view, and the real hook logs a warning for each sortable list.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual<{useSharedValue: (value: number) => object}>('react-native-reanimated');
  return {...reanimated, __esModule: true, useScrollViewOffset: () => reanimated.useSharedValue(0)};
});

logger.disable();
// The default scheduler is a timer, which fake timers delay by 1 ms when another timer has started it.
notifyManager.setScheduler(notify => void Promise.resolve().then(notify));

beforeEach(() => {
  jest.useFakeTimers({now: TEST_NOW, doNotFake: ['nextTick', 'queueMicrotask']});
});
