import { createHash, randomBytes } from 'node:crypto';

export const randomToken = (bytes = 32) => randomBytes(bytes).toString('base64url');

export const sha256 = (text, encoding = 'base64url') => createHash('sha256').update(text).digest(encoding);
