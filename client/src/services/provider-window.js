import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

const returnTo = 'nutritiondiary://signed-in';

/** Where the user meets Apple or Google: Apple's own sheet, or the system browser. */
export const providerWindow = {
  returnTo,
  hasAppleSheet: Platform.OS === 'ios',
  askApple: (nonce) =>
    signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] }).then(
      ({ identityToken, authorizationCode }) => ({ identityToken, authorizationCode }),
      (cause) => {
        if (cause.code === 'ERR_REQUEST_CANCELED') return null;
        throw new Error("Apple sign-in didn't finish. Please try again.", { cause });
      },
    ),
  async visit(url, codeVerifier) {
    const result = await openAuthSessionAsync(url, returnTo);
    return result.type === 'success' ? { url: result.url, codeVerifier } : null;
  },
  takeAnswer: () => null,
};
