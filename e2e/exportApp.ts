import {once} from 'node:events';
import {mkdtemp} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {spawnExpo, type ExpoCommand} from '@hail/dev/expo';
import {StartupError} from '@hail/server/environment';

/** Runs `expo export` with `command.args`. Returns the output directory, which the caller removes. */
export async function exportApp(command: ExpoCommand): Promise<string> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'hail-alert-export-'));
  const expo = spawnExpo({...command, args: ['export', '--output-dir', outputDirectory, ...command.args]});
  await once(expo, 'exit');
  if (expo.exitCode !== 0) {
    throw new StartupError(`expo export ended with ${expo.exitCode ?? expo.signalCode}`);
  }
  return outputDirectory;
}
