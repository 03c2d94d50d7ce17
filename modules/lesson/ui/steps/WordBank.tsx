import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';

import { TileFace, type TileState } from './TileFace';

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
        style={styles.option}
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
  option: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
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
