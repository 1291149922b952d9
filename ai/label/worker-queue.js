import { Worker } from 'node:worker_threads';
import { LabelError } from './label-error.js';

export const STOP = 'stop';

/**
 * Terminating a thread in the middle of an inference aborts the whole process, so a worker is asked
 * to exit between two of them. Only one that is too stuck to hear is terminated.
 */
function retire(worker, graceMs) {
  if (worker.threadId === -1) return;
  const lastResort = setTimeout(() => worker.terminate(), graceMs);
  worker.postMessage(STOP);
  return new Promise((resolve) => worker.once('exit', resolve)).then(() => clearTimeout(lastResort));
}

/**
 * Runs jobs one at a time in a worker thread, which starts with the first job.
 * The worker answers each message with `{result}`, or `{refusal}` holding a LabelError reason,
 * and exits on `STOP`.
 */
export function createWorkerQueue(script, { maxJobs, timeoutMs, graceMs = 10_000 }) {
  const jobs = [];
  let worker = null;
  let timer = null;
  let closed = false;

  function startWorker() {
    // The parent's flags (--test, --watch, --input-type) are not meant for this script.
    const started = new Worker(script, { execArgv: [] });
    const ifCurrent = (handle) => (event) => worker === started && handle(event);
    started.on('message', ifCurrent(answer));
    started.on('error', ifCurrent(abandon));
    started.on(
      'exit',
      ifCurrent((code) => abandon(new Error(`The label worker exited with code ${code}`))),
    );
    // While a job runs, its timer keeps the process alive.
    started.unref();
    return started;
  }

  function startJob() {
    worker ??= startWorker();
    timer = setTimeout(() => abandon(new LabelError('busy')), timeoutMs);
    worker.postMessage(jobs[0].input);
  }

  function finishJob(settle) {
    clearTimeout(timer);
    if (jobs.length > 0) settle(jobs.shift());
    if (jobs.length > 0) startJob();
  }

  function answer({ result, refusal }) {
    finishJob((job) => (refusal ? job.reject(new LabelError(refusal)) : job.resolve(result)));
  }

  function stopWorker() {
    const stopping = worker;
    worker = null;
    return stopping && retire(stopping, graceMs);
  }

  function abandon(error) {
    stopWorker();
    finishJob((job) => job.reject(error));
  }

  return {
    run: (input) =>
      new Promise((resolve, reject) => {
        if (closed || jobs.length >= maxJobs) throw new LabelError('busy');
        if (jobs.push({ input, resolve, reject }) === 1) startJob();
      }),
    async close() {
      closed = true;
      clearTimeout(timer);
      for (const job of jobs.splice(0)) job.reject(new LabelError('busy'));
      await stopWorker();
    },
  };
}
