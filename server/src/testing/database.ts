import { randomUUID } from 'node:crypto';
import pg from 'pg';

export interface TestDatabase {
  /** Undefined means SQLite. */
  url: string | undefined;
  drop(): Promise<void>;
}

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new PostgreSQL database when TEST_DATABASE_URL names a server to make it on. */
export async function createTestDatabase(serverUrl = process.env.TEST_DATABASE_URL): Promise<TestDatabase> {
  if (!serverUrl) return { url: undefined, drop: () => Promise.resolve() };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}
