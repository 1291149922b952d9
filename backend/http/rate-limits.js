import rateLimit from '@fastify/rate-limit';
import { HOUR_MS, MINUTE_MS } from '../durations.js';
import { Refusal } from '../errors.js';
import { countRequest } from '../repository/rate-counts.js';
import { sha256 } from '../service/digests.js';

const perEmail = { keyGenerator: ({ body }) => body.email };
const perUser = { keyGenerator: ({ userId }) => userId };

/** A route names its limits in `config.limits`. Without a key generator, a limit is per network address. */
export const rateLimits = {
  signIn: { max: 200, timeWindow: 10 * MINUTE_MS },
  password: { max: 20, timeWindow: 15 * MINUTE_MS, ...perEmail },
  resetMail: { max: 5, timeWindow: HOUR_MS, ...perEmail },
  estimate: { max: 300, timeWindow: MINUTE_MS, ...perUser },
  chat: { max: 60, timeWindow: MINUTE_MS, ...perUser },
  labelScan: { max: 100, timeWindow: 10 * MINUTE_MS, ...perUser },
  photoUpload: { max: 200, timeWindow: 10 * MINUTE_MS, ...perUser },
};

/** Counts live in the database, so that several processes share one allowance. */
const storeIn = ({ db, clock }) =>
  class DatabaseStore {
    constructor({ name }) {
      this.name = name;
    }

    child(options) {
      return new DatabaseStore(options);
    }

    incr(key, done, windowMs) {
      const now = clock();
      countRequest(db, sha256(`${this.name}:${key}`), { now, windowMs }).then(
        ({ count, expiresAt }) => done(null, { current: count, ttl: expiresAt - now }),
        done,
      );
    }
  };

function tooMany(seconds) {
  const wait = seconds <= 60 ? 'a minute' : `${Math.ceil(seconds / 60)} minutes`;
  return new Refusal(429, `Too many tries. Please wait ${wait} and try again.`);
}

export async function applyRateLimits(app, context) {
  if (context.settings.RATE_LIMITS === 'off') return;
  await app.register(rateLimit, { global: false, store: storeIn(context) });
  const counters = Object.fromEntries(
    Object.entries(rateLimits).map(([name, limit]) => [name, app.createRateLimit({ name, ...limit })]),
  );

  app.addHook('preHandler', async (request, reply) => {
    for (const name of request.routeOptions.config.limits ?? []) {
      const { isExceeded, ttlInSeconds } = await counters[name](request);
      if (!isExceeded) continue;
      reply.header('retry-after', ttlInSeconds);
      throw tooMany(ttlInSeconds);
    }
  });
}
