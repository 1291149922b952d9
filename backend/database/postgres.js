import { PostgresDialect } from 'kysely';
import pg from 'pg';

export function postgresDialect(connectionString) {
  // Our bigints are times and counters, which fit a number; pg would give strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // Unheard, a dropped connection would end the process. Its query fails, and the pool reconnects.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
