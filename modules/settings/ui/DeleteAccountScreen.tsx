import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListCard } from '@/components/ListCard';
import { ErrorNotice } from '@/components/Notice';
import { useDeleteAccount } from '@/modules/auth/data/account.mutations';
import { useIsPremium, useMe } from '@/modules/auth/data/learner';
import { openStoreSubscriptions, STORE_NAME } from '@/modules/billing/ui/openStoreSubscriptions';

import { SettingsPage } from './SettingsPage';
import { SettingsRow } from './SettingsRow';

export function DeleteAccountScreen(): ReactElement {
  const { email } = useMe();
  const isPremium = useIsPremium();
  const deleteAccount = useDeleteAccount();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  return (
    <SettingsPage
      title="Delete account"
      introduction={`This permanently deletes the account of ${email}.`}
      actions={
        <>
          {deleteAccount.error && <ErrorNotice error={deleteAccount.error} />}
          <Button
            label="Delete my account"
            variant="danger"
            isLoading={deleteAccount.isPending}
            onPress={() => setIsConfirmationOpen(true)}
          />
        </>
      }
    >
      {isPremium && (
        <ListCard>
          <SettingsRow
            icon="card"
            tone="warning"
            label="Cancel Premium first"
            detail={`Deleting your account doesn't stop a subscription in ${STORE_NAME}.`}
            onPress={openStoreSubscriptions}
          />
        </ListCard>
      )}
      <ListCard>
        <SettingsRow
          icon="lock-closed"
          tone="danger"
          label="Access ends now"
          detail="You're signed out on every phone."
        />
        <SettingsRow
          icon="trash"
          tone="danger"
          label="Everything is erased"
          detail="Your photos, lessons, words, messages and streak, within 30 days."
        />
        <SettingsRow
          icon="mail"
          tone="info"
          label="We confirm by email"
          detail="You can start afresh with the same address."
        />
      </ListCard>
      {isConfirmationOpen && (
        <ConfirmSheet
          title="Delete your account?"
          message="This can't be undone."
          confirmLabel="Delete for good"
          cancelLabel="Keep my account"
          onConfirm={() => {
            setIsConfirmationOpen(false);
            deleteAccount.mutate();
          }}
          onCancel={() => setIsConfirmationOpen(false)}
        />
      )}
    </SettingsPage>
  );
}
