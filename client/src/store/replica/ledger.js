import { createStore } from 'zustand/vanilla';
import { emptyManifest } from './format';
import { idOf, kindOfShard, refOf, shardOf, viewOf } from './shards';

const OUTBOX = 'outbox';

/**
 * An account's records in memory and in storage, changed only in transactions.
 * The manifest counts each shard's revisions, which is how one tab notices another's writes.
 */
export function createLedger(storage) {
  const store = createStore(() => ({
    profile: null,
    settings: null,
    targets: [],
    foods: new Map(),
    dishes: new Map(),
    months: {},
    // Changes that the server lacks, by ref: `{updatedAt, shard, problem}`. A deletion has no shard.
    outbox: {},
    manifest: emptyManifest(),
    fullyLoaded: false,
  }));
  const shards = new Map();
  const homes = new Map();
  const loadedRevisions = new Map();

  function adopt(changed, manifest) {
    const { [OUTBOX]: outbox = store.getState().outbox, ...records } = changed;
    const names = Object.keys(records);
    const refsIn = (name) =>
      (shards.get(name) ?? []).map((record) => refOf(kindOfShard(name), idOf(kindOfShard(name), record)));
    for (const name of names) for (const ref of refsIn(name)) homes.delete(ref);
    for (const name of names) {
      shards.set(name, records[name]);
      for (const ref of refsIn(name)) homes.set(ref, name);
    }
    for (const name of Object.keys(changed)) loadedRevisions.set(name, manifest.revisions[name]);
    const fullyLoaded = Object.keys(manifest.revisions).every((name) => loadedRevisions.has(name));
    store.setState((view) => ({ ...viewOf(shards, names, view), outbox, manifest, fullyLoaded }));
  }

  async function load(isWanted, manifest = store.getState().manifest) {
    const names = Object.keys(manifest.revisions).filter(
      (name) => isWanted(name) && loadedRevisions.get(name) !== manifest.revisions[name],
    );
    if (names.length === 0 && JSON.stringify(manifest) === JSON.stringify(store.getState().manifest)) return;
    const values = await storage.read(names);
    adopt(
      Object.fromEntries(names.map((name, index) => [name, values[index] ?? (name === OUTBOX ? {} : [])])),
      manifest,
    );
  }

  async function catchUp() {
    const manifest = (await storage.read(['manifest']))[0] ?? emptyManifest();
    const known = store.getState().manifest.revisions;
    const isOpening = loadedRevisions.size === 0;
    // Months are read on demand at first; after that, whatever another tab has touched.
    await load(
      (name) => kindOfShard(name) !== 'meals' || (!isOpening && known[name] !== manifest.revisions[name]),
      manifest,
    );
  }

  function find(kind, id) {
    return shards.get(homes.get(refOf(kind, id)))?.find((record) => idOf(kind, record) === id);
  }

  /** Stores `changes` (`{kind, record}`, a deletion marker removing) with the new outbox and manifest fields. */
  async function commit({ changes = [], outbox, ...fields }) {
    const targets = new Set(
      changes.filter(({ record }) => !record.deleted).map(({ kind, record }) => shardOf(kind, record)),
    );
    await load((name) => targets.has(name));
    const drafts = new Map();
    const draftOf = (name) => {
      if (!drafts.has(name))
        drafts.set(
          name,
          new Map((shards.get(name) ?? []).map((record) => [idOf(kindOfShard(name), record), record])),
        );
      return drafts.get(name);
    };
    for (const { kind, record } of changes) {
      const id = idOf(kind, record);
      const home = homes.get(refOf(kind, id));
      if (home) draftOf(home).delete(id);
      if (!record.deleted) draftOf(shardOf(kind, record)).set(id, record);
    }
    // In this order, a write that is cut short can only cause a harmless resend or refetch.
    const entries = [
      ...(outbox ? [[OUTBOX, outbox]] : []),
      ...[...drafts].map(([name, records]) => [name, [...records.values()]]),
    ];
    const { manifest: before } = store.getState();
    const manifest = { ...before, ...fields, revisions: { ...before.revisions } };
    for (const [name] of entries) manifest.revisions[name] = (manifest.revisions[name] ?? 0) + 1;
    await storage.write([...entries, ['manifest', manifest]]);
    adopt(Object.fromEntries(entries), manifest);
    storage.announce('records');
  }

  const transact = (work) =>
    storage.exclusively('write', async () => {
      await catchUp();
      return work({ load, commit });
    });

  return { store, find, transact, isLoaded: (name) => loadedRevisions.has(name) };
}
