import {render} from '@testing-library/react-native';

import {App} from 'App';
import type {TestPhone} from './testPhone';
import {runAndSettle} from './time';

/** Launches the whole app on `phone`, and resolves when its first requests have completed. */
export async function renderApp({services}: TestPhone): Promise<void> {
  render(<App services={services} />);
  await runAndSettle();
}
