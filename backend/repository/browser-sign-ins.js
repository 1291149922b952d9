// Each row is taken by deleting it, so that it works once even with several processes.

const take = (db, table, column, value, now) =>
  db
    .deleteFrom(table)
    .where(column, '=', value)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();

export const insertBrowserRequest = (db, request) =>
  db.insertInto('browserRequests').values(request).execute();
export const takeBrowserRequest = (db, state, now) => take(db, 'browserRequests', 'state', state, now);

export const insertBrowserCode = (db, code) => db.insertInto('browserCodes').values(code).execute();
export const takeBrowserCode = (db, codeHash, now) => take(db, 'browserCodes', 'codeHash', codeHash, now);
