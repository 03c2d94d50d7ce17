import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Footer } from '@/components/Footer';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextButton } from '@/components/TextButton';
import { spacing } from '@/constants/theme';
import { signOut } from '@/modules/auth/data/session';

const STEP_COUNT = 5;

interface StepFrameProps {
  /** From 1. */
  stepNumber: number;
  title: string;
  subtitle: string;
  actions: ReactNode;
}

export function StepFrame({
  stepNumber,
  title,
  subtitle,
  actions,
  children,
}: PropsWithChildren<StepFrameProps>): ReactElement {
  const isFirstStep = stepNumber === 1;
  const signOutButton = (
    <TextButton label="Sign out" color="textMuted" onPress={() => void signOut()} />
  );
  return (
    <Screen
      hidesOfflineBanner
      header={
        <ScreenHeader
          leading={isFirstStep ? 'none' : 'back'}
          trailing={isFirstStep && signOutButton}
        >
          <ProgressBar
            progress={stepNumber / STEP_COUNT}
            segmentCount={STEP_COUNT}
            label={`Step ${stepNumber} of ${STEP_COUNT}`}
          />
        </ScreenHeader>
      }
      footer={<Footer>{actions}</Footer>}
    >
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textMuted">{subtitle}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
});
