// An error's message can quote a meal or a credential, so it is logged only at the debug level.
const describeError = (error, withMessage) => ({
  type: error.name,
  code: error.code,
  message: withMessage ? error.message : undefined,
  stack: error.stack?.match(/^\s+at .+$/gm)?.join('\n'),
});

const describeRequest = ({ method, routeOptions }) => ({ method, route: routeOptions?.url });

export const loggerOptions = ({ LOG_LEVEL }) => ({
  level: LOG_LEVEL,
  stream: process.stderr,
  serializers: { err: (error) => describeError(error, LOG_LEVEL === 'debug'), req: describeRequest },
});

/** One line for each request at the info level, with the route's pattern and nothing that was sent. */
export function logRequests(app) {
  if (!app.log.isLevelEnabled('info')) return;
  app.addHook('onResponse', async (request, reply) => {
    request.log.info(
      { req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'Request',
    );
  });
}
