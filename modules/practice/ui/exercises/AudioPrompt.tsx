import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { createThemedStyles } from '@/components/themedStyles';
import { radii, spacing } from '@/constants/theme';
import { useSpeech } from '@/modules/vocabulary/data/useSpeech';
import { Ripple } from '@/modules/vocabulary/ui/Ripple';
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

  return (
    <View style={styles.row}>
      <View style={styles.side} />
      <View style={[styles.halo, { padding: buttonSize / 8 }]}>
        {isSpeaking && <Ripple />}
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
  halo: { borderRadius: radii.pill, backgroundColor: colors.highlight },
}));
