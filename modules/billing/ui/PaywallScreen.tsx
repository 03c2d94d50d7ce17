import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/constants/theme';
import { goBack } from '@/lib/navigation/goBack';
import { useIsOnline } from '@/lib/network/connectivity';
import type { Plan } from '@/lib/services/Services';
import { useIsPremium } from '@/modules/auth/data/learner';
import { refreshMe } from '@/modules/auth/data/me.queries';

import { type Checkout, useCheckout } from '../data/useCheckout';
import { usePlans } from '../data/usePlans';
import { PAYWALL_COPY } from '../logic/paywallCopy';
import { paywallReasonSchema } from '../logic/paywallReason';
import { formatPrice } from '../logic/planPrices';
import { BenefitList } from './BenefitList';
import { PaywallFrame } from './PaywallFrame';
import { PlanPicker } from './PlanPicker';
import { RestoreButton } from './RestoreButton';
import { useSafeAreaHeight } from './useSafeAreaHeight';

/** On a shorter safe area, plans below the benefits would be out of view. */
const MIN_HEIGHT_FOR_BENEFITS_FIRST = 640;

export function PaywallScreen(): ReactElement {
  const reason = paywallReasonSchema.parse(useLocalSearchParams().reason);
  const isPremium = useIsPremium();
  const checkout = useCheckout(goBack);
  const { data: plans = [], isPending, isFetching, refetch } = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState<string | null>(null);
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const showsPlansFirst = useSafeAreaHeight() < MIN_HEIGHT_FOR_BENEFITS_FIRST;

  // The cached tier may predate a purchase on another phone, or a cancellation.
  useEffect(() => void refreshMe(), []);

  if (isPremium) {
    return (
      <PaywallFrame
        title="You have Premium"
        message="Everything is unlocked. ¡A disfrutar!"
        actions={<Button label="Done" variant="premium" onPress={goBack} />}
      >
        <BenefitList />
      </PaywallFrame>
    );
  }

  return (
    <PaywallFrame
      {...PAYWALL_COPY[reason]}
      actions={
        <>
          {checkout.problem && <Notice {...checkout.problem} />}
          {selectedPlan ? (
            <PurchaseButton plan={selectedPlan} checkout={checkout} />
          ) : (
            <Button
              label={isFetching ? 'Loading plans' : 'Try again'}
              variant="premium"
              isLoading={isFetching}
              onPress={() => void refetch()}
            />
          )}
          <RestoreButton checkout={checkout} />
        </>
      }
    >
      {!showsPlansFirst && <BenefitList />}
      {isPending && <Skeleton heights={[70, 60]} />}
      {!isPending && !selectedPlan && <PlansUnavailable />}
      {selectedPlan && (
        <PlanPicker
          plans={plans}
          value={selectedPlan.id}
          isDisabled={checkout.isBusy}
          onChange={setSelectedPlanId}
        />
      )}
      {showsPlansFirst && <BenefitList />}
    </PaywallFrame>
  );
}

function PurchaseButton({ plan, checkout }: { plan: Plan; checkout: Checkout }): ReactElement {
  const isOnline = useIsOnline();
  if (checkout.isUnconfirmed) {
    return <Button label="Confirm now" variant="premium" onPress={checkout.retryConfirmation} />;
  }
  return (
    <>
      {isOnline ? (
        <AppText variant="caption" color="textMuted" isCentered>
          {formatPrice(plan.price, plan.currency)} a {plan.period}. Renews until you cancel.
        </AppText>
      ) : (
        <Notice tone="warning" icon="cloud-offline" message="You're offline. Connect to upgrade." />
      )}
      <Button
        label="Continue"
        variant="premium"
        isDisabled={!isOnline}
        isLoading={checkout.isBusy}
        onPress={() => void checkout.purchase(plan.id)}
      />
    </>
  );
}

function PlansUnavailable(): ReactElement {
  return (
    <Card role="alert" style={styles.unavailable}>
      <IconTile icon="storefront" tone="warning" />
      <View style={styles.unavailableText}>
        <AppText variant="row">Plans unavailable</AppText>
        <AppText variant="caption" color="textMuted">
          We can&apos;t reach the store right now. Your free plan works as usual.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  unavailable: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  unavailableText: { flex: 1 },
});
