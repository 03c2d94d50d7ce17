import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';

import { TileFace, type TileState } from './TileFace';

/** The most letters that fit one of two columns on a 320-point screen, at the default text size. */
const MAX_COLUMN_LETTER_COUNT = 11;
const GRADE_ICONS = {
  correct: { name: 'checkmark-circle', color: 'primary' },
  incorrect: { name: 'close-circle', color: 'danger' },
} as const;

interface WordBankProps {
  options: readonly string[];
  selectedOption: string;
  /** Null until the answer is checked. */
  correctOption: string | null;
  onPress: (option: string) => void;
}

export function WordBank({
  options,
  selectedOption,
  correctOption,
  onPress,
}: WordBankProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const fitsTwoColumns = options.every(
    ({ length }) => length * fontScale <= MAX_COLUMN_LETTER_COUNT,
  );

  function getState(option: string): TileState {
    if (option === correctOption) return 'correct';
    if (option !== selectedOption) return 'idle';
    return correctOption === null ? 'selected' : 'incorrect';
  }

  function renderOption(option: string): ReactElement {
    const state = getState(option);
    const isGraded = state === 'correct' || state === 'incorrect';
    return (
      <Touchable
        key={option}
        role="radio"
        aria-label={isGraded ? `${option}, ${state}` : option}
        aria-checked={option === selectedOption}
        accessibilityLanguage="es"
        onPress={() => onPress(option)}
        style={fitsTwoColumns ? styles.halfRow : styles.fullRow}
      >
        <TileFace word={option} state={state} style={styles.face} />
        {isGraded && (
          <View style={styles.gradeIcon}>
            <Icon {...GRADE_ICONS[state]} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Word bank" style={styles.bank}>
      {options.map(renderOption)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bank: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  halfRow: { flexGrow: 1, flexBasis: '40%' },
  fullRow: { width: '100%' },
  face: { minHeight: sizes.button },
  // On the corner, so that grading does not change the width that the word has.
  gradeIcon: {
    position: 'absolute',
    top: -spacing.xs - 2,
    right: -spacing.xs - 2,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
