import { setTimeout as sleep } from 'node:timers/promises';
import { connect as connectDatabase } from '../database/open.js';
import { startTestApp } from './test-app.js';

/** An app that closes when the test ends. */
export async function appFor(t, options) {
  const app = await startTestApp(options);
  t.after(app.close);
  return app;
}

export async function withDatabase(settings, work) {
  const db = await connectDatabase(settings);
  return work(db).finally(() => db.destroy());
}

/** The first truthy result of `probe`, for what the server does after it has replied. */
export async function eventually(probe) {
  for (let tries = 0; tries < 1000; tries += 1) {
    const result = await probe();
    if (result) return result;
    await sleep(20);
  }
  throw new Error(`Never became true: ${probe}`);
}

export const statusOf = async (request) => (await request).status;
