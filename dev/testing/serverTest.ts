import {sql} from 'kysely';
import {test as baseTest} from 'vitest';

import type {Database} from '@hail/server/database/connection';
import {createTemporaryDatabase} from '../database/developmentDatabase';
import {startTestServer, type TestServer, type TestServerOptions} from './testServer';

interface ServerFixtures {
  databaseUrl: string;
  /** Starts a server with `options`. Servers of one test share a database, which is empty when the first one starts. */
  startServer: (options?: TestServerOptions) => Promise<TestServer>;
  server: TestServer;
}

export async function deleteAllRows(database: Database): Promise<void> {
  const {rows} = await sql<{name: string}>`
    SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'kysely%'
  `.execute(database);
  await sql
    .join(
      rows.map(({name}) => sql`DELETE FROM ${sql.id(name)}`),
      sql`;`,
    )
    .execute(database);
}

/** Vitest's `test` with server fixtures, on a temporary database per test file. */
export const test = baseTest.extend<ServerFixtures>({
  databaseUrl: [
    async ({}, provide) => {
      const database = await createTemporaryDatabase();
      await provide(database.url);
      await database.drop();
    },
    {scope: 'file'},
  ],
  startServer: async ({databaseUrl}, provide) => {
    const servers: TestServer[] = [];
    await provide(async options => {
      const server = await startTestServer(databaseUrl, options);
      if (servers.length === 0) {
        await deleteAllRows(server.context.database);
      }
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map(server => server.close()));
  },
  server: async ({startServer}, provide) => provide(await startServer()),
});
