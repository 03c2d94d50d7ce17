import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionButton } from '@/components/OptionButton';
import { spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/lib/feedback/haptics';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  isSpanish?: boolean;
  isSelected: boolean;
}

interface OptionListProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
  isMultiple?: boolean;
  onPress: (value: Value) => void;
}

export function OptionList<Value extends string>({
  label,
  options,
  isMultiple = false,
  onPress,
}: OptionListProps<Value>): ReactElement {
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.list}>
      {options.map(({ value, isSelected, ...option }) => (
        <OptionButton
          key={value}
          {...option}
          role={isMultiple ? 'checkbox' : 'radio'}
          state={isSelected ? 'selected' : 'idle'}
          onPress={() => {
            playSelectionHaptic();
            onPress(value);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm + 2 },
});
