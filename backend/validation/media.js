import * as z from 'zod';
import { fields } from '../../core/fields.js';

export const imageFormSchema = z.object({ image: z.file() });
export const photoParamsSchema = z.object({ id: fields.id });
export const photoReplySchema = z.object({ uri: z.string() });
export const jpegReply = { content: { 'image/jpeg': { schema: z.file() } } };
