import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durations, radii, spacing } from '@/constants/theme';
import { useIsOnline } from '@/lib/network/connectivity';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { createThemedStyles } from './themedStyles';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Animated.View role="alert" entering={FadeIn.duration(durations.normal)} style={styles.banner}>
      <Icon name="cloud-offline" size={16} color="warning" />
      <AppText variant="captionBold" color="warning" style={styles.message}>
        Offline. Your progress will sync later.
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.screen,
    marginTop: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.warningTint,
  },
  message: { flexShrink: 1 },
}));
