import {sql} from 'kysely';

import type {Database} from '@hail/server/database/connection';

/** Returns the names of the tables in which any column of any row contains one of `texts`, as text or as bytes. */
export async function listTablesContaining(database: Database, texts: string[]): Promise<string[]> {
  const patterns = texts.flatMap(text => [`%${text}%`, `%${Buffer.from(text).toString('hex')}%`]);
  const tableNames: string[] = [];
  for (const {name} of await database.introspection.getTables()) {
    const {rows} = await sql`
      SELECT 1 FROM ${sql.id(name)} AS record WHERE record::text LIKE ANY(${patterns}) LIMIT 1
    `.execute(database);
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}
