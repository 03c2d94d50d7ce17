import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/constants/theme';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';
import { SpeakButton } from '@/modules/vocabulary/ui/SpeakButton';

import { useBubbleStyles } from './bubbleStyles';

interface TutorMessageProps {
  text: string;
  translation: string | null;
  source?: WordSource;
}

export function TutorMessage({ text, translation, source }: TutorMessageProps): ReactElement {
  const [showsTranslation, setShowsTranslation] = useState(false);
  return (
    <View style={[useBubbleStyles().tutor, styles.bubble]}>
      <SpanishText text={text} source={source} variant="reading" />
      {showsTranslation && (
        <AppText color="textMuted" style={styles.translation}>
          {translation}
        </AppText>
      )}
      <View style={styles.actions}>
        <SpeakButton text={text} variant="plain" size="small" />
        {translation !== null && (
          <IconButton
            icon="language"
            label={showsTranslation ? 'Hide translation' : 'Show translation'}
            variant="plain"
            onPress={() => setShowsTranslation(!showsTranslation)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { paddingBottom: 0 },
  translation: { marginTop: spacing.xs },
  actions: { flexDirection: 'row', marginLeft: -spacing.md, marginTop: -spacing.xs },
});
