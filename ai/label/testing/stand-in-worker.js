// A worker for the queue's tests, which does as each job says.
process.on('message', (job) => {
  if (job === 'crash') process.kill(process.pid, 'SIGKILL');
  else if (job === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  else process.send(job === 'refuse' ? { refusal: 'notImage' } : { result: { job, pid: process.pid } });
});
