import { Kysely, PostgresAdapter } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** Set on PostgreSQL, whose connections also carry live events between servers. */
  pool?: Pool;
}

export async function openDatabase(config: Config, log: Logger): Promise<Database> {
  if (config.databaseUrl) {
    const { connectPostgres } = await import('./postgres');
    const { dialect, pool } = await connectPostgres(config.databaseUrl, log);
    return { db: new Kysely({ dialect }), pool };
  }
  const { sqliteDialect } = await import('./sqlite');
  return { db: new Kysely({ dialect: sqliteDialect(config.dataDir) }) };
}

export function isPostgres<Schema>(db: Kysely<Schema>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}
