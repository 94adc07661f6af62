import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {resolve} from 'node:path';
import {createInterface} from 'node:readline';

import type {Environment} from '@hail/server/environment';

const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '../..');

export interface ServerProcess {
  url: string;
  isRunning: () => boolean;
  /** Resolves with the exit code, which is null after SIGKILL. */
  stop: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** Starts the production entry point, as `npm run server` does, on a free port. */
export async function startServerProcess(environment: Environment): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: REPOSITORY_DIRECTORY,
    env: {TSX_TSCONFIG_PATH: 'server/tsconfig.json', NODE_OPTIONS: process.env.NODE_OPTIONS, PORT: '0', ...environment},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolveUrl, reject) => {
    createInterface(child.stdout).on('line', line => {
      const [, listeningUrl] = /Server listening at (http[^"]+)/.exec(line) ?? [];
      if (listeningUrl !== undefined) {
        resolveUrl(listeningUrl);
      }
    });
    child.on('exit', exitCode => reject(new Error(`The server exited with code ${exitCode} before it listened`)));
  });
  return {
    url,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    stop: async signal => {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
