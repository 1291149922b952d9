import cors from '@fastify/cors';
import helmet from '@fastify/helmet';

const SELF = "'self'";
const EXPO_DEV_SERVER = /^http:\/\/([^/]+):808[1-9]$/;

const contentPolicy = {
  defaultSrc: [SELF],
  // react-native-web writes its styles inline, and picked photos are blob: or data: addresses.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'blob:', 'data:'],
  connectSrc: [SELF, 'blob:', 'data:'],
  fontSrc: [SELF, 'data:'],
  objectSrc: ["'none'"],
  baseUri: [SELF],
  formAction: [SELF],
  frameAncestors: ["'none'"],
};

/** The security headers, and which other origins may call the API. */
export async function applyBrowserPolicy(app, { isProduction, CORS_ORIGINS }) {
  await app.register(helmet, {
    // Helmet's own policy upgrades requests to HTTPS, which breaks a server on a home network.
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy },
    strictTransportSecurity: isProduction && { includeSubDomains: false },
    // The first cuts off a sign-in window, and browsers complain of both over plain HTTP.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });

  function isAllowed({ headers: { origin }, hostname }) {
    const expoHost = !isProduction && origin?.match(EXPO_DEV_SERVER)?.[1];
    return CORS_ORIGINS.includes(origin) || ['localhost', '127.0.0.1', hostname].includes(expoHost);
  }

  await app.register(cors, {
    delegator: (request, done) =>
      done(null, {
        origin: isAllowed(request),
        methods: ['GET', 'POST', 'PUT', 'DELETE'],
        exposedHeaders: ['retry-after'],
        maxAge: 7200,
      }),
  });
}
