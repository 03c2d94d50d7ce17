import type { Billing } from './Services';

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new Error('The store is unreachable: this build has no billing library'));
}

/** The release build takes no billing library, so it reports the store as unreachable. */
export const deviceBilling: Billing = {
  getPlans: rejectAsUnreachable,
  purchase: rejectAsUnreachable,
  restore: rejectAsUnreachable,
  getEntitlement: rejectAsUnreachable,
};
