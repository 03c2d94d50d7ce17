import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { useColors } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, sizes } from '@/constants/theme';

import type { Dictation } from '../data/useDictation';

const HOLD_DELAY_MS = 180;
const PULSE_DURATION_MS = 1100;
/** How far the finger may drift from the button before the hold ends. */
const HOLD_RETENTION_DISTANCE = 200;

interface MicrophoneButtonProps {
  dictation: Dictation;
  isDisabled: boolean;
}

/** Records while held. A tap toggles recording, for learners who cannot hold. */
export function MicrophoneButton({ dictation, isDisabled }: MicrophoneButtonProps): ReactElement {
  const { isRecording, start, stop } = dictation;
  const backgroundColor = useColors()[isRecording ? 'danger' : 'primary'];
  const isHeld = useRef(false);

  return (
    <Touchable
      aria-label={isRecording ? 'Stop recording' : 'Hold to speak'}
      disabled={isDisabled}
      delayLongPress={HOLD_DELAY_MS}
      pressRetentionOffset={HOLD_RETENTION_DISTANCE}
      onPress={isRecording ? stop : start}
      onLongPress={() => {
        isHeld.current = true;
        start();
      }}
      onPressOut={() => {
        if (isHeld.current) stop();
        isHeld.current = false;
      }}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      {isRecording && <Pulse color={backgroundColor} />}
      <Icon name={isRecording ? 'stop' : 'mic'} size={24} color="onPrimary" />
    </Touchable>
  );
}

function Pulse({ color }: { color: string }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.4 * (1 - progress.get()),
    transform: [{ scale: 1 + 0.6 * progress.get() }],
  }));
  return <Animated.View style={[styles.pulse, { backgroundColor: color }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  button: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
  pulse: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, pointerEvents: 'none' },
});
