import {insertOwnerCodes, type OwnerCode} from '../accounts/ownerCodes';
import type {Database} from '../database/connection';
import {StartupError} from '../environment';
import {readOwnerCodeFile} from './ownerCodeFile';

const BATCH_SIZE = 5000;
const MAX_REPORTED_PROBLEM_COUNT = 20;

interface ImportSummary {
  rowCount: number;
  newCodeCount: number;
}

function describeProblems(path: string, problems: string[]): string {
  const omittedCount = problems.length - MAX_REPORTED_PROBLEM_COUNT;
  return [
    `Nothing was imported. Correct these rows of ${path} and run the command again:`,
    ...problems.slice(0, MAX_REPORTED_PROBLEM_COUNT),
    ...(omittedCount > 0 ? [`and ${omittedCount} more`] : []),
  ].join('\n  ');
}

/** Imports all codes of the file, or none: an invalid row throws a StartupError that names its line. */
export function importOwnerCodes(database: Database, path: string): Promise<ImportSummary> {
  return database.transaction().execute(async transaction => {
    const summary = {rowCount: 0, newCodeCount: 0};
    const problems: string[] = [];
    let batch: OwnerCode[] = [];
    for await (const row of readOwnerCodeFile(path)) {
      summary.rowCount++;
      if ('problem' in row) {
        problems.push(row.problem);
      } else {
        batch.push(row.code);
      }
      if (batch.length === BATCH_SIZE) {
        summary.newCodeCount += await insertOwnerCodes(transaction, batch);
        batch = [];
      }
    }
    if (problems.length > 0) {
      throw new StartupError(describeProblems(path, problems));
    }
    summary.newCodeCount += await insertOwnerCodes(transaction, batch);
    return summary;
  });
}
