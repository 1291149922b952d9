import { findCommit, listRecordsAfter } from '../repository/records.js';
import { pageLimits } from '../validation/limits.js';

// A cursor is "position.mark". Each write has a random mark, which a restored database cannot have for
// the writes that it lost, even once later writes have reused their positions.
const START = '0';
const CURSOR = /^(\d{1,15})\.([\w-]{1,32})$/;

/** Null for a cursor that this database never gave this user. */
async function positionOf(db, userId, cursor) {
  if (cursor === START) return 0;
  const [, position, mark] = cursor.match(CURSOR) ?? [];
  const commit = mark && (await findCommit(db, userId, mark));
  return commit && Number(position) <= commit.lastPosition ? Number(position) : null;
}

function fitPage(rows) {
  let size = 0;
  const overflow = rows.findIndex(({ body }) => (size += body.length) > pageLimits.characters);
  return rows.slice(0, overflow > 0 ? overflow : pageLimits.records);
}

/** The next records after a cursor, in commit order, each as `{kind, body}` with its JSON unparsed. */
export async function readPage(db, userId, since) {
  const position = await positionOf(db, userId, since || START);
  const found = await listRecordsAfter(db, userId, position ?? 0, pageLimits.records + 1);
  const rows = fitPage(found);
  const last = rows.at(-1);
  return {
    rows,
    cursor: last ? `${last.position}.${last.mark}` : position ? since : START,
    hasMore: rows.length < found.length,
    restarted: position === null,
  };
}
