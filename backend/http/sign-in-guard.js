import { Refusal } from '../errors.js';

/** Closes every route, before its body is read, unless it declares `config: {open: true}`. */
export function requireSignIn(app, signIns) {
  app.decorateRequest('userId', null);
  app.addHook('onRequest', async (request, reply) => {
    // API replies are personal. The web app's files set their own caching.
    reply.header('cache-control', 'no-store');
    if (request.is404 || request.routeOptions.config.open) return;
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) throw new Refusal(401, 'Please sign in.');
    request.userId = await signIns.userIdOf(token);
  });
}
