import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface StateViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** An empty or failed state. `children` holds the buttons that say what to do next. */
export function StateView({
  icon,
  tone,
  title,
  message,
  children,
}: PropsWithChildren<StateViewProps>): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={88} />
      <View style={styles.group}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    paddingVertical: spacing.xl,
  },
  group: { width: '100%', maxWidth: 300, gap: spacing.sm },
});
