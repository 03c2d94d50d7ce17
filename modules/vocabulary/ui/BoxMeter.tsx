import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/themedStyles';
import { radii } from '@/constants/theme';

import type { Box } from '../logic/savedWord';
import { LAST_BOX } from '../logic/wordStatus';

const BAR_HEIGHTS = [8, 10, 12, 14, 16];

/** Five rising bars, filled up to the word's box. */
export function BoxMeter({ box }: { box: Box }): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={`Box ${box} of ${LAST_BOX}`} style={styles.meter}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: index < box ? colors.accent : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 6, borderRadius: radii.pill },
});
