import {fireEvent, screen} from '@testing-library/react-native';

import {runAndSettle} from './time';

/** Presses the controls with these accessibility labels in order, then lets the resulting requests finish. */
export async function pressControls(...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
  }
  await runAndSettle();
}
