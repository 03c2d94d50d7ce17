import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { describeError, hasStatus } from '@/lib/api/errors';
import { useServices } from '@/lib/services/ServicesContext';

import { redeemReceipt } from './redeemReceipt';

export interface CheckoutProblem {
  tone: 'danger' | 'warning' | 'info';
  message: string;
}

const PROBLEMS = {
  refused: {
    tone: 'danger',
    message: "The store declined the payment. You haven't been charged.",
  },
  noAnswer: { tone: 'warning', message: "The store didn't answer. Please try again." },
  nothingToRestore: { tone: 'info', message: 'This store account has no active subscription.' },
  unconfirmed: {
    tone: 'warning',
    message: 'Your purchase is safe. Premium starts as soon as we can confirm it.',
  },
} satisfies Record<string, CheckoutProblem>;

export interface Checkout {
  isBusy: boolean;
  problem: CheckoutProblem | null;
  /** True while a receipt from the store has had no verdict from the server. */
  isUnconfirmed: boolean;
  purchase(planId: string): Promise<void>;
  restore(): Promise<void>;
  retryConfirmation(): void;
}

/** `onUnlocked` is called once the server has granted premium, if the caller is still mounted. */
export function useCheckout(onUnlocked?: () => void): Checkout {
  const { billing } = useServices();
  const [isWaitingForStore, setIsWaitingForStore] = useState(false);
  const [storeProblem, setStoreProblem] = useState<CheckoutProblem | null>(null);
  const redemption = useMutation({ mutationFn: redeemReceipt });

  function confirmReceipt(receipt: string): void {
    redemption.mutate(receipt, { onSuccess: () => onUnlocked?.() });
  }

  async function callStore(request: () => Promise<void>): Promise<void> {
    redemption.reset();
    setStoreProblem(null);
    setIsWaitingForStore(true);
    await request().catch(() => setStoreProblem(PROBLEMS.noAnswer));
    setIsWaitingForStore(false);
  }

  const redemptionProblem = redemption.error && describeRedemptionError(redemption.error);
  return {
    isBusy: isWaitingForStore || redemption.isPending,
    problem: storeProblem ?? redemptionProblem,
    isUnconfirmed: redemptionProblem === PROBLEMS.unconfirmed,
    purchase: (planId) =>
      callStore(async () => {
        const result = await billing.purchase(planId);
        if (result.status === 'purchased') confirmReceipt(result.receipt);
        if (result.status === 'refused') setStoreProblem(PROBLEMS.refused);
      }),
    restore: () =>
      callStore(async () => {
        const receipt = await billing.restore();
        if (receipt) confirmReceipt(receipt);
        else setStoreProblem(PROBLEMS.nothingToRestore);
      }),
    retryConfirmation() {
      if (redemption.variables) confirmReceipt(redemption.variables);
    },
  };
}

/** Only a 422 is the server's verdict on a receipt. After any other error it can be sent again. */
function describeRedemptionError(error: Error): CheckoutProblem {
  if (hasStatus(error, 422)) return { tone: 'danger', message: describeError(error) };
  return PROBLEMS.unconfirmed;
}
