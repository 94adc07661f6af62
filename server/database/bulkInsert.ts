import {sql, type Insertable} from 'kysely';

import type {Database} from './connection';
import type {Schema} from './schema';

function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/**
 * Inserts `rows`, which must all have the same keys, as one JSON parameter. Unlike a VALUES list, this has no limit
 * of 65,535 parameters and no query compilation cost per row. Pass jsonb values as objects, not as strings.
 */
export async function insertRows<Table extends keyof Schema>(
  database: Database,
  table: Table,
  rows: Insertable<Schema[Table]>[],
): Promise<void> {
  if (rows[0] === undefined) {
    return;
  }
  const columns = Object.keys(rows[0]).map(key => ({key, name: convertToSnakeCase(key)}));
  const records = rows.map((row: Record<string, unknown>) => {
    const record: Record<string, unknown> = {};
    columns.forEach(({key, name}) => (record[name] = row[key]));
    return record;
  });
  const columnList = sql.join(columns.map(({name}) => sql.id(name)));
  await sql`
    INSERT INTO ${sql.table(table)} (${columnList})
    SELECT ${columnList} FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(records)})
  `.execute(database);
}
