import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/components/themedStyles';
import { radii, spacing } from '@/constants/theme';

const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Four corner brackets over a photo. */
export function Viewfinder(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.corner, corner]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { ...StyleSheet.absoluteFill, margin: spacing.lg, pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 32,
    height: 32,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.tile,
    borderColor: colors.photoLabel,
  },
}));
