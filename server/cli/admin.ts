import {resolve} from 'node:path';

import {program} from 'commander';

import {openDatabase} from '../database/openDatabase';
import {runEntryPoint} from '../environment';
import {createLogger} from '../logger';
import {importOwnerCodes} from './importOwnerCodes';

program.name('npm run admin --').description('Operator commands for the database at DATABASE_URL').showHelpAfterError();

program
  .command('import-owner-codes')
  .description('add the owner codes of a sales record; codes that are already stored are left as they are')
  .argument('<file>', 'a CSV file with the columns serial and receipt_code')
  .action(async (file: string) => {
    // npm runs a script in the package's directory and passes the caller's in INIT_CWD.
    const path = resolve(process.env.INIT_CWD ?? '.', file);
    const database = await openDatabase(process.env, createLogger('warn'));
    const {rowCount, newCodeCount} = await importOwnerCodes(database, path).finally(() => database.destroy());
    console.log(`Rows read: ${rowCount}. New codes: ${newCodeCount}. Already stored: ${rowCount - newCodeCount}.`);
  });

await runEntryPoint(async () => {
  await program.parseAsync();
});
