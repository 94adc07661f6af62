import {test as baseTest} from 'vitest';

import {createTemporaryDatabase} from '../database/developmentDatabase';
import type {DevContext} from './devContext';
import {startDevServer, type DevServer} from './devServer';

interface DevServerFixtures {
  appOrigin: string;
  databaseUrl: string;
  devServer: DevServer;
  dev: DevContext;
}

/** Vitest's `test` with a dev server on a new database for each test. */
export const test = baseTest.extend<DevServerFixtures>({
  appOrigin: ['http://127.0.0.1:8081', {injected: true}],
  databaseUrl: async ({}, provide) => {
    const database = await createTemporaryDatabase();
    await provide(database.url);
    await database.drop();
  },
  devServer: async ({databaseUrl, appOrigin}, provide) => {
    const server = await startDevServer({databaseUrl, appOrigin});
    await provide(server);
    await server.close();
  },
  dev: ({devServer}, provide) => provide(devServer.dev),
});
