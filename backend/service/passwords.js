import { hash, verify } from '@node-rs/argon2';

// Argon2id at OWASP's recommended cost.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they encode accents, and a password has to work from any of them.
const normalized = (password) => password.normalize('NFKC');

export const hashPassword = (password) => hash(normalized(password), COST);

/** Takes as long without a stored hash, so that timing does not show which emails have an account. */
export async function passwordMatches(storedHash, password) {
  if (storedHash) return verify(storedHash, normalized(password));
  await hashPassword(password);
  return false;
}
