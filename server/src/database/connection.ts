import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { isLoopbackHost } from '../config/is-loopback-host';
import { SetupError } from '../config/settings';

const RESTRICTED_ROLE = 'reagentry_app';
const CONNECT_TIMEOUT_MS = 10_000;

/** Returns connection settings under which row-level security applies. */
export async function prepareConnection(databaseUrl: string): Promise<pg.PoolConfig> {
  const config = { ...parseDatabaseUrl(databaseUrl), onConnect: ignoreErrorEvents };
  const client = new pg.Client(config);
  try {
    await client.connect();
    const role = await findRoleToAssume(client);
    return role === null ? config : addSessionSetting(config, 'role', role);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`Cannot use the database at DATABASE_URL: ${message || code}`);
  } finally {
    await client.end();
  }
}

/**
 * A connection can be terminated before the pool's caller listens for errors, and an `error` event
 * with no listener ends the process. The connection's next query reports the failure.
 */
function ignoreErrorEvents(client: pg.ClientBase): void {
  client.on('error', () => undefined);
}

export function parseDatabaseUrl(databaseUrl: string): pg.ClientConfig {
  const config = parseIntoClientConfig(databaseUrl);
  const host = config.host || process.env.PGHOST || 'localhost';
  const isLocal = host.startsWith('/') || isLoopbackHost(host);

  // By default pg turns a DATE into local midnight, which shifts the day across time zones.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (text: string) => text);

  const defaults = { ssl: !isLocal, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, types };
  // JIT compilation takes longer than any of our queries.
  return addSessionSetting({ ...defaults, ...config }, 'jit', 'off');
}

export function addSessionSetting(
  config: pg.ClientConfig,
  name: string,
  value: string,
): pg.ClientConfig {
  const escapedValue = value.replace(/[\\ ]/g, '\\$&');
  return { ...config, options: `${config.options ?? ''} -c ${name}=${escapedValue}` };
}

/**
 * Returns null if row-level security already binds the login. Otherwise returns a role that it
 * does bind: the database's owner if possible, else a no-login role created for the purpose.
 */
async function findRoleToAssume(client: pg.Client): Promise<string | null> {
  const { rows } = await client.query<{ name: string; isLogin: boolean }>(`
    SELECT rolname AS name, rolname = current_user AS "isLogin" FROM pg_roles
    WHERE NOT rolsuper AND NOT rolbypassrls AND (rolname = current_user
      OR oid = (SELECT datdba FROM pg_database WHERE datname = current_database()))
    ORDER BY "isLogin" DESC`);
  const [boundRole] = rows;
  if (boundRole) return boundRole.isLogin ? null : boundRole.name;

  await client.query(`
    DO $$ BEGIN
      PERFORM pg_advisory_xact_lock(hashtext('reagentry:role'));
      BEGIN
        CREATE ROLE ${RESTRICTED_ROLE} NOLOGIN;
      EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
      END;
      IF (SELECT rolsuper OR rolbypassrls FROM pg_roles WHERE rolname = '${RESTRICTED_ROLE}') THEN
        RAISE 'role ${RESTRICTED_ROLE} must not bypass row-level security';
      END IF;
      EXECUTE format('GRANT ALL ON DATABASE %I TO ${RESTRICTED_ROLE}', current_database());
      GRANT ALL ON SCHEMA public TO ${RESTRICTED_ROLE};
    END $$`);
  return RESTRICTED_ROLE;
}
