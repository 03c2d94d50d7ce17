import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { TextField } from '@/components/TextField';
import { spacing } from '@/constants/theme';

import type { Dictation } from '../data/useDictation';
import { appendText, expandStarter, MAX_LEARNER_TEXT_LENGTH } from '../logic/learnerText';
import { MicrophoneButton } from './MicrophoneButton';
import { RecordingStatus } from './RecordingStatus';

const INPUT_PADDING = 26;
const LINE_HEIGHT = 24;
const MAX_LINE_COUNT = 4;

interface DictationFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  dictation: Dictation;
  /** The first words of possible answers. Shown while the field is empty. */
  starters: readonly string[];
  /** Ignores edits but keeps the focus, so that the keyboard stays up. */
  isLocked: boolean;
  minLineCount: number;
  trailing?: ReactNode;
}

/** A Spanish text box with sentence starters and, where available, a microphone. */
export function DictationField({
  label,
  placeholder,
  value,
  onChangeText,
  dictation,
  starters,
  isLocked,
  minLineCount,
  trailing,
}: DictationFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const showsStarters = starters.length > 0 && value === '' && !isLocked && !dictation.isRecording;

  function insertStarter(starter: string): void {
    onChangeText(appendText(value, expandStarter(starter)));
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      {dictation.isRecording && <RecordingStatus />}
      {showsStarters && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          style={styles.starterScroll}
          contentContainerStyle={styles.starters}
        >
          {starters.map((starter) => (
            <Chip key={starter} label={starter} isSpanish onPress={() => insertStarter(starter)} />
          ))}
        </ScrollView>
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            ref={inputRef}
            label={label}
            hidesLabel
            placeholder={placeholder}
            value={value}
            onChangeText={(text) => {
              if (!isLocked && !dictation.isRecording) onChangeText(text);
            }}
            multiline
            numberOfLines={value === '' ? minLineCount : undefined}
            maxLength={MAX_LEARNER_TEXT_LENGTH}
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            accessibilityLanguage="es"
            trailing={trailing}
            style={{
              minHeight: INPUT_PADDING + LINE_HEIGHT * minLineCount,
              maxHeight: INPUT_PADDING + LINE_HEIGHT * MAX_LINE_COUNT,
            }}
          />
        </View>
        {dictation.isAvailable && (
          <MicrophoneButton dictation={dictation} isPrimary={value === ''} isDisabled={isLocked} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  starterScroll: { flexGrow: 0, marginHorizontal: -spacing.screen },
  starters: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
});
