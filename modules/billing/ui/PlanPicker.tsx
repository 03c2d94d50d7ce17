import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/lib/feedback/haptics';
import type { Plan } from '@/lib/services/Services';

import { getSavingPercent } from '../logic/planPrices';
import { PlanOption } from './PlanOption';

interface PlanPickerProps {
  plans: Plan[];
  /** The selected plan's id. */
  value: string;
  isDisabled: boolean;
  onChange: (planId: string) => void;
}

export function PlanPicker({ plans, value, isDisabled, onChange }: PlanPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Plans" style={styles.list}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={getSavingPercent(plan, plans)}
          isSelected={plan.id === value}
          isDisabled={isDisabled}
          onPress={() => {
            playSelectionHaptic();
            onChange(plan.id);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
