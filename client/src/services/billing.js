import { Linking, Platform } from 'react-native';
import { entitlementSchema, planMonths } from '../../../core/entitlement.js';

const STORAGE_KEY = 'entitlement';
const samplePrices = { monthly: '$4.99', quarterly: '$11.99', annual: '$39.99' };

const APP_STORE = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE = 'https://play.google.com/store/account/subscriptions';
const isApple = () =>
  Platform.OS === 'web' ? /iPhone|iPad|Mac/.test(navigator.userAgent) : Platform.OS === 'ios';

/**
 * The local `Billing` of one account. It charges nothing: it reports to the server, which decides
 * the entitlement, and keeps a copy on the device. A store's version would have the same methods.
 */
export function createBilling({ request, storage }) {
  async function report(config) {
    const reply = await request(config);
    const entitlement = { ...entitlementSchema.parse(reply), testPurchases: reply.testPurchases };
    await storage.write([[STORAGE_KEY, entitlement]]);
    return entitlement;
  }

  return {
    getPlans: async () =>
      Object.entries(planMonths).map(([plan, months]) => ({ plan, months, price: samplePrices[plan] })),
    purchase: (plan) => report({ method: 'POST', url: '/billing/purchase', data: { plan } }),
    restore: () => report({ url: '/billing/entitlement' }),
    /** The device's copy, or null before the first contact. */
    getEntitlement: async () => (await storage.read([STORAGE_KEY]))[0] ?? null,
    openManagement: () => Linking.openURL(isApple() ? APP_STORE : PLAY_STORE),
    startTrial: () => report({ method: 'POST', url: '/billing/trial', data: {} }),
  };
}
