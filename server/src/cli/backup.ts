/** A backup is a .tar.gz of the database, which holds the uploaded files too, and the key to its sealed values. */
import { existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import * as tar from 'tar';
import type { Config } from '../config';
import { KEY_FILE } from '../core/secrets';
import { SQLITE_FILE } from '../db/sqlite';
import { StartupError } from '../startupError';
import { dataDirOf, demandData } from './existingData';
import { dumpPostgres, restorePostgres } from './postgresCopy';
import { copySqlite, restoreSqlite } from './sqliteCopy';

const POSTGRES_FILE = 'workspace.pgdump';
const PRIVATE_FILE = { mode: 0o600, flush: true };

const readKey = (dir: string) =>
  existsSync(join(dir, KEY_FILE)) ? readFileSync(join(dir, KEY_FILE), 'utf8').trim() : undefined;

/** The folder is beside where the result goes, so that one rename puts it in place. */
async function inScratchDir(parent: string, work: (dir: string) => Promise<void>): Promise<void> {
  let dir: string | undefined;
  try {
    mkdirSync(parent, { recursive: true, mode: 0o700 });
    dir = mkdtempSync(join(parent, '.unfinished-'));
    await work(dir);
  } catch (error) {
    // What the system refuses, such as a full disk, is the operator's to mend.
    throw error instanceof Error && 'syscall' in error ? new StartupError(error.message) : error;
  } finally {
    if (dir) rmSync(dir, { recursive: true, force: true });
  }
}

export async function backUp(config: Config, file: string): Promise<void> {
  const target = resolve(file);
  if (existsSync(target)) throw new StartupError(`${target} already exists. Name a new file.`);
  demandData(config);
  const key = config.secretKey ?? readKey(dataDirOf(config));
  if (!key)
    throw new StartupError('The key was not found. Set DATA_DIR or SECRET_KEY as it is for the server.');

  await inScratchDir(dirname(target), async (dir) => {
    const database = config.databaseUrl ? POSTGRES_FILE : SQLITE_FILE;
    if (config.databaseUrl) dumpPostgres(config.databaseUrl, join(dir, database));
    else await copySqlite(dataDirOf(config), join(dir, database));
    writeFileSync(join(dir, KEY_FILE), key, PRIVATE_FILE);

    const archive = join(dir, 'archive');
    await tar.create({ file: archive, cwd: dir, gzip: true, portable: true, mode: 0o600 }, [
      KEY_FILE,
      database,
    ]);
    // Appending nothing with `flush` puts the archive on the disk before it gets its name.
    writeFileSync(archive, '', { ...PRIVATE_FILE, flag: 'a' });
    renameSync(archive, target);
  });
  console.log(`Backed up to ${target}`);
}

async function unpack(file: string, dir: string): Promise<string> {
  const names = [KEY_FILE, SQLITE_FILE, POSTGRES_FILE];
  const unreadable = new StartupError(`${file} is not a backup of Support Workspace, or is damaged.`);
  await tar
    .extract({
      file,
      cwd: dir,
      strict: true,
      preserveOwner: false,
      filter: (path, entry) => names.includes(path) && 'type' in entry && entry.type === 'File',
    })
    .catch(() => Promise.reject(unreadable));
  const key = readKey(dir);
  if (!key) throw unreadable;
  return key;
}

export async function restore(config: Config, file: string, isForced: boolean): Promise<void> {
  if (!existsSync(file)) throw new StartupError(`There is no file ${resolve(file)}.`);
  const { databaseUrl, secretKey } = config;
  const dataDir = dataDirOf(config);

  await inScratchDir(dataDir, async (dir) => {
    const key = await unpack(file, dir);
    if (!existsSync(join(dir, databaseUrl ? POSTGRES_FILE : SQLITE_FILE))) {
      throw new StartupError(
        `This backup is of ${databaseUrl ? 'SQLite. Unset' : 'PostgreSQL. Set'} DATABASE_URL to restore it.`,
      );
    }
    if (secretKey && secretKey !== key)
      throw new StartupError('The backup has another key than SECRET_KEY. Unset that to restore it.');
    if (!databaseUrl) return restoreSqlite(dataDir, dir, isForced);

    if ((readKey(dataDir) ?? key) !== key)
      throw new StartupError(`${dataDir} holds another key. Set DATA_DIR to a new folder.`);
    restorePostgres(databaseUrl, join(dir, POSTGRES_FILE));
    renameSync(join(dir, KEY_FILE), join(dataDir, KEY_FILE));
  });
  console.log(`Restored ${resolve(file)}`);
}
