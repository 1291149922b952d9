import * as z from 'zod';
import { entitlementSchema, planMonths } from '../../core/entitlement.js';
import { serverTime } from './common.js';

export const purchaseSchema = z.object({
  plan: z.enum(Object.keys(planMonths), 'Choose monthly, quarterly or annual'),
});

export const entitlementReplySchema = entitlementSchema.extend({ ...serverTime, testPurchases: z.boolean() });
