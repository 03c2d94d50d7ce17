import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

interface SettingsPageProps {
  title: string;
  introduction?: string;
  actions?: ReactNode;
}

/** The frame of the screens that open from Settings. */
export function SettingsPage({
  title,
  introduction,
  actions,
  children,
}: PropsWithChildren<SettingsPageProps>): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />} footer={actions && <Footer>{actions}</Footer>}>
      {introduction !== undefined && <AppText color="textMuted">{introduction}</AppText>}
      {children}
    </Screen>
  );
}
