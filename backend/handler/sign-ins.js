import { randomUUID } from 'node:crypto';
import { DAY_MS, isoOf, MINUTE_MS } from '../durations.js';
import { signedOut } from '../errors.js';
import { advanceSignIn, deleteSignIn, findSignIn, insertSignIn } from '../repository/sign-ins.js';
import { findUser } from '../repository/users.js';

export const ACCESS_TOKEN_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_MS = 180 * DAY_MS;

/**
 * A sign-in is one device's chain of refresh tokens, each naming the one that it was exchanged for.
 * A token keeps working until a successor is used, so a lost reply is harmless. Any use after that
 * means two holders, and ends the sign-in for both.
 */
export function createSignIns({ db, clock, tokens }) {
  const replyFor = async ({ id, email, provider }, { sid, jti, parent }) => ({
    accessToken: await tokens.sign('access', { sid, sub: id }, ACCESS_TOKEN_MS),
    refreshToken: await tokens.sign('refresh', { sid, jti, parent }, REFRESH_TOKEN_MS),
    user: { id, email, provider },
    serverTime: isoOf(clock()),
  });

  return {
    async begin(user) {
      const [sid, jti] = [randomUUID(), randomUUID()];
      await insertSignIn(db, {
        id: sid,
        userId: user.id,
        lastTokenId: jti,
        expiresAt: clock() + REFRESH_TOKEN_MS,
      });
      return replyFor(user, { sid, jti, parent: jti });
    },

    async refresh(refreshToken) {
      const claims = await tokens.read('refresh', refreshToken);
      if (!claims) throw signedOut();
      const { sid, jti, parent } = claims;
      const expiresAt = clock() + REFRESH_TOKEN_MS;
      const signIn = await advanceSignIn(db, { id: sid, tokenId: jti, parentId: parent, expiresAt });
      const user = signIn && (await findUser(db, signIn.userId));
      if (user) return replyFor(user, { sid, jti: randomUUID(), parent: jti });
      await deleteSignIn(db, sid);
      throw signedOut();
    },

    async end(refreshToken) {
      const claims = await tokens.read('refresh', refreshToken);
      if (claims) await deleteSignIn(db, claims.sid);
    },

    /** Asks the database each time, so that an ended sign-in stops at once in every process. */
    async userIdOf(accessToken) {
      const claims = await tokens.read('access', accessToken);
      const signIn = claims && (await findSignIn(db, claims.sid));
      if (!signIn) throw signedOut();
      return signIn.userId;
    },
  };
}
