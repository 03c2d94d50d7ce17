import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withRepeat, withTiming } from 'react-native-reanimated';

import { IconButton } from '@/components/IconButton';
import { createThemedStyles } from '@/components/themedStyles';
import { durations, radii, spacing } from '@/constants/theme';
import { useSpeech } from '@/modules/vocabulary/data/useSpeech';
import { SpeakButton } from '@/modules/vocabulary/ui/SpeakButton';

interface AudioPromptProps {
  text: string;
  buttonSize: number;
}

/** Plays `text` on mount, with buttons to replay it. No label contains `text`: it is the answer. */
export function AudioPrompt({ text, buttonSize }: AudioPromptProps): ReactElement {
  const styles = useStyles();
  const { speak, isSpeaking } = useSpeech();
  useEffect(() => {
    void speak(text);
  }, [speak, text]);

  const haloStyle = useAnimatedStyle(() => {
    const timing = { duration: durations.slow };
    const scale = isSpeaking
      ? withRepeat(withTiming(1.12, timing), -1, true)
      : withTiming(1, timing);
    return { transform: [{ scale }] };
  }, [isSpeaking]);

  return (
    <View style={styles.row}>
      <View style={styles.side} />
      <View style={{ padding: buttonSize / 8 }}>
        <Animated.View style={[styles.halo, haloStyle]} />
        <IconButton
          icon="volume-high"
          label="Play the word"
          variant="primary"
          size={buttonSize}
          onPress={() => void speak(text)}
        />
      </View>
      <View style={styles.side}>
        <SpeakButton text={text} label="Play the word slowly" isSlow />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  side: { flex: 1, alignItems: 'flex-start' },
  halo: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, backgroundColor: colors.highlight },
}));
