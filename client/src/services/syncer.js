import { recordKinds } from '../../../core/records.js';

const RECORDS_PER_PUSH = 200;

function toBody(changes) {
  const body = {};
  for (const { kind, record } of changes) {
    if (recordKinds[kind].single) body[kind] = record;
    else (body[kind] ??= []).push(record);
  }
  return body;
}

const changesIn = (page) =>
  Object.keys(recordKinds).flatMap((kind) => [page[kind] ?? []].flat().map((record) => ({ kind, record })));

/** Returns `sync()`: sends the outbox, then takes what is new. Safe to repeat or to cut off at any point. */
export function createSyncer({ replica, request }) {
  async function push() {
    for (;;) {
      const changes = await replica.unsent(RECORDS_PER_PUSH);
      if (changes.length === 0) return;
      const { rejected } = await request({ method: 'PUT', url: '/sync', data: toBody(changes) }).catch(
        (error) => {
          if (error.body?.rejected) return error.body;
          throw error;
        },
      );
      await replica.acknowledge(changes, rejected);
    }
  }

  async function pull() {
    for (let hasMore = true; hasMore;) {
      const page = await request({ url: '/sync', params: { since: await replica.cursor() } });
      await replica.receive(changesIn(page), page);
      hasMore = page.hasMore;
    }
  }

  return async () => {
    await push();
    await pull();
  };
}
