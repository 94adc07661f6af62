import {fireEvent, render, screen} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {runAndSettle} from 'dev/app/testing/time';
import {FrameSlider} from './FrameSlider';

/** Frame n of the 13 is at x = 10 + 20n. Returns the slider's `onChange`. */
async function renderSlider(frameIndex) {
  const onChange = jest.fn();
  render(<FrameSlider frameCount={13} frameIndex={frameIndex} valueText="3:00 PM" onChange={onChange} />);
  await runAndSettle(() => fireEvent(screen.getByRole('adjustable'), 'layout', {nativeEvent: {layout: {width: 260}}}));
  return onChange;
}

function dragThrough(xValues) {
  return runAndSettle(() =>
    fireGestureHandler(
      getByGestureTestId('frame-slider'),
      xValues.map(x => ({x})),
    ),
  );
}

test('reports each frame that a drag reaches once', async () => {
  const onChange = await renderSlider(12);

  await dragThrough([70, 72, 75, 90, 130]);

  expect(onChange.mock.calls).toEqual([[3], [4], [6]]);
});

test('limits a drag past either end to the first and the last frame', async () => {
  const onChange = await renderSlider(5);

  await dragThrough([-50, -50, 900]);

  expect(onChange.mock.calls).toEqual([[0], [12]]);
});

test('stays on the last frame after the increment action', async () => {
  const onChange = await renderSlider(12);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});

  expect(onChange).toHaveBeenCalledWith(12);
});
