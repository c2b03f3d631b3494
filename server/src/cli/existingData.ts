import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../config';
import { SQLITE_FILE } from '../db/sqlite';
import { StartupError } from '../startupError';

export function dataDirOf({ dataDir }: Config): string {
  if (dataDir === null) throw new StartupError('This command needs a DATA_DIR.');
  return dataDir;
}

/** Opening a SQLite file creates it, which would hide a mistyped DATA_DIR. */
export function demandData(config: Config): void {
  if (config.databaseUrl || existsSync(join(dataDirOf(config), SQLITE_FILE))) return;
  throw new StartupError(`There is no database in ${config.dataDir}. Set DATA_DIR as it is for the server.`);
}
