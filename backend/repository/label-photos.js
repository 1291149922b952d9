const isUsed = ({ exists, selectFrom }) =>
  exists(
    selectFrom('records')
      .select('records.photoId')
      .whereRef('records.photoId', '=', 'labelPhotos.id')
      .whereRef('records.userId', '=', 'labelPhotos.userId'),
  );
const isUnused = (eb) => eb.not(isUsed(eb));

export const insertPhoto = (db, photo) => db.insertInto('labelPhotos').values(photo).execute();

export const findPhoto = (db, userId, id) =>
  db
    .selectFrom('labelPhotos')
    .select('jpeg')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();

export async function countPhotos(db, userId) {
  const { count } = await db
    .selectFrom('labelPhotos')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return count;
}

/** Brings `unusedSince` up to date with the foods that refer to each photo. */
export async function noteUnusedPhotos(db, now) {
  const photos = db.updateTable('labelPhotos');
  await photos.set({ unusedSince: null }).where('unusedSince', 'is not', null).where(isUsed).execute();
  await photos.set({ unusedSince: now }).where('unusedSince', 'is', null).where(isUnused).execute();
}

/** Everyone's, unless `userId` is given. */
export const deleteUnusedPhotos = (db, { unusedBefore, userId }) =>
  db
    .deleteFrom('labelPhotos')
    .where('unusedSince', '<', unusedBefore)
    .where(isUnused)
    .$if(Boolean(userId), (query) => query.where('userId', '=', userId))
    .execute();
