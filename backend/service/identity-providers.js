import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { Refusal } from '../errors.js';

export const PROVIDER_URLS = {
  apple: {
    keys: 'https://appleid.apple.com/auth/keys',
    authorize: 'https://appleid.apple.com/auth/authorize',
    token: 'https://appleid.apple.com/auth/token',
    revoke: 'https://appleid.apple.com/auth/revoke',
  },
  google: {
    keys: 'https://www.googleapis.com/oauth2/v3/certs',
    authorize: 'https://accounts.google.com/o/oauth2/v2/auth',
  },
};

export const APPLE_ISSUER = 'https://appleid.apple.com';

const describeProviders = (settings) => ({
  apple: {
    label: 'Apple',
    issuers: [APPLE_ISSUER],
    clientIds: [settings.APPLE_BUNDLE_ID, settings.APPLE_SERVICES_ID].filter(Boolean),
    browserClientId: settings.APPLE_SERVICES_ID,
    browserParams: { response_type: 'code id_token', scope: 'email' },
  },
  google: {
    label: 'Google',
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    clientIds: settings.GOOGLE_CLIENT_IDS,
    browserClientId: settings.GOOGLE_CLIENT_IDS[0],
    browserParams: { response_type: 'id_token', scope: 'openid email', prompt: 'select_account' },
  },
});

function createProvider({ label, issuers, clientIds, browserClientId, browserParams }, urls, { clock, log }) {
  const remoteKeys = createRemoteJWKSet(new URL(urls.keys));
  const notEnabled = () => new Refusal(403, `This server has not enabled sign-in with ${label}.`);
  const notAccepted = () => new Refusal(401, `${label} sign-in could not be confirmed. Please try again.`);

  // A provider that cannot be reached says nothing about the token, so that is not a 401.
  const findKey = (header, token) =>
    remoteKeys(header, token).catch((error) => {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      log.error({ err: error }, `Could not fetch the keys of ${label}`);
      throw new Refusal(503, `${label} cannot be reached just now. Please try again.`);
    });

  return {
    isEnabled: clientIds.length > 0,

    /** Who an identity token names. Checks its signature, issuer, audience, expiry and nonce. */
    async identify(identityToken, nonce) {
      if (clientIds.length === 0) throw notEnabled();
      const { payload } = await jwtVerify(identityToken, findKey, {
        algorithms: ['RS256'],
        issuer: issuers,
        audience: clientIds,
        requiredClaims: ['sub', 'exp'],
        currentDate: new Date(clock()),
        clockTolerance: 30,
      }).catch((error) => {
        throw error instanceof errors.JOSEError ? notAccepted() : error;
      });
      if (payload.nonce !== nonce) throw notAccepted();
      // Apple sends this flag as a boolean or as a string.
      const email = (String(payload.email_verified) === 'true' && payload.email) || null;
      return { subject: payload.sub, email, clientId: payload.aud };
    },

    /** The provider's sign-in page, which posts an identity token to `redirectUri`. */
    authorizeUrl({ redirectUri, state, nonce }) {
      if (!browserClientId) throw notEnabled();
      const query = new URLSearchParams({
        ...browserParams,
        response_mode: 'form_post',
        client_id: browserClientId,
        redirect_uri: redirectUri,
        state,
        nonce,
      });
      return `${urls.authorize}?${query.toString().replaceAll('+', '%20')}`;
    },
  };
}

export const createIdentityProviders = ({ settings, providerUrls = PROVIDER_URLS, ...context }) =>
  Object.fromEntries(
    Object.entries(describeProviders(settings)).map(([name, provider]) => [
      name,
      createProvider(provider, providerUrls[name], context),
    ]),
  );
