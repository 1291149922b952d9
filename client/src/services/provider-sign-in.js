import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { providerWindow } from './provider-window';
import { send } from './server';

// Each flow gives a sign-in, or null if the user backed out.

export const providerLabels = { apple: 'Apple', google: 'Google' };

const post = (route, data) => send({ method: 'POST', url: `/auth/${route}`, data });
const sha256 = (text, encoding) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding });

async function throughAppleSheet() {
  const nonce = randomUUID();
  const proof = await providerWindow.askApple(await sha256(nonce, CryptoEncoding.HEX));
  return proof && post('apple', { ...proof, nonce });
}

function finishInBrowser(answer) {
  if (!answer) return null;
  const query = new URL(answer.url).searchParams;
  if (query.get('error') === 'cancelled') return null;
  if (!query.get('code')) throw new Error('That sign-in could not be confirmed. Please try again.');
  return post('browser/finish', { code: query.get('code'), codeVerifier: answer.codeVerifier });
}

async function throughBrowser(provider) {
  const codeVerifier = randomUUID() + randomUUID();
  const digest = await sha256(codeVerifier, CryptoEncoding.BASE64);
  const codeChallenge = digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
  const { url } = await post('browser/start', { provider, returnTo: providerWindow.returnTo, codeChallenge });
  return finishInBrowser(await providerWindow.visit(url, codeVerifier));
}

export async function signInWithProvider(provider) {
  const enabled = await send({ url: '/auth/providers' });
  if (!enabled[provider])
    throw new Error(
      `This server has not enabled sign-in with ${providerLabels[provider]}. Use your email instead.`,
    );
  return provider === 'apple' && providerWindow.hasAppleSheet
    ? throughAppleSheet()
    : throughBrowser(provider);
}

/** On the web, the provider's page replaces the app, which carries on here when it loads again. */
export const resumeProviderSignIn = async () => finishInBrowser(providerWindow.takeAnswer());
