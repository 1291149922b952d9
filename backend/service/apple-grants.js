import { SignJWT } from 'jose';
import { MINUTE_MS } from '../durations.js';
import { APPLE_ISSUER, PROVIDER_URLS } from './identity-providers.js';

const TIMEOUT_MS = 5000;

/**
 * Apple asks that deleting an account also revokes the app's access, which takes a refresh token
 * obtained at sign-in. Neither step may stop a sign-in or a deletion, so a failure gives null or false.
 */
export function createAppleGrants({ settings, clock, log, providerUrls = PROVIDER_URLS }) {
  const clientSecret = (clientId) =>
    new SignJWT({ iss: settings.APPLE_TEAM_ID, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
      .setIssuedAt(new Date(clock()))
      .setExpirationTime(new Date(clock() + 5 * MINUTE_MS))
      .sign(settings.APPLE_PRIVATE_KEY);

  async function call(step, clientId, fields, readReply) {
    if (!settings.APPLE_PRIVATE_KEY) return null;
    try {
      const form = { ...fields, client_id: clientId, client_secret: await clientSecret(clientId) };
      const reply = await fetch(providerUrls.apple[step], {
        method: 'POST',
        body: new URLSearchParams(form),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (reply.ok) return await readReply(reply);
      log.warn({ status: reply.status }, `Apple refused the ${step} request`);
    } catch (error) {
      log.warn({ err: error }, `The ${step} request to Apple failed`);
    }
    return null;
  }

  return {
    /** `redirectUri` belongs to a code from the browser flow. */
    obtainRefreshToken({ clientId, code, redirectUri }) {
      const fields = {
        grant_type: 'authorization_code',
        code,
        ...(redirectUri && { redirect_uri: redirectUri }),
      };
      return call('token', clientId, fields, async (reply) => (await reply.json()).refresh_token);
    },

    async revoke(clientId, token) {
      return Boolean(await call('revoke', clientId, { token, token_type_hint: 'refresh_token' }, () => true));
    },
  };
}
