import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';

import { PERMISSION_REFUSED_MESSAGE } from '../data/useReminderPermission';

export function PermissionNotice({ onAllow }: { onAllow: () => void }): ReactElement {
  return (
    <Notice tone="warning" icon="notifications-off" message={PERMISSION_REFUSED_MESSAGE}>
      <TextButton label="Allow" color="warning" onPress={onAllow} />
    </Notice>
  );
}
