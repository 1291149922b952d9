import { sql } from 'kysely';

const EXPIRING_TABLES = ['signIns', 'resetCodes', 'browserRequests', 'browserCodes', 'rateCounts'];

export async function deleteExpired(db, now) {
  for (const table of EXPIRING_TABLES) await db.deleteFrom(table).where('expiresAt', '<', now).execute();
}

export const pingDatabase = (db) => sql`select 1`.execute(db);
