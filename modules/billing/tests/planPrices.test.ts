import type { Plan } from '@/lib/services/Services';

import { formatPrice, getSavingPercent } from '../logic/planPrices';

const yearly: Plan = { id: 'yearly', period: 'year', price: 59.99, currency: 'USD' };
const monthly: Plan = { id: 'monthly', period: 'month', price: 9.99, currency: 'USD' };

it('rounds a saving of 49.96% down to 49', () => {
  expect(getSavingPercent(yearly, [yearly, monthly])).toBe(49);
});

it('reports no saving for the plan with the highest monthly price', () => {
  expect(getSavingPercent(monthly, [yearly, monthly])).toBe(0);
});

it('reports no saving when every plan is free', () => {
  const freePlan = { ...yearly, price: 0 };

  expect(getSavingPercent(freePlan, [freePlan])).toBe(0);
});

it('formats a currency that has no minor unit without decimals', () => {
  expect(formatPrice(741.67, 'JPY')).toMatch(/742/);
});
