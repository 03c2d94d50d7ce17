import { type ReactElement, useEffect } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { flushSyncQueue, useSyncQueue } from '@/lib/sync/syncQueue';
import { formatCount } from '@/lib/text/formatCount';
import { signOut } from '@/modules/auth/data/session';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const unsyncedCount = useSyncQueue(({ entries }) => entries.length);
  useEffect(() => void flushSyncQueue(), []);

  return (
    <ConfirmSheet
      title="Sign out?"
      message="This clears your data from this phone. Everything that has synced stays in your account."
      confirmLabel={unsyncedCount > 0 ? 'Sign out anyway' : 'Sign out'}
      cancelLabel="Stay signed in"
      onConfirm={() => {
        onClose();
        void signOut();
      }}
      onCancel={onClose}
    >
      {unsyncedCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          message={`${formatCount(unsyncedCount, "change hasn't", "changes haven't")} synced yet and will be lost. Get online before you sign out.`}
        />
      )}
    </ConfirmSheet>
  );
}
