import { dayOf, monthOf, shiftDay } from '../../../../core/days.js';
import { stampAfter } from '../../../../core/merge.js';
import { recordKinds } from '../../../../core/records.js';
import { createExchange } from './exchange';
import { upgradeStorage } from './format';
import { createLedger } from './ledger';
import { kindOfShard, monthShard, outboxEntry, refOf } from './shards';

export const RECENT_DAYS = 45;
const MONTHS_PER_READ = 3;

/** This device's copy of an account's records. Screens read `store`; every change is on disk before it shows. */
export async function openReplica(storage, now = Date.now) {
  await storage.exclusively('write', () => upgradeStorage(storage));
  const ledger = createLedger(storage);
  const { store, find, transact } = ledger;
  // Kept so that an undo outranks the deletion that it takes back.
  const deletions = new Map();

  const serverNow = () => now() + store.getState().manifest.clockOffsetMs;
  const loadShards = (isWanted) => transact(({ load }) => load(isWanted));

  /**
   * Applies `[{kind, id, change}]` together. `change(current)` gives the new record, null to delete, or
   * `current` to leave it. A `yielding` edit is stamped just after the last, so any edit by the user beats it.
   */
  const edit = (edits, { yielding } = {}) =>
    transact(async ({ commit }) => {
      const outbox = { ...store.getState().outbox };
      const changes = edits.flatMap(({ kind, id = kind, change }) => {
        const ref = refOf(kind, id);
        const current = find(kind, id);
        const next = change(current);
        if (next === current || (!next && !current)) return [];
        const updatedAt = stampAfter(
          current ?? outbox[ref] ?? deletions.get(ref),
          yielding ? 0 : serverNow(),
        );
        const record = next
          ? recordKinds[kind].schema.parse({ ...next, updatedAt })
          : { id, deleted: true, updatedAt };
        if (!next) deletions.set(ref, record);
        outbox[ref] = outboxEntry(kind, record);
        return [{ kind, record }];
      });
      if (changes.length > 0) await commit({ changes, outbox });
    });

  /** Reads the older months a few at a time, newest first, so that taps get in between. */
  async function loadHistory() {
    const unread = Object.keys(store.getState().manifest.revisions)
      .filter((name) => !ledger.isLoaded(name))
      .sort();
    while (unread.length > 0) {
      const names = unread.splice(-MONTHS_PER_READ);
      await loadShards((name) => names.includes(name));
    }
  }

  const firstRecent = monthShard(monthOf(shiftDay(dayOf(now()), -RECENT_DAYS)));
  await loadShards((name) => kindOfShard(name) === 'meals' && name >= firstRecent);

  return {
    store,
    find,
    edit,
    serverNow,
    loadHistory,
    put: (kind, record) => edit([{ kind, id: record.id, change: () => ({ ...record }) }]),
    update: (kind, id, change, options) => edit([{ kind, id, change }], options),
    remove: (kind, id) => edit([{ kind, id, change: () => null }]),
    loadMonths: (months) => loadShards((name) => months.map(monthShard).includes(name)),
    followOtherTabs: () => storage.onAnnounced('records', () => transact(() => {})),
    ...createExchange(ledger, now),
  };
}
