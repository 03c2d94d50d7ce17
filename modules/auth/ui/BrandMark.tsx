import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/constants/theme';

import { AppIcon } from './AppIcon';

export function BrandMark(): ReactElement {
  return (
    <View style={styles.brand}>
      <AppIcon />
      <AppText variant="heading" color="primary" maxFontSizeMultiplier={1.3} isSpanish>
        Ojeada
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
