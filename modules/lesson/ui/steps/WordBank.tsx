import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/constants/theme';

import { TileFace, type TileState } from './TileFace';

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
  function getState(option: string): TileState {
    if (option === correctOption) return 'correct';
    if (option !== selectedOption) return 'idle';
    return correctOption === null ? 'selected' : 'incorrect';
  }

  return (
    <View role="radiogroup" aria-label="Word bank" style={styles.bank}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === selectedOption}
          onPress={() => onPress(option)}
          style={styles.option}
        >
          <TileFace word={option} state={getState(option)} style={styles.face} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bank: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  face: { minHeight: sizes.button },
});
