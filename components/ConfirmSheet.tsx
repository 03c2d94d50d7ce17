import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirming?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. `children` appears above the buttons. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isConfirming,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<ConfirmSheetProps>): ReactElement {
  return (
    <Sheet label={title} onClose={onCancel}>
      <View style={styles.group}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
      </View>
      {children}
      <View style={styles.group}>
        <Button
          label={confirmLabel}
          variant="danger"
          isLoading={isConfirming}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
