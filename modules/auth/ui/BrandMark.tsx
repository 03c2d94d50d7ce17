import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { createThemedStyles } from '@/components/themedStyles';
import { radii, spacing } from '@/constants/theme';

const WHITE_MARK = require('@/assets/icons/notification.png');

export function BrandMark(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.brand}>
      <View style={styles.tile}>
        <Image source={WHITE_MARK} accessibilityLabel="" style={styles.mark} />
      </View>
      <AppText variant="heading" color="primary" maxFontSizeMultiplier={1.3} isSpanish>
        Ojeada
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tile: { padding: 5, borderRadius: radii.tile - 2, backgroundColor: colors.heroStart },
  mark: { width: 26, height: 26 },
}));
