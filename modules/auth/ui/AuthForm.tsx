import type { PropsWithChildren, ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/constants/theme';

import { BrandMark } from './BrandMark';

interface AuthFormProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  isSubmitting: boolean;
  /** A failure that belongs to no single field. */
  error: Error | null;
  onSubmit: () => void;
}

/** The frame of the signed-out forms. `children` holds the fields. */
export function AuthForm({
  title,
  subtitle,
  submitLabel,
  isSubmitting,
  error,
  onSubmit,
  children,
}: PropsWithChildren<AuthFormProps>): ReactElement {
  return (
    <Screen
      hidesOfflineBanner
      header={<ScreenHeader trailing={<BrandMark />} />}
      footer={
        <Footer>
          {error && <ErrorNotice error={error} />}
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={() => {
              Keyboard.dismiss();
              onSubmit();
            }}
          />
        </Footer>
      }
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
  introduction: { gap: spacing.xs, paddingVertical: spacing.xs },
});
