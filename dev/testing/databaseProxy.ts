import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

const HOST = '127.0.0.1';

/** Simulates an outage of PostgreSQL for one server, while other tests keep using it. */
export interface DatabaseProxy {
  /** The database's URL through the proxy. */
  url: string;
  /** Ends every connection and refuses new ones. */
  stop(): Promise<void>;
  /** Accepts connections again. */
  restart(): Promise<void>;
}

export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, HOST), 'listening');
  const proxyPort = (server.address() as AddressInfo).port;

  return {
    // In `pg`, the last `host` and `port` parameters override the rest of the URL.
    url: `${databaseUrl}${databaseUrl.includes('?') ? '&' : '?'}host=${HOST}&port=${proxyPort}`,
    async stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
      await once(server, 'close');
    },
    async restart() {
      await once(server.listen(proxyPort, HOST), 'listening');
    },
  };
}
