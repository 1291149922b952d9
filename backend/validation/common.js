import * as z from 'zod';
import { fields } from '../../core/fields.js';

export const serverTime = { serverTime: fields.instant };
export const messageSchema = z.object({ message: z.string() });
export const refusalSchema = messageSchema.extend({ field: z.string().optional() });
export const healthSchema = z.object({ status: z.literal('ok') });
