import { appendFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

function openFile(folder) {
  const file = join(folder, 'diary.sqlite');
  // Made first, so that the file and its journals are readable by their owner alone.
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  appendFileSync(file, '', { mode: 0o600 });

  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');

  const statements = new LRUCache({ max: 200, memoMethod: (sql) => database.prepare(sql) });
  return { prepare: (sql) => statements.memo(sql), close: () => database.close() };
}

class WritingDriver extends SqliteDriver {
  /** Takes the write lock up front, so that a second process waits its turn instead of failing midway. */
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  /** SQLite can roll back schema changes, though Kysely assumes that it cannot. */
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(folder) {
  const config = { database: () => openFile(folder) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WritingDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}
