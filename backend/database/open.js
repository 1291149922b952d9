import { CamelCasePlugin, Kysely } from 'kysely';
import { StartError } from '../errors.js';
import { migrate } from './migrate.js';

/** PostgreSQL when `DATABASE_URL` is set, and otherwise SQLite. Only the driver in use is loaded. */
export async function connect({ DATABASE_URL, DATA_DIR }) {
  const dialect = DATABASE_URL
    ? (await import('./postgres.js')).postgresDialect(DATABASE_URL)
    : (await import('./sqlite.js')).sqliteDialect(DATA_DIR);
  return new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
}

export async function openDatabase(settings) {
  const db = await connect(settings);
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    if (error instanceof StartError) throw error;
    const place = settings.DATABASE_URL ? 'at DATABASE_URL' : `in DATA_DIR (${settings.DATA_DIR})`;
    throw new StartError(`Cannot open the database ${place}: ${error.message || error.code}`);
  }
}
