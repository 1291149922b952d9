import { sql } from 'kysely';
import { isPostgres } from '../database/dialect.js';

/** Gives nothing if that identity already has an account. */
export const insertUser = (db, user) =>
  db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.columns(['provider', 'authUid']).doNothing())
    .returningAll()
    .executeTakeFirst();

export const findUser = (db, id) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

export const findUserByIdentity = (db, provider, authUid) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('provider', '=', provider)
    .where('authUid', '=', authUid)
    .executeTakeFirst();

export const updateUser = (db, id, changes) =>
  db.updateTable('users').set(changes).where('id', '=', id).execute();

/** Deletes the user and, by cascade, all that they own. Gives the deleted row. */
export async function deleteUser(db, id) {
  const user = await db.deleteFrom('users').where('id', '=', id).returningAll().executeTakeFirst();
  // SQLite's log would otherwise hold copies of the deleted pages until it is next overwritten.
  if (!isPostgres(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
  return user;
}
