import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { createWorkerQueue } from './worker-queue.js';

const script = new URL('./testing/stand-in-worker.js', import.meta.url);

function openQueue(t) {
  const queue = createWorkerQueue(script, { maxJobs: 3, timeoutMs: 60_000 });
  t.after(queue.close);
  return queue;
}

test('jobs past the bound are refused, and the rest are answered in order by one worker', async (t) => {
  const queue = openQueue(t);
  const accepted = ['a', 'b', 'c'].map(queue.run);
  await assert.rejects(queue.run('d'), { reason: 'busy' });
  const results = await Promise.all(accepted);
  assert.deepEqual(
    results.map(({ job }) => job),
    ['a', 'b', 'c'],
  );
  assert.equal(new Set(results.map(({ pid }) => pid)).size, 1);
});

test("a worker's refusal arrives as a LabelError", async (t) => {
  await assert.rejects(openQueue(t).run('refuse'), { name: 'LabelError', reason: 'notImage' });
});

test('a crash fails its own job only', async (t) => {
  const [crashed, next] = ['crash', 'next'].map(openQueue(t).run);
  await assert.rejects(crashed, /worker ended/);
  assert.equal((await next).job, 'next');
});

test('a stuck worker is replaced', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const queue = openQueue(t);
  const { pid } = await queue.run('first');
  const [stuck, next] = ['hang', 'next'].map(queue.run);
  t.mock.timers.tick(60_000);
  await assert.rejects(stuck, { reason: 'busy' });
  assert.notEqual((await next).pid, pid);
});

test('closing refuses waiting and later jobs', async (t) => {
  const queue = openQueue(t);
  const waiting = assert.rejects(queue.run('hang'), { reason: 'busy' });
  await queue.close();
  await waiting;
  await assert.rejects(queue.run('late'), { reason: 'busy' });
});

test('an idle worker lets its process end', async () => {
  const program = `
    import { createWorkerQueue } from '${new URL('./worker-queue.js', import.meta.url)}';
    const queue = createWorkerQueue(new URL('${script}'), { maxJobs: 1, timeoutMs: 60000 });
    console.log((await queue.run('done')).job);`;
  const { stdout } = await promisify(execFile)(process.execPath, ['--input-type=module', '-e', program], {
    timeout: 30_000,
  });
  assert.equal(stdout, 'done\n');
});
