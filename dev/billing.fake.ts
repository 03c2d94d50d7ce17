import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Billing, Plan } from '@/lib/services/Services';

import { recordFakeCall } from './callLog';
import { useDevSwitches } from './devSwitches';
import { DEVICE_RECEIPT_KEY, STORE_RECEIPT_KEY } from './receiptKeys';

const PLANS: Plan[] = [
  { id: 'yearly', period: 'year', price: 59.99, currency: 'USD' },
  { id: 'monthly', period: 'month', price: 9.99, currency: 'USD' },
];

const TIMEOUT_MS = 3000;

function assertStoreIsReachable(): void {
  if (useDevSwitches.getState().billing === 'unreachable') {
    throw new Error('The fake store is unreachable: the billing switch is "unreachable"');
  }
}

/** Resolves at once, or rejects after `TIMEOUT_MS` if the billing switch is "timeout". */
async function waitForStore(): Promise<void> {
  assertStoreIsReachable();
  if (useDevSwitches.getState().billing !== 'timeout') return;
  await new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS));
  throw new Error(`The fake store timed out after ${TIMEOUT_MS} ms`);
}

export const fakeBilling: Billing = {
  async getPlans() {
    assertStoreIsReachable();
    return PLANS;
  },

  async purchase(planId) {
    recordFakeCall('billing.purchase', { planId });
    await waitForStore();
    if (useDevSwitches.getState().billing === 'refuse') return { status: 'refused' };
    const receipt = `fake:${planId}:${randomUUID()}`;
    await AsyncStorage.setItem(STORE_RECEIPT_KEY, receipt);
    await AsyncStorage.setItem(DEVICE_RECEIPT_KEY, receipt);
    return { status: 'purchased', receipt };
  },

  async restore() {
    recordFakeCall('billing.restore');
    await waitForStore();
    const receipt = await AsyncStorage.getItem(STORE_RECEIPT_KEY);
    if (receipt) await AsyncStorage.setItem(DEVICE_RECEIPT_KEY, receipt);
    return receipt;
  },

  async getEntitlement() {
    assertStoreIsReachable();
    return AsyncStorage.getItem(DEVICE_RECEIPT_KEY);
  },
};
