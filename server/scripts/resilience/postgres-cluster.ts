import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export interface PostgresCluster {
  url: string;
  start(): Promise<void>;
  /** `immediate` skips the shutdown checkpoint, so the next start performs crash recovery. */
  stop(mode: 'fast' | 'immediate'): Promise<void>;
  remove(): Promise<void>;
}

function readCommandOutput(command: string, parameters: string[]): string {
  return execFileSync(command, parameters, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getUnprivilegedOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  return {
    uid: Number(readCommandOutput('id', ['-u', 'nobody'])),
    gid: Number(readCommandOutput('id', ['-g', 'nobody'])),
  };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Initializes a stopped cluster in a temporary directory, for a free loopback port. */
export async function createPostgresCluster(): Promise<PostgresCluster> {
  const binaryDirectory =
    process.env.POSTGRES_BIN_DIRECTORY ?? readCommandOutput('pg_config', ['--bindir']);
  const directory = await mkdtemp(join(tmpdir(), 'tanjir-postgres-'));
  const owner = getUnprivilegedOwner();
  if (owner) await chown(directory, owner.uid, owner.gid);
  const port = await findFreePort();
  const serverOptions = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;

  async function runTool(name: string, parameters: string[]): Promise<void> {
    await promisify(execFile)(join(binaryDirectory, name), ['--pgdata=data', ...parameters], {
      cwd: directory,
      ...owner,
    });
  }

  await runTool('initdb', [
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  ]);
  let isRunning = false;
  const cluster: PostgresCluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async start(): Promise<void> {
      await runTool('pg_ctl', ['start', '--log=postgres.log', `--options=${serverOptions}`]);
      isRunning = true;
    },
    async stop(mode): Promise<void> {
      await runTool('pg_ctl', ['stop', `--mode=${mode}`]);
      isRunning = false;
    },
    async remove(): Promise<void> {
      if (isRunning) await cluster.stop('immediate');
      await rm(directory, { recursive: true });
    },
  };
  return cluster;
}
