import { randomUUID } from 'node:crypto';
import { findUserByIdentity, insertUser, updateUser } from '../repository/users.js';
import { sha256 } from '../service/digests.js';

export function createProviderSignIn({ db, clock, providers, appleGrants, signIns }) {
  /** The account of an identity token, made on first use. Accounts are never joined by email address. */
  async function userFor(provider, { identityToken, nonce, authorizationCode, redirectUri }) {
    const { subject, email, clientId } = await providers[provider].identify(identityToken, nonce);
    const user =
      (await insertUser(db, { id: randomUUID(), provider, authUid: subject, email, createdAt: clock() })) ??
      (await findUserByIdentity(db, provider, subject));

    if (provider === 'apple' && authorizationCode) {
      const token = await appleGrants.obtainRefreshToken({ clientId, code: authorizationCode, redirectUri });
      if (token) await updateUser(db, user.id, { appleClientId: clientId, appleRefreshToken: token });
    }
    return user;
  }

  return {
    userFor,

    listEnabled: () => ({ apple: providers.apple.isEnabled, google: providers.google.isEnabled }),

    /** The token carries only the nonce's hash, so a token seen elsewhere is not enough to sign in. */
    async signIn(provider, { nonce, ...proof }) {
      return signIns.begin(await userFor(provider, { ...proof, nonce: sha256(nonce, 'hex') }));
    },
  };
}
