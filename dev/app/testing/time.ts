import {act} from '@testing-library/react-native';

import {MINUTE_MS} from '@hail/common/durations';

/** The time at which each test starts: 3 PM in Norman, Oklahoma. */
export const TEST_NOW = new Date('2027-05-20T20:00:00Z');

/** Returns the timestamp `minutes` after `TEST_NOW`. */
export function getTestTime(minutes: number): string {
  return new Date(TEST_NOW.getTime() + minutes * MINUTE_MS).toISOString();
}

/** A render can start a request whose response causes the next render: session, locations, forecasts. */
const RENDER_PASS_COUNT = 4;

/** Runs `action`, then lets the requests and renders that it causes finish. The clock stays where it is. */
export async function runAndSettle(action?: () => unknown): Promise<void> {
  await act(async () => void (await action?.()));
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export function advanceTime(durationMs: number): Promise<void> {
  return runAndSettle(() => jest.advanceTimersByTimeAsync(durationMs));
}
