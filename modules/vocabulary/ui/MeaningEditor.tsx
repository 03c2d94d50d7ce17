import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextButton } from '@/components/TextButton';
import { TextField } from '@/components/TextField';
import { spacing } from '@/constants/theme';

import { updateWordTranslation } from '../data/words.mutations';
import { formatHeadword, type SavedWord } from '../logic/savedWord';

const MAX_TRANSLATION_LENGTH = 300;

/** A word's meaning, and the sheet that edits it. Dismissing the sheet keeps the typed text. */
export function MeaningEditor({ word }: { word: SavedWord }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const text = draft ?? word.translation;

  function saveDraft(): void {
    const translation = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    if (translation === '') {
      setError('Type what this word means.');
      return;
    }
    if (translation !== word.translation) void updateWordTranslation(word.id, translation);
    setDraft(null);
    setIsEditing(false);
  }

  return (
    <View style={styles.row}>
      <AppText variant="reading" style={styles.meaning}>
        {word.translation}
      </AppText>
      <TextButton label="Edit" icon="pencil" onPress={() => setIsEditing(true)} />
      {isEditing && (
        <Sheet label="Edit meaning" onClose={() => setIsEditing(false)}>
          <AppText role="heading" variant="heading" isSpanish>
            {formatHeadword(word)}
          </AppText>
          <TextField
            label="Meaning"
            hint="Separate several meanings with commas."
            error={error}
            value={text}
            onChangeText={(changedText) => {
              setDraft(changedText);
              setError(undefined);
            }}
            onSubmitEditing={saveDraft}
            maxLength={MAX_TRANSLATION_LENGTH}
            autoFocus
            autoCapitalize="none"
            returnKeyType="done"
          />
          <Button label="Save meaning" onPress={saveDraft} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  meaning: { flex: 1 },
});
