import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import which from 'which';
import { runMaintenanceQuery } from '../../../dev/server/local-database';

export const DATABASE_PASSWORD = 'database-password';

const DEBIAN_INSTALL_DIRECTORY = '/usr/lib/postgresql';
// Not os.tmpdir(), which can be private to root or too long for a socket's path.
const PARENT_DIRECTORY = '/tmp';

export type DatabaseLogin = 'owner' | 'superuser';

function generateName() {
  return `reagentry_${randomBytes(8).toString('hex')}`;
}

function findProgramDirectory() {
  if (!existsSync(DEBIAN_INSTALL_DIRECTORY)) return dirname(which.sync('initdb'));
  const version = Math.max(...readdirSync(DEBIAN_INSTALL_DIRECTORY).map(Number));
  return join(DEBIAN_INSTALL_DIRECTORY, String(version), 'bin');
}

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` account. */
function getProcessIdentity() {
  if (process.getuid() !== 0) return {};
  const readId = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** A PostgreSQL cluster that one test may stop. It listens only on a socket in its directory. */
export class TemporaryCluster {
  private readonly directory = join(PARENT_DIRECTORY, generateName());

  static async create() {
    const cluster = new TemporaryCluster();
    await cluster.runProgram('initdb', [
      '--username=superuser',
      '--auth=trust',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    ]);
    await cluster.start();
    await cluster.runAdminQuery('CREATE ROLE owner LOGIN');
    return cluster;
  }

  /** Creates an empty database that belongs to `login`, and returns its address for that login. */
  async createDatabase(login: DatabaseLogin) {
    const name = generateName();
    await this.runAdminQuery(`CREATE DATABASE ${name} OWNER "${login}"`);
    return this.buildUrl(login, name);
  }

  async start() {
    await this.runProgram('pg_ctl', [
      'start',
      `--log=${this.directory}/server.log`,
      `--options=-c listen_addresses= -c unix_socket_directories=${this.directory} -c fsync=off`,
    ]);
  }

  /** The mode `immediate` is equivalent to a crash: the next start replays the write-ahead log. */
  async stop(mode: 'fast' | 'immediate') {
    await this.runProgram('pg_ctl', ['stop', `--mode=${mode}`]);
  }

  async destroy() {
    if (existsSync(`${this.directory}/postmaster.pid`)) await this.stop('immediate');
    await rm(this.directory, { recursive: true });
  }

  private buildUrl(login: DatabaseLogin, databaseName: string) {
    const host = encodeURIComponent(this.directory);
    return `postgresql://${login}:${DATABASE_PASSWORD}@${host}:5432/${databaseName}`;
  }

  private runAdminQuery(text: string) {
    return runMaintenanceQuery(this.buildUrl('superuser', 'postgres'), text);
  }

  private async runProgram(name: string, args: string[]) {
    await promisify(execFile)(join(findProgramDirectory(), name), args, {
      ...getProcessIdentity(),
      cwd: PARENT_DIRECTORY,
      env: { PATH: process.env.PATH, LC_ALL: 'C', PGDATA: this.directory },
    });
  }
}
