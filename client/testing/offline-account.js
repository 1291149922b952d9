import { randomUUID } from 'node:crypto';
import { openAccount } from '../src/store/account';
import { createDraft, saveMeal } from '../src/store/meals';
import { offline } from './devices';

/** The account on `disk`, as after a cold start with no connection. */
export const openOffline = (disk) =>
  openAccount({ user: { id: 'someone' }, device: disk, send: offline, now: () => Date.now() });

export const anItem = (values) => ({
  id: randomUUID(),
  name: 'Lasagne',
  qty: 1,
  unit: 'serving',
  source: 'manual',
  ...values,
});

/** Saves changes to a meal as Meal review does, and returns the meal. */
export async function editMeal(account, id, changes) {
  await saveMeal(account, account.replica.find('meals', id), changes);
  return account.replica.find('meals', id);
}

export const recordMeal = async (account, items, place) =>
  editMeal(account, await createDraft(account, {}, place), { items: items.map(anItem) });
