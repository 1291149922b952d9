import { targetsOn } from '../../../core/counting.js';
import { shiftDay } from '../../../core/days.js';
import { nutrientInfo } from '../../../core/nutrients.js';
import { readClock } from './clock';
import { settingsEdit } from './settings';

const datedKeys = ['goal', ...Object.values(nutrientInfo).map(({ targetKey }) => targetKey)];
const datedEdit = (date, profile) => ({
  kind: 'targets',
  id: date,
  change: () => ({ ...profile, id: date, date }),
});

/** Saves changes to the Profile. New targets count from today, so past days keep theirs. */
export function saveProfile({ replica }, changes, settings = {}) {
  const { profile: before, targets } = replica.store.getState();
  const { today } = readClock();
  const standing = targetsOn(today, targets, before);
  const isNewTarget = datedKeys.some((key) => key in changes && changes[key] !== standing?.[key]);
  return replica.edit([
    { kind: 'profile', change: (current) => ({ ...current, ...changes }) },
    settingsEdit(settings),
    ...(isNewTarget && before && targets.length === 0 ? [datedEdit(shiftDay(today, -1), before)] : []),
    ...(isNewTarget ? [datedEdit(today, { ...before, ...changes })] : []),
  ]);
}
