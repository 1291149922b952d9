/**
 * Gives `submit(job)`, which hands jobs to `runBatch` one batch at a time. A job that finds the queue idle
 * goes at once, and those that arrive meanwhile go together, up to a total `size` of `maxSize`.
 * `runBatch` gives one result for each job, and if it fails they all do.
 */
export function createBatcher({ maxSize, runBatch }) {
  const waiting = [];
  let isRunning = false;

  function takeBatch() {
    let size = 0;
    const overflow = waiting.findIndex(({ job }) => (size += job.size) > maxSize);
    return waiting.splice(0, overflow === -1 ? waiting.length : Math.max(overflow, 1));
  }

  async function runNext() {
    const batch = takeBatch();
    try {
      const results = await runBatch(batch.map(({ job }) => job));
      batch.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      batch.forEach(({ reject }) => reject(error));
    }
    isRunning = waiting.length > 0;
    if (isRunning) setImmediate(runNext);
  }

  return (job) =>
    new Promise((resolve, reject) => {
      waiting.push({ job, resolve, reject });
      // Waits only for the requests that have already reached this process.
      if (!isRunning) setImmediate(runNext);
      isRunning = true;
    });
}
