import {SECOND_MS} from '@hail/common/durations';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/connection';
import {requestAreaEvaluation} from '../../monitoring/evaluationQueue';
import {fetchProbSevereDirectory, fetchProbSevereFile, type DirectoryEntry} from '../../noaa/probSevereDirectory';
import type {ProbSevereFile} from '../../noaa/probSevereFile';
import {
  incrementSourceVersion,
  isStale,
  loadSourceStatuses,
  MAX_CLOCK_SKEW_MS,
  updateSourceStatus,
} from '../../noaa/sourceStatus';
import {PRIORITY} from '../../notifications/priority';
import {loadStormFile, replaceStormFile} from './stormStore';
import {createStormIndex} from './stormThreat';
import {TRACK_DURATION_MS, trackStorms} from './stormTracking';

/** A missed file only refines the tracks, so its request must not delay the newest file for long. */
const MISSED_FILE_TIMEOUT_MS = 2 * SECOND_MS;

/** Fetches the files that were published during a start-up or an outage, leaving out those that fail. */
async function fetchMissedFiles({noaa, logger}: ServerContext, entries: DirectoryEntry[]): Promise<ProbSevereFile[]> {
  const files = await Promise.all(
    entries.map(({name}) =>
      fetchProbSevereFile(noaa.probSevere, name, {timeout: MISSED_FILE_TIMEOUT_MS}).catch((error: unknown) => {
        logger.warn({err: error, fileName: name}, 'Skipped a missed ProbSevere file');
        return null;
      }),
    ),
  );
  return files.filter(file => file !== null);
}

/** Stores the storms of `newestFile` and queues the evaluation of the areas whose risk can rise or fall. */
async function applyFiles(
  transaction: Database,
  missedFiles: ProbSevereFile[],
  newestFile: ProbSevereFile,
  now: Date,
): Promise<void> {
  const {validAt} = newestFile;
  const previous = await loadStormFile(transaction);
  const current = {validAt, storms: [...missedFiles, newestFile].reduce(trackStorms, previous?.storms ?? [])};
  await replaceStormFile(transaction, current);
  await incrementSourceVersion(transaction, 'storms');
  // An outdated file counts as a failed poll, but it is the best data there is until its own end.
  await updateSourceStatus(transaction, 'storms', {
    contentUpdatedAt: validAt,
    lastSuccessAt: isStale(validAt, now) ? undefined : now,
  });

  const rings = [current, previous].flatMap(file => createStormIndex(file).riskAreas.map(area => area.ring));
  if (rings.length > 0) {
    await requestAreaEvaluation(transaction, {rings}, PRIORITY.storm);
  }
}

/** Only a new file counts as a success, so a directory that stops growing makes the source stale. */
export async function pollStorms(context: ServerContext): Promise<void> {
  const {database, noaa, logger, getNow} = context;
  const entries = await fetchProbSevereDirectory(noaa.probSevere);
  const storedValidAt = (await loadSourceStatuses(database)).storms.contentUpdatedAt;
  function isNew({validAt}: {validAt: Date}): boolean {
    const isAfterStoredFile = storedValidAt === null || validAt > storedValidAt;
    return isAfterStoredFile && validAt.getTime() <= getNow().getTime() + MAX_CLOCK_SKEW_MS;
  }

  const newEntries = entries.filter(isNew);
  const newestEntry = newEntries.pop();
  if (newestEntry === undefined) {
    if (isStale(storedValidAt, getNow())) {
      throw new Error(`The ProbSevere directory lists no current file among ${entries.length} files`);
    }
    return;
  }

  const trackStartMs = newestEntry.validAt.getTime() - TRACK_DURATION_MS;
  const missedEntries = newEntries.filter(({validAt}) => validAt.getTime() >= trackStartMs);
  const [newestFile, missedFiles] = await Promise.all([
    fetchProbSevereFile(noaa.probSevere, newestEntry.name),
    fetchMissedFiles(context, missedEntries),
  ]);
  if (!isNew(newestFile)) {
    throw new Error(`${newestEntry.name} has the unexpected validTime ${newestFile.validAt.toISOString()}`);
  }
  await database.transaction().execute(transaction => applyFiles(transaction, missedFiles, newestFile, getNow()));

  if (newestFile.malformedCount > 0) {
    logger.warn({fileName: newestEntry.name, stormCount: newestFile.malformedCount}, 'Skipped malformed storms');
  }
}
