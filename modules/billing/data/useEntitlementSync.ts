import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/services/ServicesContext';
import { useIsPremium } from '@/modules/auth/data/learner';

import { redeemReceipt } from './redeemReceipt';

/**
 * While the learner is on the free tier, sends any receipt that the device holds: at start, on
 * reconnect and on return to the foreground. That delivers renewals, and purchases that never
 * reached the server. A failure is not shown, because the learner asked for nothing.
 */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  useQuery({
    queryKey: ['entitlement-sync'],
    async queryFn() {
      const receipt = await billing.getEntitlement();
      if (receipt) await redeemReceipt(receipt);
      return null;
    },
    enabled: !useIsPremium(),
    staleTime: 0,
    meta: { persistLimit: 0 },
  });
}
