import {fireEvent, render, screen} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle} from 'react-native-reanimated';

import {advanceTime, runAndSettle} from 'dev/app/testing/time';
import {ZoomableImage} from './ZoomableImage';

const getTransform = () => getAnimatedStyle(screen.getByTestId('zoomable-image')).transform;

async function renderPinchedImage() {
  render(<ZoomableImage url="https://example.com/map.png" label="Map" aspectRatio={1.5} onError={jest.fn()} />);
  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('image-pinch'), [{scale: 1}, {scale: 1}, {scale: 2}, {scale: 3}]),
  );
  await advanceTime(500);
}

test('scales the image by a pinch', async () => {
  await renderPinchedImage();

  expect(getTransform()).toContainEqual({scale: 3});
});

test('returns a pinched image to scale 1 with "Zoom out"', async () => {
  await renderPinchedImage();

  fireEvent.press(screen.getByRole('button', {name: 'Zoom out'}));
  await advanceTime(500);

  expect(getTransform()).toContainEqual({scale: 1});
});
