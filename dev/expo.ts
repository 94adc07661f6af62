import {spawn, type ChildProcess} from 'node:child_process';
import {createRequire} from 'node:module';

import pRetry from 'p-retry';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export interface ExpoCommand {
  args: string[];
  environment?: Record<string, string>;
  /** The default is dev/, whose entry point passes in the fakes. */
  projectDirectory?: string;
}

/** Runs the Expo CLI without prompts or requests to Expo's servers. */
export function spawnExpo({args, environment, projectDirectory = import.meta.dirname}: ExpoCommand): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...environment},
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Waits until Metro listens at `origin` and has built the web bundle, so that the first page load is immediate. */
export async function waitForWebBundle(origin: string, signal: AbortSignal): Promise<void> {
  async function fetchText(path: string): Promise<string> {
    const response = await fetch(new URL(path, origin), {signal});
    return response.text();
  }

  await pRetry(
    async () => {
      const [, bundlePath = '/'] = /<script src="([^"]+)"/.exec(await fetchText('/?platform=web')) ?? [];
      await fetchText(bundlePath);
    },
    {retries: Infinity, factor: 1, minTimeout: 250, signal},
  );
}
