import { recordKinds } from '../../core/records.js';
import { isoOf } from '../durations.js';
import { Refusal, signedOut } from '../errors.js';
import { findRecords, insertCommit, reservePositions, saveRecords } from '../repository/records.js';
import { randomToken } from '../service/digests.js';
import { checkRecords } from '../validation/sync.js';
import { photoIdOf } from './media.js';
import { mergeRecord } from './sync-merge.js';
import { readPage } from './sync-pages.js';

const keyOf = ({ kind, id }) => `${kind}/${id}`;

/** The changes to store, given the rows already stored. One request may hold a record twice. */
function mergeAll(sent, rows, now) {
  const held = new Map(
    rows.map((row) => [keyOf(row), { record: JSON.parse(row.body), clamps: JSON.parse(row.clamps) ?? [] }]),
  );
  const changes = new Map();
  for (const { kind, id, record } of sent) {
    const key = keyOf({ kind, id });
    const merged = mergeRecord(record, changes.get(key) ?? held.get(key), now);
    if (merged) changes.set(key, { kind, id, ...merged });
  }
  return [...changes.values()];
}

const toRow = ({ kind, id, record, clamps }) => ({
  kind,
  id,
  clamps: clamps.length > 0 ? JSON.stringify(clamps) : null,
  photoId: photoIdOf(record.labelPhotoUri),
  body: JSON.stringify(record),
});

/** Records were checked and serialised on the way in, so a page is joined from them as they are. */
function pageToJson(rows, fields) {
  const members = Object.entries(recordKinds).flatMap(([kind, { single }]) => {
    const bodies = rows.filter((row) => row.kind === kind).map(({ body }) => body);
    return single ? bodies.map((body) => `"${kind}":${body}`) : `"${kind}":[${bodies.join()}]`;
  });
  return `{${members.join()},${JSON.stringify(fields).slice(1)}`;
}

export function createSync({ db, clock }) {
  async function write(trx, userId, sent) {
    const lastPosition = await reservePositions(trx, userId, sent.length);
    if (!lastPosition) throw signedOut();
    const ids = sent.map(({ id }) => id);
    const changes = mergeAll(sent, await findRecords(trx, userId, ids), clock());
    if (changes.length === 0) return;

    const mark = randomToken(9);
    const first = lastPosition - changes.length + 1;
    await insertCommit(trx, { userId, mark, lastPosition });
    await saveRecords(
      trx,
      changes.map((change, index) => ({ userId, position: first + index, mark, ...toRow(change) })),
    );
  }

  return {
    async push(userId, upload) {
      const { accepted, rejected } = checkRecords(upload);
      if (accepted.length > 0) await db.transaction().execute((trx) => write(trx, userId, accepted));
      else if (rejected.length > 0) throw new Refusal(400, rejected[0].message, { rejected });
      return { rejected, serverTime: isoOf(clock()) };
    },

    async pullJson(userId, since) {
      const { rows, cursor, hasMore, restarted } = await readPage(db, userId, since);
      return pageToJson(rows, {
        cursor,
        hasMore,
        ...(restarted && { restarted }),
        serverTime: isoOf(clock()),
      });
    },
  };
}
