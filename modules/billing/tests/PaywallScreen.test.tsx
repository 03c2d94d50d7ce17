import { screen, userEvent } from '@testing-library/react-native';

import { deviceBilling } from '@/lib/services/billing';
import { buildMe } from '@/tests/factories/me';
import { renderWithProviders } from '@/tests/utils/renderWithProviders';

import { PaywallScreen } from '../ui/PaywallScreen';

jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  useLocalSearchParams: () => ({ reason: 'unknown' }),
}));

const monthlyPlan = { id: 'monthly', period: 'month', price: 9.99, currency: 'USD' } as const;

it('shows "Plans unavailable" with the release build\'s store', async () => {
  renderWithProviders(<PaywallScreen />, { services: { billing: deviceBilling } });

  expect(await screen.findByText('Plans unavailable', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

it('shows no message when the learner cancels in the store', async () => {
  const purchase = jest.fn().mockResolvedValue({ status: 'cancelled' });
  const billing = { ...deviceBilling, getPlans: async () => [monthlyPlan], purchase };
  renderWithProviders(<PaywallScreen />, { services: { billing } });

  await userEvent.press(await screen.findByRole('button', { name: 'Continue' }));

  expect(purchase).toHaveBeenCalledWith('monthly');
  expect(screen.queryByText(/The store/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

it('sells nothing to a premium learner', async () => {
  const me = buildMe({ entitlement: { tier: 'premium', expiresAt: '2099-01-01T00:00:00Z' } });
  const billing = { ...deviceBilling, getPlans: () => new Promise<never>(() => undefined) };
  renderWithProviders(<PaywallScreen />, { me, services: { billing } });

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});
