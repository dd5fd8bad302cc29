import type { OnApplicationShutdown } from '@nestjs/common';
import type pg from 'pg';
import { DataSource, type EntityManager, type QueryRunner } from 'typeorm';
import { prepareConnection } from './connection';
import * as entities from './entities';
import { migrateDatabase } from './migrate';
import { runPipelinedTransaction, waitForPipeline } from './pipeline';
import { prepareStatement } from './prepared-statement';
import type { Actor, Scope } from './scope';
import { SnakeCaseNamingStrategy } from './snake-case-naming-strategy';

const POOL_SIZE = 16;

const applyScope = prepareStatement(`
  SELECT concat(set_config('app.org_id', $1, true), set_config('app.user_id', $2, true),
    set_config('app.role', $3, true), set_config('app.login_email', $4, true),
    set_config('app.token_hash', $5, true))`);

// Named, so that each connection parses it once. `prepareStatement` would need a transaction.
const FIND_ACTORS = {
  name: 'find_actors',
  text: `
    SELECT (
      SELECT json_build_object('userId', user_id, 'orgId', org_id, 'role', role)
      FROM find_actor(token_hash)) AS actor
    FROM unnest($1::text[]) WITH ORDINALITY AS token (token_hash, position) ORDER BY position`,
};

/** The only route to the tables. The data source is private, so every query has a scope. */
export class Database implements OnApplicationShutdown {
  private constructor(
    private readonly dataSource: DataSource,
    readonly connectionConfig: pg.ClientConfig,
  ) {}

  /** Connects and runs pending migrations. */
  static async open(databaseUrl: string): Promise<Database> {
    const config = await prepareConnection(databaseUrl);
    await migrateDatabase(config);
    const dataSource = new DataSource({
      type: 'postgres',
      installExtensions: false,
      entities: Object.values(entities),
      namingStrategy: new SnakeCaseNamingStrategy(),
      poolSize: POOL_SIZE,
      // Idle connections stay open because they hold the prepared statements' plans.
      extra: { ...config, idleTimeoutMillis: 0, keepAlive: true, pipeline: true },
    });
    return new Database(await dataSource.initialize(), config);
  }

  /** Runs `work` in one transaction in which row-level security enforces `scope`. */
  runTransaction<Result>(
    scope: Scope,
    work: (manager: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    const values = [scope.orgId, scope.userId, scope.role, scope.loginEmail, scope.tokenHash];
    const settings = values.map((value) => value ?? '');
    // A synchronous throw must become a rejection, or a failure of `applyScope` would be unhandled.
    const runWork = async (manager: EntityManager): Promise<Result> => work(manager);
    return this.useQueryRunner((queryRunner) =>
      runPipelinedTransaction(queryRunner, async (manager) => {
        const [, result] = await waitForPipeline([applyScope(manager, settings), runWork(manager)]);
        return result;
      }),
    );
  }

  /** Resolves access tokens, in order, in one round trip. The SQL function sets its own scope. */
  findActors(tokenHashes: readonly string[]): Promise<(Actor | null)[]> {
    return this.useQueryRunner(async (queryRunner) => {
      const client: pg.PoolClient = await queryRunner.connect();
      const { rows } = await client.query<{ actor: Actor | null }>({
        ...FIND_ACTORS,
        values: [tokenHashes],
      });
      return rows.map(({ actor }) => actor);
    });
  }

  close(): Promise<void> {
    return this.dataSource.destroy();
  }

  onApplicationShutdown(): Promise<void> {
    return this.close();
  }

  private async useQueryRunner<Result>(
    work: (queryRunner: QueryRunner) => Promise<Result>,
  ): Promise<Result> {
    const queryRunner = this.dataSource.createQueryRunner();
    try {
      return await work(queryRunner);
    } finally {
      await queryRunner.release();
    }
  }
}
