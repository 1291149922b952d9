import { LRUCache } from 'lru-cache';
import { byTime } from '../../core/counting.js';
import { recordKinds } from '../../core/records.js';
import { MINUTE_MS } from '../durations.js';
import { readPage } from './sync-pages.js';

// Counted in characters of JSON. Five years of diary are about 8 million.
const KEPT_CHARACTERS = 80_000_000;
const KEPT_MS = 30 * MINUTE_MS;

const emptySnapshot = () => ({
  diary: { profile: null, settings: null, targets: [], foods: [], dishes: [], mealsByDay: new Map() },
  dayOfMeal: new Map(),
  size: 1000,
});

function withRecords(list, changed) {
  const ids = new Set(changed.map(({ id }) => id));
  return [...list.filter(({ id }) => !ids.has(id)), ...changed.filter(({ deleted }) => !deleted)];
}

function withMeals(mealsByDay, dayOfMeal, changed) {
  const days = new Map(mealsByDay);
  for (const meal of changed) {
    const formerDay = dayOfMeal.get(meal.id);
    const remaining = days.get(formerDay)?.filter(({ id }) => id !== meal.id) ?? [];
    if (remaining.length > 0) days.set(formerDay, remaining);
    else days.delete(formerDay);
    dayOfMeal.set(meal.id, meal.date);
    if (!meal.deleted) days.set(meal.date, [...(days.get(meal.date) ?? []), meal].sort(byTime));
  }
  return days;
}

/** Replaces the parts that changed and mutates none, so an answer in progress keeps a steady diary. */
function applyRows(snapshot, rows) {
  for (const [kind, { single }] of Object.entries(recordKinds)) {
    const changed = rows.filter((row) => row.kind === kind).map(({ body }) => JSON.parse(body));
    if (changed.length === 0) continue;
    const { diary, dayOfMeal } = snapshot;
    snapshot.diary =
      kind === 'meals'
        ? { ...diary, mealsByDay: withMeals(diary.mealsByDay, dayOfMeal, changed) }
        : { ...diary, [kind]: single ? changed[0] : withRecords(diary[kind], changed) };
  }
  snapshot.size += rows.reduce((sum, { body }) => sum + body.length, 0);
}

/**
 * Diaries in the form that the agent reads. Each follows the sync cursor as a device does, so a call
 * costs only what changed since the last, whichever process stored it.
 */
export function createDiarySnapshots({ db }) {
  const snapshots = new LRUCache({
    maxSize: KEPT_CHARACTERS,
    sizeCalculation: ({ size }) => size,
    ttl: KEPT_MS,
    ttlAutopurge: true,
  });

  async function catchUp(userId) {
    // Taken out and put back, because the cache measures an entry only when it is added.
    let snapshot = snapshots.get(userId) ?? emptySnapshot();
    snapshots.delete(userId);
    let page;
    do {
      page = await readPage(db, userId, snapshot.cursor);
      if (page.restarted) snapshot = emptySnapshot();
      applyRows(snapshot, page.rows);
      snapshot.cursor = page.cursor;
    } while (page.hasMore);
    snapshots.set(userId, snapshot);
    return snapshot.diary;
  }

  const latestCalls = new Map();

  return {
    /** One user's calls take turns, and so share one snapshot. */
    diaryOf(userId) {
      const run = () => catchUp(userId);
      const call = (latestCalls.get(userId)?.then(run, run) ?? run()).finally(() => {
        if (latestCalls.get(userId) === call) latestCalls.delete(userId);
      });
      latestCalls.set(userId, call);
      return call;
    },

    forget: (userId) => snapshots.delete(userId),
  };
}
