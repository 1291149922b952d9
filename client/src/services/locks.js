import pLimit from 'p-limit';

/** Returns `exclusively(name, work)`, which runs one piece of work at a time for each name. */
export function createLocks() {
  const queues = {};
  return (name, work) => (queues[name] ??= pLimit(1))(work);
}
