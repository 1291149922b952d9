import * as z from 'zod';
import { limits } from '../../core/limits.js';
import { deletionSchema, recordKinds } from '../../core/records.js';
import { Refusal } from '../errors.js';
import { refusalSchema, serverTime } from './common.js';
import { describeIssue } from './messages.js';

const byKind = (schemaOf) =>
  Object.fromEntries(Object.entries(recordKinds).map(([name, kind]) => [name, schemaOf(kind)]));

const recordsShape = byKind(({ schema, single }) =>
  single ? schema.optional() : z.array(schema.or(deletionSchema)),
);

const rejected = z.array(
  z.object({ kind: z.enum(Object.keys(recordKinds)), id: z.string().nullable(), message: z.string() }),
);

/** An upload in full, for the API description. Requests are checked in two steps instead, as below. */
export const uploadSchema = z.object(recordsShape).partial();

/** Strict, because acknowledging a kind that this server does not store would lose it. */
export const envelopeSchema = z.strictObject(
  byKind(({ single }) => (single ? z.unknown() : z.array(z.unknown())).nullish()),
);

export const pushReplySchema = z.object({ rejected, ...serverTime });
export const pushRefusalSchema = refusalSchema.extend({ rejected: rejected.optional() });

export const pullQuerySchema = z.object({ since: z.string().optional() });

export const pullReplySchema = z.object({
  ...recordsShape,
  cursor: z.string(),
  hasMore: z.boolean(),
  restarted: z.literal(true).optional(),
  ...serverTime,
});

/** Checks each record alone, so that a bad one never holds back the rest. */
export function checkRecords(upload) {
  const sent = Object.entries(recordKinds).flatMap(([kind, { single }]) => {
    const values = upload[kind] ?? null;
    return values === null ? [] : (single ? [values] : values).map((value) => ({ kind, value }));
  });
  if (sent.length > limits.recordsPerSync) {
    throw new Refusal(413, `Send at most ${limits.recordsPerSync} records at a time.`);
  }

  const result = { accepted: [], rejected: [] };
  for (const { kind, value } of sent) {
    const { schema, single } = recordKinds[kind];
    const id = single ? kind : value?.id;
    const { data, error } = (value?.deleted && !single ? deletionSchema : schema).safeParse(value);
    if (data) result.accepted.push({ kind, id, record: data });
    else
      result.rejected.push({
        kind,
        id: typeof id === 'string' ? id : null,
        message: describeIssue(error.issues[0]),
      });
  }
  return result;
}
