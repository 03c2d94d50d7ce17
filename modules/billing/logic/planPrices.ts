import type { Plan } from '@/lib/services/Services';

const MONTHS_PER_PERIOD: Record<Plan['period'], number> = { month: 1, year: 12 };

export function getMonthlyPrice(plan: Plan): number {
  return plan.price / MONTHS_PER_PERIOD[plan.period];
}

/** Returns the saving against the highest monthly price in `plans`, rounded down so it never overstates. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number {
  const highestMonthlyPrice = Math.max(...plans.map(getMonthlyPrice));
  if (highestMonthlyPrice === 0) return 0;
  return Math.floor((1 - getMonthlyPrice(plan) / highestMonthlyPrice) * 100);
}

export function formatPrice(amount: number, currency: string): string {
  return amount.toLocaleString(undefined, { style: 'currency', currency });
}
