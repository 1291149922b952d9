import { LabelError } from './label-error.js';

/** The worker's side of `createWorkerQueue`: answers each job with `work(input)`, and ends with its parent. */
export function serveJobs(work) {
  const answer = (message) => process.send(message, (error) => error && process.exit());
  process.on('disconnect', () => process.exit());
  process.on('message', async (input) => {
    try {
      answer({ result: await work(input) });
    } catch (error) {
      // Any other error ends this worker, and the queue starts a fresh one.
      if (!(error instanceof LabelError)) throw error;
      answer({ refusal: error.reason });
    }
  });
}
