import { startDevServer, type DevServer } from './startDevServer';

/** Jest shares globals between a project's global setup and its teardown. */
export const serverProjectGlobals = globalThis as { devServer?: DevServer };

export default async function setUpServerProject(): Promise<void> {
  serverProjectGlobals.devServer = await startDevServer();
  process.env.DEV_SERVER_URL = serverProjectGlobals.devServer.baseUrl;
}
