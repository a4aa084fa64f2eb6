import { execFile } from 'node:child_process';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findExecutable } from '@sidehill/dev/testing/executables';

/** Debian keeps the server's programs out of PATH, in one directory for each version. */
const DEBIAN_VERSIONS_DIRECTORY = '/usr/lib/postgresql';
/** PostgreSQL refuses to run as root. These are the ids of `nobody`. */
const UNPRIVILEGED_USER = { uid: 65_534, gid: 65_534 };

const pgCtlPath = findExecutable('pg_ctl') ?? findDebianPgCtl();

/** False where PostgreSQL runs on another machine or in a container. */
export const canStartCluster = pgCtlPath !== undefined;

/** `immediate` is a crash: the next start recovers from the write-ahead log. */
export type StopMode = 'fast' | 'immediate';

/** A PostgreSQL server that belongs to one test file, which may therefore stop it. */
export interface PostgresCluster {
  getDatabaseUrl(name: string): string;
  /** Runs a PostgreSQL program, such as `pg_dump`, against this cluster and in its directory. */
  runProgram(name: string, ...args: string[]): Promise<void>;
  start(): Promise<void>;
  stop(mode: StopMode): Promise<void>;
  /** Stops the server and deletes its files. */
  remove(): Promise<void>;
}

/** Starts a new cluster that listens only on a socket in a temporary directory. */
export async function startPostgresCluster(): Promise<PostgresCluster> {
  const { uid, gid } = userInfo().uid === 0 ? UNPRIVILEGED_USER : userInfo();
  const directory = await mkdtemp(path.join(tmpdir(), 'sidehill-pg-'));
  await chown(directory, uid, gid);
  const connection = { host: directory, port: '5432', user: 'postgres' };
  const env = { PGDATA: 'data', PGHOST: connection.host, PGUSER: connection.user, LC_ALL: 'C' };
  const serverOptions = `--listen_addresses= --unix_socket_directories='${directory}' --fsync=off`;

  async function runProgram(name: string, ...args: string[]): Promise<void> {
    const programPath = path.join(path.dirname(realpathSync(pgCtlPath!)), name);
    await promisify(execFile)(programPath, args, { cwd: directory, env, uid, gid });
  }

  const cluster: PostgresCluster = {
    runProgram,
    getDatabaseUrl: (name) => `postgresql:///${name}?${new URLSearchParams(connection)}`,
    start: () => runProgram('pg_ctl', 'start', '--log=log', `--options=${serverOptions}`),
    stop: (mode) => runProgram('pg_ctl', 'stop', `--mode=${mode}`),
    remove: () => cluster.stop('immediate').finally(() => rm(directory, { recursive: true })),
  };
  await runProgram('initdb', `--username=${connection.user}`, '--encoding=UTF8', '--no-sync');
  await cluster.start();
  return cluster;
}

function findDebianPgCtl(): string | undefined {
  if (!existsSync(DEBIAN_VERSIONS_DIRECTORY)) return undefined;
  return readdirSync(DEBIAN_VERSIONS_DIRECTORY)
    .map((version) => path.join(DEBIAN_VERSIONS_DIRECTORY, version, 'bin', 'pg_ctl'))
    .findLast((candidate) => existsSync(candidate));
}
