/**
 * Reserves the user's next `count` positions and gives the last, or nothing if the user is gone.
 * The row stays locked until the transaction ends, so positions are in commit order.
 */
export async function reservePositions(db, userId, count) {
  const user = await db
    .updateTable('users')
    .set((eb) => ({ lastPosition: eb('lastPosition', '+', count) }))
    .where('id', '=', userId)
    .returning('lastPosition')
    .executeTakeFirst();
  return user?.lastPosition;
}

export const findRecords = (db, userId, ids) =>
  db
    .selectFrom('records')
    .select(['kind', 'id', 'clamps', 'body'])
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();

export const saveRecords = (db, rows) =>
  db
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id', 'kind']).doUpdateSet(({ ref }) => ({
        position: ref('excluded.position'),
        mark: ref('excluded.mark'),
        clamps: ref('excluded.clamps'),
        photoId: ref('excluded.photoId'),
        body: ref('excluded.body'),
      })),
    )
    .execute();

export const listRecordsAfter = (db, userId, position, limit) =>
  db
    .selectFrom('records')
    .select(['kind', 'position', 'mark', 'body'])
    .where('userId', '=', userId)
    .where('position', '>', position)
    .orderBy('position')
    .limit(limit)
    .execute();

export const insertCommit = (db, commit) => db.insertInto('commits').values(commit).execute();

export const findCommit = (db, userId, mark) =>
  db
    .selectFrom('commits')
    .select('lastPosition')
    .where('userId', '=', userId)
    .where('mark', '=', mark)
    .executeTakeFirst();
