import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {resolve} from 'node:path';
import {createInterface} from 'node:readline';

import type {Environment} from '@hail/server/environment';
import packageManifest from '../../package.json';

const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '../..');

export interface ServerProcess {
  url: string;
  isRunning: () => boolean;
  /** Resolves with the exit code, which is null after SIGKILL. */
  stop: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** Runs the command of `npm run server` on a free port, without npm in between, so that signals reach the server. */
export async function startServerProcess(environment: Environment): Promise<ServerProcess> {
  const child = spawn(packageManifest.scripts.server, {
    shell: true,
    cwd: REPOSITORY_DIRECTORY,
    env: {PATH: process.env.PATH, NODE_OPTIONS: process.env.NODE_OPTIONS, PORT: '0', ...environment},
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
