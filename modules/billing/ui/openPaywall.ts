import { router } from 'expo-router';

import type { PaywallReason } from '../logic/paywallReason';

/** Opens the Paywall over the current screen, which it returns to after a purchase. */
export function openPaywall(reason: PaywallReason): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}
