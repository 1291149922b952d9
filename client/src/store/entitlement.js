import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { createBilling } from '../services/billing';
import { perAccount } from './per-account';

/** `entitlement` is null until it is known, and `failure` is why the last check of it failed. */
export const subscriptionOf = perAccount((account) => {
  const billing = createBilling(account);
  const store = createStore(() => ({ entitlement: null, plans: [], failure: null }));
  // One at a time, so that a slow check cannot undo a purchase.
  const inTurn = pLimit(1);

  const adopt = (ask) =>
    inTurn(async () => {
      const entitlement = await ask();
      store.setState({ entitlement, failure: null });
      return entitlement;
    });

  const check = (ask) =>
    adopt(async () => {
      store.setState({
        failure: null,
        entitlement: store.getState().entitlement ?? (await billing.getEntitlement()),
        plans: await billing.getPlans(),
      });
      return ask();
    }).catch((failure) => store.setState({ failure }));

  return {
    store,
    refresh: () => check(billing.restore),
    /** The server starts the trial only the first time. */
    openAgent: () => check(billing.startTrial),
    purchase: (plan) => adopt(() => billing.purchase(plan)),
    restore: () => adopt(billing.restore),
    openManagement: billing.openManagement,
  };
});
