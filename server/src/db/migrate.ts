import { Migrator } from 'kysely';
import { StartupError } from '../startupError';
import { migrations } from './migrations';
import type { Db } from './open';

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new StartupError(
      'The database was written by a newer version of this program. Upgrade to open it.',
    );
  }
  if (error) throw error;
}
