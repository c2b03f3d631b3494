import { join } from 'node:path';
import Database from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteDialect,
  SqliteQueryCompiler,
  type Dialect,
  type SelectModifierNode,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { StartupError } from '../startupError';

export const SQLITE_FILE = 'workspace.sqlite';

type Row = Record<string, unknown>;

/** By declared column type, so that rows read as they do from PostgreSQL. */
const DECODERS: Record<string, (stored: unknown) => unknown> = {
  boolean: (stored) => stored === 1,
  json_text: (stored) => JSON.parse(stored as string) as unknown,
};

const encode = (values: readonly unknown[]) => values.map((v) => (typeof v === 'boolean' ? Number(v) : v));

function translating(statement: Database.Statement<unknown[], unknown[]>): SqliteStatement {
  // Rows come as arrays, because the driver makes objects more slowly than JavaScript does.
  const columns = (statement.reader ? statement.raw().columns() : []).map(({ name, type }, at) => ({
    name,
    at,
    decode: DECODERS[type ?? ''],
  }));
  const decodeRow = (cells: unknown[]) => {
    const row: Row = {};
    for (const { name, at, decode } of columns)
      row[name] = decode && cells[at] !== null ? decode(cells[at]) : cells[at];
    return row;
  };
  return {
    reader: statement.reader,
    run: (values) => statement.run(encode(values)),
    all: (values) => statement.all(encode(values)).map(decodeRow),
    *iterate(values) {
      for (const row of statement.iterate(encode(values))) yield decodeRow(row);
    },
  };
}

const LOCK_CLAUSES = new Set<SelectModifierNode['modifier']>(['ForUpdate', 'ForNoKeyUpdate', 'SkipLocked']);

/** SQLite has one writer at a time, so row locks have nothing to do. */
class LocklessCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (!LOCK_CLAUSES.has(node.modifier)) super.visitSelectModifier(node);
  }
}

/** Makes a migration all or nothing, which SQLite supports but Kysely does not assume. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class WorkspaceSqlite extends SqliteDialect {
  override createQueryCompiler = () => new LocklessCompiler();
  override createAdapter = () => new AtomicMigrations();
}

export function sqliteDialect(dataDir: string | null): Dialect {
  const database = new Database(dataDir === null ? ':memory:' : join(dataDir, SQLITE_FILE));
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Most commits change the same few pages, so fewer checkpoints write much less.
  database.pragma('wal_autocheckpoint = 8000');

  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (sql) => translating(database.prepare(sql)),
  });
  return new WorkspaceSqlite({
    database: { prepare: (sql) => statements.memo(sql), close: () => void database.close() },
  });
}

/** Holds the folder for this process alone. The system frees the lock however the process ends. */
export function lockDataDir(dataDir: string): () => void {
  const lock = new Database(join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    lock.exec('begin exclusive');
  } catch {
    lock.close();
    throw new StartupError(`Another server is already using ${dataDir}. Stop it, or set another DATA_DIR.`);
  }
  return () => void lock.close();
}
