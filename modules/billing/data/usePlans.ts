import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Plan } from '@/lib/services/Services';
import { useServices } from '@/lib/services/ServicesContext';

/** The store's current plans. Prices are never shown from a cache. */
export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    gcTime: 0,
    meta: { persistLimit: 0 },
  });
}
