import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { KEY_FILE } from '../core/secrets';
import { lockDataDir, SQLITE_FILE } from '../db/sqlite';
import { StartupError } from '../startupError';

const DATA_FILES = [SQLITE_FILE, `${SQLITE_FILE}-wal`, `${SQLITE_FILE}-shm`, KEY_FILE];
const ALL_PAGES = 2 ** 31 - 1;

export async function copySqlite(dataDir: string, target: string): Promise<void> {
  const database = new Database(join(dataDir, SQLITE_FILE));
  // In one step, which reads one moment's state. In several, each write by the server would start it over.
  await database.backup(target, { progress: () => ALL_PAGES }).finally(() => database.close());
}

function isSound(file: string): boolean {
  const database = new Database(file);
  try {
    return database.pragma('quick_check', { simple: true }) === 'ok';
  } catch {
    return false;
  } finally {
    database.close();
  }
}

/** Moves an unpacked database and key into the data folder. Nothing that was there is deleted. */
export function restoreSqlite(dataDir: string, unpackedDir: string, isForced: boolean): void {
  if (!isSound(join(unpackedDir, SQLITE_FILE)))
    throw new StartupError('The database in the backup is damaged.');

  const unlock = lockDataDir(dataDir);
  try {
    const present = DATA_FILES.filter((name) => existsSync(join(dataDir, name)));
    if (present.length > 0) {
      if (!isForced) throw new StartupError(`${dataDir} already holds data. Add --force to move it aside.`);
      const aside = join(dataDir, `replaced-${new Date().toISOString().replaceAll(':', '')}`);
      mkdirSync(aside);
      for (const name of present) renameSync(join(dataDir, name), join(aside, name));
      console.log(`What was there is now in ${aside}`);
    }
    for (const name of [KEY_FILE, SQLITE_FILE]) renameSync(join(unpackedDir, name), join(dataDir, name));
  } finally {
    unlock();
  }
}
