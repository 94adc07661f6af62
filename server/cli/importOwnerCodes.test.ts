import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {basename, dirname, join} from 'node:path';
import {promisify} from 'node:util';

import {describe, expect, onTestFinished} from 'vitest';

import {test} from '@hail/dev/testing/serverTest';
import {isKnownOwnerCode} from '../accounts/ownerCodes';
import {importOwnerCodes} from './importOwnerCodes';
import {readOwnerCodeFile} from './ownerCodeFile';

const CODE = {serial: 'HP20260001', receiptCode: 'R4821'};
const CLEAN_CSV = 'serial,receipt_code\nHP20260001,R4821\n';

async function writeCsvFile(content) {
  const directory = await mkdtemp(join(tmpdir(), 'hail-alert-import-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const path = join(directory, 'sales.csv');
  await writeFile(path, content);
  return path;
}

async function readRows(content) {
  const rows = [];
  for await (const row of readOwnerCodeFile(await writeCsvFile(content))) {
    rows.push(row);
  }
  return rows;
}

async function importCsv(server, content) {
  return importOwnerCodes(server.context.database, await writeCsvFile(content));
}

function buildRows(rowCount) {
  return Array.from({length: rowCount}, (_, index) => `BATCH000${index},R${index}\n`).join('');
}

describe('readOwnerCodeFile', () => {
  test.for([
    ['a byte order mark and CRLF', '\uFEFF"serial",receipt_code\r\nHP20260001,R4821\r\n'],
    ['UTF-16 and tabs', Buffer.from('\uFEFFserial\treceipt_code\r\nHP20260001\tR4821\r\n', 'utf16le')],
    ['semicolons and a decimal comma', 'price;serial;receipt_code\n1299,50;HP20260001;R4821'],
    ['a title row and blank rows', 'Sales, May\n\nserial,receipt_code\n,\n\nHP20260001,R4821\n , \n'],
    ['other titles in another order', 'Receipt Code,Customer, Serial Number\nR4821,"Example, Inc",HP20260001'],
    ['lower case, dashes and spaces', 'serial,receipt_code\n hp-2026-0001 ,r 4821'],
    ['a quote inside a cell', 'model,serial,receipt_code\n20" cover,HP20260001,R4821'],
  ])('reads a file with %s', async ([, content]) => {
    expect(await readRows(content)).toEqual([{code: CODE}]);
  });

  test.for([
    ['HP1,R1', 'serial is invalid; expected 8 to 16 letters or digits'],
    ['HP20260002', 'receipt_code is empty'],
    ['HP20260002,1.23457E+11', 'receipt_code is a rounded number'],
    ['HP20260002,1,234', 'the row has 3 cells; expected 2'],
    ['Grand Total,2', 'serial is a label'],
  ])('reports the row "%s" with its line number', async ([row, message]) => {
    const rows = await readRows(`${CLEAN_CSV}\n${row}\n`.replaceAll('\n', '\r\n'));

    expect(rows[1].problem).toContain(`line 4: ${message}`);
  });

  test.for([
    ['no header row', 'HP20260001,R4821'],
    ['more than one serial or receipt_code column', 'serial,Serial No,receipt_code'],
    ['Quote Not Closed', `${CLEAN_CSV}"HP20260002,R1\nHP20260003,R2\n`],
  ])('rejects with "%s"', async ([message, content]) => {
    await expect(readRows(content)).rejects.toThrow(message);
  });
});

describe('importOwnerCodes', () => {
  test('stores every row of a file with several batches', async ({server}) => {
    expect(await importCsv(server, CLEAN_CSV + buildRows(5000))).toEqual({rowCount: 5001, newCodeCount: 5001});
  });

  test('adds only the new codes when it is repeated', async ({server}) => {
    await importCsv(server, CLEAN_CSV);

    expect(await importCsv(server, CLEAN_CSV + buildRows(1) + buildRows(1))).toEqual({rowCount: 3, newCodeCount: 1});
  });

  test('stores nothing when a row after the first batch is invalid', async ({server}) => {
    await expect(importCsv(server, `${CLEAN_CSV}${buildRows(5000)}HP1,R1`)).rejects.toThrow('line 5003');

    expect(await isKnownOwnerCode(server.context.database, CODE)).toBe(false);
  });

  test('lists 20 invalid rows and counts the others', async ({server}) => {
    await expect(importCsv(server, CLEAN_CSV + 'HP1,R1\n'.repeat(25))).rejects.toThrow(/line 22: .*\n {2}and 5 more$/);
  });

  test('names a file that does not exist', async ({server}) => {
    await expect(importOwnerCodes(server.context.database, 'missing.csv')).rejects.toThrow('Cannot read missing.csv');
  });
});

test('the admin command resolves a relative path in the directory of its caller', async ({server, databaseUrl}) => {
  const path = await writeCsvFile(CLEAN_CSV);
  const commandArguments = ['--import', 'tsx', 'server/cli/admin.ts', 'import-owner-codes', basename(path)];

  await promisify(execFile)(process.execPath, commandArguments, {
    env: {DATABASE_URL: databaseUrl, INIT_CWD: dirname(path)},
  });

  expect(await isKnownOwnerCode(server.context.database, CODE)).toBe(true);
});
