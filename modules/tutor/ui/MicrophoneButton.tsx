import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { useColors } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, sizes } from '@/constants/theme';
import { Ripple } from '@/modules/vocabulary/ui/Ripple';

import type { Dictation } from '../data/useDictation';

const HOLD_DELAY_MS = 180;
/** How far the finger may drift from the button before the hold ends. */
const HOLD_RETENTION_DISTANCE = 200;

const PALETTES = {
  primary: { background: 'primary', icon: 'onPrimary' },
  secondary: { background: 'primaryTint', icon: 'primary' },
  recording: { background: 'danger', icon: 'surface' },
} as const;

interface MicrophoneButtonProps {
  dictation: Dictation;
  /** False while another control, such as Send, is the primary action. */
  isPrimary: boolean;
  isDisabled: boolean;
}

/** Records while held. A tap toggles recording, for learners who cannot hold. */
export function MicrophoneButton({
  dictation,
  isPrimary,
  isDisabled,
}: MicrophoneButtonProps): ReactElement {
  const { isRecording, startRecording, stopRecording } = dictation;
  const idlePalette = isPrimary ? PALETTES.primary : PALETTES.secondary;
  const palette = isRecording ? PALETTES.recording : idlePalette;
  const backgroundColor = useColors()[palette.background];
  const isHeld = useRef(false);

  return (
    <Touchable
      aria-label={isRecording ? 'Stop recording' : 'Hold to speak'}
      disabled={isDisabled}
      delayLongPress={HOLD_DELAY_MS}
      pressRetentionOffset={HOLD_RETENTION_DISTANCE}
      onPress={isRecording ? stopRecording : startRecording}
      onLongPress={() => {
        isHeld.current = true;
        startRecording();
      }}
      onPressOut={() => {
        if (isHeld.current) stopRecording();
        isHeld.current = false;
      }}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      {isRecording && <Ripple color="danger" />}
      <Icon name={isRecording ? 'stop' : 'mic'} size={24} color={palette.icon} />
    </Touchable>
  );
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
});
