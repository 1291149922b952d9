import { entitlementReplySchema, purchaseSchema } from '../validation/billing.js';

const response = { 200: entitlementReplySchema };

export async function billingRoutes(app, { billing }) {
  app.get('/billing/entitlement', {
    schema: { summary: 'Get the entitlement', response },
    handler: ({ userId }) => billing.entitlementOf(userId),
  });

  app.post('/billing/trial', {
    schema: { summary: 'Start the 48-hour trial, once for each account', response },
    handler: ({ userId }) => billing.startTrial(userId),
  });

  app.post('/billing/purchase', {
    schema: { summary: 'Make a test purchase, which production refuses', body: purchaseSchema, response },
    handler: ({ userId, body }) => billing.purchase(userId, body.plan),
  });
}
