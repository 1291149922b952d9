export const findEntitlement = (db, userId) =>
  db.selectFrom('entitlements').selectAll().where('userId', '=', userId).executeTakeFirst();

/** Does nothing for a user who has had a trial or a plan. */
export const insertTrial = (db, userId, trialStartedAt) =>
  db
    .insertInto('entitlements')
    .values({ userId, trialStartedAt })
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .execute();

export const savePlan = (db, userId, purchase) =>
  db
    .insertInto('entitlements')
    .values({ userId, ...purchase })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(purchase))
    .execute();
