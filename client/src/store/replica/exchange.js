import { supersedes } from '../../../../core/merge.js';
import { idOf, kindOfShard, outboxEntry, refOf } from './shards';

const splitRef = (ref) => ref.split(':');

/** The replica's side of sync: what to send, what was accepted, and what arrived. */
export function createExchange({ store, find, transact }, now) {
  const waitingVersion = (kind, id, { shard, updatedAt }) =>
    shard ? find(kind, id) : { id, deleted: true, updatedAt };

  const unsent = (limit) =>
    transact(async ({ load, commit }) => {
      const { outbox } = store.getState();
      const waiting = Object.entries(outbox)
        .filter(([, entry]) => !entry.problem)
        .slice(0, limit);
      await load((name) => waiting.some(([, { shard }]) => shard === name));
      const changes = waiting.map(([ref, entry]) => ({
        ref,
        entry,
        kind: splitRef(ref)[0],
        record: waitingVersion(...splitRef(ref), entry),
      }));
      // A write that was cut short leaves an entry without its record.
      const orphans = new Set(changes.filter(({ record }) => !record).map(({ ref }) => ref));
      if (orphans.size > 0)
        await commit({
          outbox: Object.fromEntries(Object.entries(outbox).filter(([ref]) => !orphans.has(ref))),
        });
      return changes.filter(({ record }) => record);
    });

  const acknowledge = (sent, rejected) =>
    transact(({ commit }) => {
      const outbox = { ...store.getState().outbox };
      const problems = new Map(rejected.map(({ kind, id, message }) => [refOf(kind, id), message]));
      for (const { ref, entry } of sent) {
        const wasEditedSince = outbox[ref]?.updatedAt !== entry.updatedAt;
        if (wasEditedSince) continue;
        if (problems.has(ref)) outbox[ref] = { ...entry, problem: problems.get(ref) };
        else delete outbox[ref];
      }
      return commit({ outbox });
    });

  /** After the server lost its history, everything here has to go up again. */
  function everythingAsUnsent() {
    const { profile, settings, targets, foods, dishes, months } = store.getState();
    const held = {
      profile: [profile],
      settings: [settings],
      targets,
      foods: [...foods.values()],
      dishes: [...dishes.values()],
      meals: Object.values(months).flat(),
    };
    return Object.entries(held).flatMap(([kind, records]) =>
      records.filter(Boolean).map((record) => [refOf(kind, idOf(kind, record)), outboxEntry(kind, record)]),
    );
  }

  const receive = (arrived, { cursor, hasMore, serverTime, restarted }) => {
    const clockOffsetMs = Date.parse(serverTime) - now();
    return transact(async ({ load, commit }) => {
      // A meal that isn't in memory may be in a month that has not been read yet.
      const mayBeUnread = arrived.some(({ kind, record }) => kind === 'meals' && !find(kind, record.id));
      if (mayBeUnread || restarted) await load((name) => kindOfShard(name) === 'meals');
      const { outbox: before, manifest } = store.getState();
      const outbox = { ...(restarted && Object.fromEntries(everythingAsUnsent())), ...before };
      const changes = arrived.filter(({ kind, record }) => {
        const id = idOf(kind, record);
        const waiting = outbox[refOf(kind, id)];
        if (waiting && !supersedes(record, waitingVersion(kind, id, waiting))) return false;
        delete outbox[refOf(kind, id)];
        return JSON.stringify(record) !== JSON.stringify(find(kind, id));
      });
      await commit({ changes, outbox, cursor, clockOffsetMs, caughtUp: manifest.caughtUp || !hasMore });
    });
  };

  const cursor = () => transact(() => store.getState().manifest.cursor ?? undefined);

  return { unsent, acknowledge, receive, cursor };
}
