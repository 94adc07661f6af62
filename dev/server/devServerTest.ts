import {openDatabase} from '@hail/server/database/openDatabase';
import {createLogger} from '@hail/server/logger';
import {deleteAllRows, test as serverTest} from '../testing/serverTest';
import type {DevContext} from './devContext';
import {startDevServer, type DevServer} from './devServer';

interface DevServerFixtures {
  appOrigin: string;
  devServer: DevServer;
  dev: DevContext;
}

async function clearDatabase(databaseUrl: string): Promise<void> {
  const database = await openDatabase({DATABASE_URL: databaseUrl}, createLogger('silent'));
  await deleteAllRows(database);
  await database.destroy();
}

/** Vitest's `test` with a new dev server on an empty database for each test. */
export const test = serverTest.extend<DevServerFixtures>({
  appOrigin: ['http://127.0.0.1:8081', {injected: true}],
  devServer: async ({databaseUrl, appOrigin}, provide) => {
    await clearDatabase(databaseUrl);
    const server = await startDevServer({databaseUrl, appOrigin});
    await provide(server);
    await server.close();
  },
  dev: ({devServer}, provide) => provide(devServer.dev),
});
