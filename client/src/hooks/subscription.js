import { useStore } from 'zustand';
import { entitlementState, trialEndMs } from '../../../core/entitlement.js';
import { useClock } from '../store/clock';
import { subscriptionOf } from '../store/entitlement';
import { useAccount, useRecords } from './account';

/** The entitlement as it stands by the server's clock. `state` is null while it is unknown. */
export function useSubscription() {
  'use no memo'; // It reads the clock, which the compiler would take for a constant.
  const account = useAccount();
  const subscription = subscriptionOf(account);
  const { entitlement, plans, failure } = useStore(subscription.store);
  // Worked out again as time passes, and when a sync corrects the clock.
  useClock((clock) => clock.time);
  useRecords(({ manifest }) => manifest.clockOffsetMs);
  const now = account.replica.serverNow();
  const state =
    entitlement && (entitlement.state === 'expired' ? 'expired' : entitlementState(entitlement, now));
  const trialLeftMs = state === 'trial' ? trialEndMs(entitlement) - now : 0;
  return { ...subscription, entitlement, plans, failure, state, trialLeftMs };
}
