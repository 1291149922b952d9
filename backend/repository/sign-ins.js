export const insertSignIn = (db, signIn) => db.insertInto('signIns').values(signIn).execute();

export const findSignIn = (db, id) =>
  db.selectFrom('signIns').select('userId').where('id', '=', id).executeTakeFirst();

/** Records the use of a refresh token, if it is the one used last or was given in exchange for that one. */
export const advanceSignIn = (db, { id, tokenId, parentId, expiresAt }) =>
  db
    .updateTable('signIns')
    .set({ lastTokenId: tokenId, expiresAt })
    .where('id', '=', id)
    .where('lastTokenId', 'in', [tokenId, parentId])
    .returning('userId')
    .executeTakeFirst();

export const deleteSignIn = (db, id) => db.deleteFrom('signIns').where('id', '=', id).execute();

export const deleteSignInsOf = (db, userId) =>
  db.deleteFrom('signIns').where('userId', '=', userId).execute();
