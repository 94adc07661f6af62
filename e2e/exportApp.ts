import {once} from 'node:events';
import {mkdtemp} from 'node:fs/promises';
import {availableParallelism, tmpdir} from 'node:os';
import path from 'node:path';

import {spawnExpo, type ExpoCommand} from '@hail/dev/expo';
import {StartupError} from '@hail/server/environment';

/** Metro's default is 1 worker on 2 cores. */
const WORKER_COUNT = Math.min(availableParallelism(), 8);

/** Runs `expo export` with `command.args`. Returns the output directory, which the caller removes. */
export async function exportApp(command: ExpoCommand): Promise<string> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'hail-alert-export-'));
  const args = ['export', '--output-dir', outputDirectory, '--max-workers', String(WORKER_COUNT), ...command.args];
  const expo = spawnExpo({...command, args});
  await once(expo, 'exit');
  if (expo.exitCode !== 0) {
    throw new StartupError(`expo export ended with ${expo.exitCode ?? expo.signalCode}`);
  }
  return outputDirectory;
}
