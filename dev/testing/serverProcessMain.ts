/** The child process of `startServerProcess`. It stops when its parent disconnects or exits. */
import type { ChildAddress, ChildOptions } from './serverProcess';
import { createTemporaryDatabase } from './temporaryDatabase';
import { startTestServer } from './testServer';

const disconnected = new Promise((resolve) => {
  process.once('disconnect', resolve).once('SIGINT', resolve).once('SIGTERM', resolve);
});
const { databaseName, ...options } = JSON.parse(
  process.env.TEST_SERVER_OPTIONS ?? '',
) as ChildOptions;
const temporaryDatabase = options.databaseUrl
  ? undefined
  : await createTemporaryDatabase(databaseName);
try {
  const { url, port, databaseUrl, stop } = await startTestServer({
    databaseUrl: temporaryDatabase?.url,
    ...options,
  });
  if (process.connected) {
    process.send?.({ url, port, databaseUrl } satisfies ChildAddress);
    await disconnected;
  }
  await stop();
} finally {
  await temporaryDatabase?.drop();
}
process.exit();
