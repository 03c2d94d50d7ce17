import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/themedStyles';
import { radii } from '@/constants/theme';

const WHITE_MARK = require('@/assets/icons/notification.png');

export function AppIcon(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Image source={WHITE_MARK} accessibilityLabel="" style={styles.mark} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { padding: 5, borderRadius: radii.tile - 2, backgroundColor: colors.heroStart },
  mark: { width: 26, height: 26 },
}));
