import { withModel } from '../index.js';
import { startMockModel } from './mock-model.js';

/** The AI over a mock model, with the `requests` that reached it and the `warnings` logged. */
export async function withMock(t, replies, options) {
  const { url, requests } = await startMockModel(t, replies);
  const warnings = [];
  const log = { warn: (line) => warnings.push(line), error: ({ err }) => warnings.push(err.stack) };
  return { ...withModel({ url, model: 'mock', log, ...options }), requests, warnings };
}

/** Only a test of the timeout gets a short one, so that a busy machine can't trip the others. */
export const timeoutFor = (reason) => ({ timeoutMs: reason.test('too long') ? 50 : undefined });
