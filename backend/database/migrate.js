import { Migrator } from 'kysely';
import { StartError } from '../errors.js';
import { migrations as released } from './migration/index.js';

/** Applies the pending migrations in order, all or none, and gives their names. */
export async function migrate(db, migrations = released) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error, results } = await migrator.migrateToLatest();
  if (!error) return results.map(({ migrationName }) => migrationName);

  const unknown = error.message?.match(/previously executed migration (\S+) is missing/)?.[1];
  if (!unknown) throw error;
  throw new StartError(
    `The database comes from a newer release (it has migration ${unknown}). Upgrade nutrition-diary.`,
  );
}
