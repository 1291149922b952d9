/** A request that is turned down. Its message is fit to show a user, and `details` join the reply. */
export class Refusal extends Error {
  constructor(statusCode, message, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.details = details;
  }
}

/** A reason why the server cannot start, which the operator can act on. */
export class StartError extends Error {}

export const signedOut = () => new Refusal(401, 'Your sign-in has ended. Please sign in again.');
