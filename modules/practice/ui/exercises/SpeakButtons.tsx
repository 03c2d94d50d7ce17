import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { SpeakButton } from '@/modules/vocabulary/ui/SpeakButton';

/** The normal and the slow play button, centred. */
export function SpeakButtons({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <SpeakButton text={text} variant="solid" />
      <SpeakButton text={text} isSlow />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
