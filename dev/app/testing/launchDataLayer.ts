import {SECOND_MS} from '@hail/common/durations';
import {renderDataHook} from './renderWithData';
import type {TestPhone} from './testPhone';
import {advanceTime, runAndSettle} from './time';

interface LaunchedDataLayer<Hooks> extends TestPhone {
  /** Returns the latest result of `useHooks`. */
  getHooks: () => Hooks;
  setConnected: (isConnected: boolean) => Promise<void>;
  /** Ends the app, waits for the last cache write, calls `whileStopped`, and starts the app from storage. */
  restart: (whileStopped?: () => unknown) => Promise<void>;
}

/** Runs `useHooks` on the real data layer, without screens, across disconnects and restarts. */
export async function launchDataLayer<Hooks>(
  phone: TestPhone,
  useHooks: () => Hooks,
): Promise<LaunchedDataLayer<Hooks>> {
  let rendered = await renderDataHook(phone, useHooks);
  return {
    ...phone,
    getHooks: () => rendered.result.current,
    setConnected: isConnected => runAndSettle(() => phone.services.connectivity.set(isConnected)),
    restart: async whileStopped => {
      rendered.unmount();
      await advanceTime(2 * SECOND_MS);
      await whileStopped?.();
      rendered = await renderDataHook(phone, useHooks);
    },
  };
}
