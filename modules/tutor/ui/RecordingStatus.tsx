import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { sizes, spacing } from '@/constants/theme';

import { MAX_RECORDING_SECONDS } from '../data/useDictation';

/** Counts down the seconds that remain of a recording that started at mount. */
export function RecordingStatus(): ReactElement {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.row}>
      <Icon name="radio-button-on" size={16} color="danger" />
      <AppText variant="label" color="danger">
        Listening…
      </AppText>
      <View style={styles.bar}>
        <ProgressBar label="Recording time" progress={elapsedSeconds / MAX_RECORDING_SECONDS} />
      </View>
      <AppText variant="captionBold" color="textMuted" style={styles.time}>
        {Math.max(MAX_RECORDING_SECONDS - elapsedSeconds, 0)} s left
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  bar: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
