import type { ReactElement } from 'react';

import { TextButton } from '@/components/TextButton';

import type { Checkout } from '../data/useCheckout';

export function RestoreButton({ checkout }: { checkout: Checkout }): ReactElement {
  return (
    <TextButton
      label="Restore purchases"
      color="textMuted"
      isDisabled={checkout.isBusy}
      onPress={() => void checkout.restore()}
    />
  );
}
