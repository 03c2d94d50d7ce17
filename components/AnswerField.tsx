import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { fonts, radii, sizes, spacing, typography } from '@/constants/theme';
import { playSelectionHaptic } from '@/lib/feedback/haptics';

import { AppText } from './AppText';
import { TextField } from './TextField';
import { createThemedStyles } from './themedStyles';
import { Touchable } from './Touchable';

const ACCENTED_LETTERS = ['á', 'é', 'í', 'ó', 'ú', 'ü', 'ñ'];
const MAX_ANSWER_LENGTH = 120;

interface AnswerFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  onSubmit: () => void;
  /** Read by screen readers. */
  label?: string;
  placeholder?: string;
  error?: string;
  /** Ignores edits but keeps the focus, so that the keyboard stays up during feedback. */
  isLocked?: boolean;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

/** A field for a typed Spanish answer: no autocorrect, and a row of accent keys. */
export function AnswerField({
  value,
  onChangeText,
  onSubmit,
  label = 'Your answer',
  placeholder = 'Type in Spanish',
  error,
  isLocked = false,
  ref,
}: AnswerFieldProps): ReactElement {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);
  const selection = useRef({ start: Infinity, end: Infinity });

  function insertLetter(letter: string): void {
    const { start, end } = selection.current;
    playSelectionHaptic();
    const textBeforeCaret = value.slice(0, start) + letter;
    onChangeText(textBeforeCaret + value.slice(end));
    selection.current = { start: textBeforeCaret.length, end: textBeforeCaret.length };
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={inputRef}
        label={label}
        error={error}
        hidesLabel
        placeholder={placeholder}
        value={value}
        onChangeText={(text) => {
          if (!isLocked) onChangeText(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
        }}
        onSubmitEditing={onSubmit}
        submitBehavior="submit"
        blurOnSubmit={false}
        returnKeyType="done"
        maxLength={MAX_ANSWER_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        accessibilityLanguage="es"
        style={styles.input}
      />
      <View style={styles.keys}>
        {ACCENTED_LETTERS.map((letter) => (
          <Touchable
            key={letter}
            aria-label={`Insert ${letter}`}
            disabled={isLocked}
            hitSlop={spacing.xs}
            onPress={() => insertLetter(letter)}
            style={styles.key}
          >
            <AppText variant="row" maxFontSizeMultiplier={1.4}>
              {letter}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.md },
  input: { fontFamily: fonts.bold, fontSize: typography.heading.fontSize },
  keys: { flexDirection: 'row', gap: spacing.xs + 2 },
  key: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 2,
    borderBottomWidth: sizes.buttonEdge,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
