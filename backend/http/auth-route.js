import { signInReplySchema } from '../validation/auth.js';
import { bodyLimits } from '../validation/limits.js';

/** Route options for a step of signing in: open, small, rate limited, and by default replying with tokens. */
export const authRoute = ({ limits = ['signIn'], handler, ...schema }) => ({
  config: { open: true, limits },
  bodyLimit: bodyLimits.auth,
  schema: { response: { 200: signInReplySchema }, ...schema },
  handler,
});
