import {createTemporaryDatabase} from '@hail/dev/database/developmentDatabase';
import {startDevServer, type DevServer} from '@hail/dev/server/devServer';

/** Starts a dev server on a new database, which `close` drops. */
export async function startTemporaryServer(appOrigin: string): Promise<DevServer> {
  const database = await createTemporaryDatabase();
  const server = await startDevServer({databaseUrl: database.url, appOrigin});
  return {...server, close: () => server.close().finally(database.drop)};
}
