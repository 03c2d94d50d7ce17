import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/themedStyles';
import { radii } from '@/constants/theme';

import type { Box } from '../logic/savedWord';
import { LAST_BOX } from '../logic/wordStatus';

const BAR_HEIGHTS = [8, 10, 12, 14, 16];
const BAR_WIDTH = 6;
const BAR_GAP = 3;

interface BoxMeterProps {
  box: Box;
  scale?: number;
}

/** Five rising bars, filled up to the word's box. */
export function BoxMeter({ box, scale = 1 }: BoxMeterProps): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={`Box ${box} of ${LAST_BOX}`}
      style={[styles.meter, { gap: BAR_GAP * scale }]}
    >
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={{
            width: BAR_WIDTH * scale,
            height: height * scale,
            borderRadius: radii.pill,
            backgroundColor: index < box ? colors.accent : colors.border,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'flex-end' },
});
