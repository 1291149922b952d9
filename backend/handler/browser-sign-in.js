import { MINUTE_MS } from '../durations.js';
import { Refusal } from '../errors.js';
import {
  insertBrowserCode,
  insertBrowserRequest,
  takeBrowserCode,
  takeBrowserRequest,
} from '../repository/browser-sign-ins.js';
import { findUser } from '../repository/users.js';
import { randomToken, sha256 } from '../service/digests.js';

const APP_PROTOCOL = 'nutritiondiary:';
const REQUEST_MS = 10 * MINUTE_MS;
const CODE_MS = 2 * MINUTE_MS;
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];
const EXPIRED = 'This sign-in has expired. Please start again from the app.';

/**
 * Sign-in through the system browser. The provider posts its identity token to this server, and the
 * app gets a one-use code that only the holder of the PKCE verifier can exchange for tokens.
 */
export function createBrowserSignIn({ db, clock, settings, providers, providerSignIn, signIns }) {
  const callbackUri = (provider) => `${settings.PUBLIC_URL}/auth/${provider}/callback`;

  const isOurApp = (url) => url.protocol === APP_PROTOCOL || url.href.startsWith(`${settings.PUBLIC_URL}/`);

  async function issueCode({ provider, nonce, codeChallenge }, form) {
    const user = await providerSignIn.userFor(provider, {
      identityToken: form.id_token,
      nonce,
      authorizationCode: form.code,
      redirectUri: callbackUri(provider),
    });
    const code = randomToken();
    const expiresAt = clock() + CODE_MS;
    await insertBrowserCode(db, { codeHash: sha256(code), userId: user.id, codeChallenge, expiresAt });
    return code;
  }

  async function outcomeOf(request, form) {
    if (CANCELLATIONS.includes(form.error)) return { error: 'cancelled' };
    try {
      return { code: await issueCode(request, form) };
    } catch (error) {
      if (error instanceof Refusal) return { error: 'failed' };
      throw error;
    }
  }

  return {
    async start({ provider, returnTo, codeChallenge }) {
      const [state, nonce] = [randomToken(), randomToken()];
      const url = providers[provider].authorizeUrl({ redirectUri: callbackUri(provider), state, nonce });
      const target = new URL(returnTo);
      if (!isOurApp(target)) throw new Refusal(400, 'Sign-in can only return to the Nutrition Diary app.');
      const expiresAt = clock() + REQUEST_MS;
      await insertBrowserRequest(db, {
        state,
        provider,
        nonce,
        codeChallenge,
        returnTo: target.href,
        expiresAt,
      });
      return { url };
    },

    /** Gives the address in the app to which the browser goes next. */
    async receive(provider, form) {
      const request = await takeBrowserRequest(db, form.state, clock());
      if (request?.provider !== provider) throw new Refusal(400, EXPIRED);
      const target = new URL(request.returnTo);
      for (const [name, value] of Object.entries(await outcomeOf(request, form))) {
        target.searchParams.set(name, value);
      }
      return target.href;
    },

    async finish({ code, codeVerifier }) {
      const issued = await takeBrowserCode(db, sha256(code), clock());
      const user = issued?.codeChallenge === sha256(codeVerifier) && (await findUser(db, issued.userId));
      if (!user) throw new Refusal(401, EXPIRED);
      return signIns.begin(user);
    },
  };
}
