import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type Tone } from '@/constants/theme';
import { describeError, NetworkError } from '@/lib/api/errors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';
import { useColors } from './themedStyles';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

/** An inline, announced message. `children` is an optional action at its end. */
export function Notice({
  message,
  tone = 'info',
  icon = 'information-circle',
  children,
}: PropsWithChildren<NoticeProps>): ReactElement {
  const backgroundColor = useColors()[`${tone}Tint`];
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={20} color={tone} />
      <AppText color={tone} style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

interface ErrorNoticeProps {
  error: unknown;
  onRetry?: () => void;
}

/** The inline message for a failed request. */
export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement {
  const isOffline = error instanceof NetworkError;
  const tone = isOffline ? 'warning' : 'danger';
  return (
    <Notice
      tone={tone}
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      message={describeError(error)}
    >
      {onRetry && <TextButton label="Retry" color={tone} onPress={() => onRetry()} />}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
