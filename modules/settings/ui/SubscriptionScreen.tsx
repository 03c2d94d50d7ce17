import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { useIsPremium } from '@/modules/auth/data/learner';
import { useCheckout } from '@/modules/billing/data/useCheckout';
import { BenefitList } from '@/modules/billing/ui/BenefitList';
import { openPaywall } from '@/modules/billing/ui/openPaywall';
import { openStoreSubscriptions, STORE_NAME } from '@/modules/billing/ui/openStoreSubscriptions';
import { RestoreButton } from '@/modules/billing/ui/RestoreButton';

import { FreeAllowance } from './FreeAllowance';
import { PlanCard } from './PlanCard';
import { SettingsPage } from './SettingsPage';
import { SettingsSection } from './SettingsSection';

export function SubscriptionScreen(): ReactElement {
  return useIsPremium() ? <PremiumSubscription /> : <FreeSubscription />;
}

function PremiumSubscription(): ReactElement {
  return (
    <SettingsPage
      title="Subscription"
      actions={
        <Button
          label={`Manage in ${STORE_NAME}`}
          variant="secondary"
          icon="open-outline"
          onPress={openStoreSubscriptions}
        />
      }
    >
      <PlanCard />
      <SettingsSection title="Included">
        <Card>
          <BenefitList />
        </Card>
      </SettingsSection>
      <AppText color="textMuted">
        If you subscribed in {STORE_NAME}, change or cancel your plan there. Premium then lasts
        until the date above, and you keep all your words and lessons.
      </AppText>
    </SettingsPage>
  );
}

function FreeSubscription(): ReactElement {
  const checkout = useCheckout();
  return (
    <SettingsPage
      title="Subscription"
      actions={
        <>
          {checkout.problem && <Notice {...checkout.problem} />}
          <Button
            label="See Premium plans"
            variant="premium"
            icon="sparkles"
            onPress={() => openPaywall('upgrade')}
          />
          <RestoreButton checkout={checkout} />
        </>
      }
    >
      <PlanCard />
      <FreeAllowance />
    </SettingsPage>
  );
}
