import * as z from 'zod';

export const guidesReplySchema = z.object({
  guides: z.array(z.object({ id: z.string(), title: z.string(), bodyMd: z.string(), order: z.int() })),
});
