/** A new code replaces the user's earlier one. */
export const saveResetCode = (db, { userId, ...code }) =>
  db
    .insertInto('resetCodes')
    .values({ userId, ...code, tries: 0 })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ ...code, tries: 0 }))
    .execute();

/** Counts a try at the user's code, and gives the code as it then stands. */
export const countResetTry = (db, userId) =>
  db
    .updateTable('resetCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();

export const takeResetCode = (db, { userId, codeHash }) =>
  db
    .deleteFrom('resetCodes')
    .where('userId', '=', userId)
    .where('codeHash', '=', codeHash)
    .returningAll()
    .executeTakeFirst();
