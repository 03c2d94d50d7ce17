import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import type { Plan } from '@/lib/services/Services';

import { formatPrice, getMonthlyPrice } from '../logic/planPrices';

const PLAN_NAMES: Record<Plan['period'], string> = { year: 'Yearly', month: 'Monthly' };

interface PlanOptionProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? 'premium' : 'textMuted'}
      />
      <View style={styles.text}>
        <AppText variant="row">{PLAN_NAMES[plan.period]}</AppText>
        {plan.period === 'year' && (
          <AppText variant="caption" color="textMuted">
            {formatPrice(getMonthlyPrice(plan), plan.currency)} a month
          </AppText>
        )}
      </View>
      <AppText variant="row">{formatPrice(plan.price, plan.currency)}</AppText>
      {savingPercent > 0 && (
        <View style={styles.saving}>
          <AppText variant="captionBold" color="surface" maxFontSizeMultiplier={1.2}>
            Save {savingPercent}%
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 2,
    borderBottomWidth: sizes.buttonEdge,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.premium, backgroundColor: colors.premiumTint },
  text: { flex: 1 },
  saving: {
    position: 'absolute',
    top: -spacing.md,
    right: spacing.md,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.premium,
  },
}));
