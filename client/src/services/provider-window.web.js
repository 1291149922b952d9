const VERIFIER_KEY = 'sign-in-verifier';

/** The whole page goes to the provider and back, since phones' browsers block pop-ups. */
export const providerWindow = {
  returnTo: `${location.origin}/`,
  hasAppleSheet: false,
  visit(url, codeVerifier) {
    sessionStorage.setItem(VERIFIER_KEY, codeVerifier);
    location.assign(url);
    return null;
  },
  takeAnswer() {
    const [url, codeVerifier] = [location.href, sessionStorage.getItem(VERIFIER_KEY)];
    sessionStorage.removeItem(VERIFIER_KEY);
    if (!codeVerifier || !location.search) return null;
    history.replaceState(null, '', location.pathname);
    return { url, codeVerifier };
  },
};
