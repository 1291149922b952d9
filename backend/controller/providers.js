import { authRoute } from '../http/auth-route.js';
import {
  browserCallbackSchema,
  browserFinishSchema,
  browserStartReplySchema,
  browserStartSchema,
  identityTokenSchema,
  providerSchema,
  providersReplySchema,
  redirectSchema,
} from '../validation/auth.js';

const FORM = 'application/x-www-form-urlencoded';

export async function providerRoutes(app, { providerSignIn, browserSignIn }) {
  const post = (path, route) => app.post(`/auth/${path}`, authRoute(route));

  app.addContentTypeParser(FORM, { parseAs: 'string' }, async (_, form) =>
    Object.fromEntries(new URLSearchParams(form)),
  );

  app.get('/auth/providers', {
    config: { open: true },
    schema: {
      summary: 'List the sign-in providers that are enabled',
      response: { 200: providersReplySchema },
    },
    handler: async () => providerSignIn.listEnabled(),
  });

  for (const provider of providerSchema.options) {
    post(provider, {
      summary: "Sign in with the provider's identity token",
      body: identityTokenSchema,
      handler: ({ body }) => providerSignIn.signIn(provider, body),
    });

    post(`${provider}/callback`, {
      summary: "Receive the provider's answer, and redirect the browser to the app",
      consumes: [FORM],
      body: browserCallbackSchema,
      response: { 303: redirectSchema },
      handler: async ({ body }, reply) => reply.redirect(await browserSignIn.receive(provider, body), 303),
    });
  }

  post('browser/start', {
    summary: "Get the address of a provider's sign-in page",
    body: browserStartSchema,
    response: { 200: browserStartReplySchema },
    handler: ({ body }) => browserSignIn.start(body),
  });

  post('browser/finish', {
    summary: 'Exchange the code from a browser sign-in for tokens',
    body: browserFinishSchema,
    handler: ({ body }) => browserSignIn.finish(body),
  });
}
