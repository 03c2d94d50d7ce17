import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import type { Interest } from '@/lib/api/schema';
import { playSelectionHaptic } from '@/lib/feedback/haptics';

import { INTEREST_OPTIONS, INTERESTS } from '../../logic/profileOptions';
import { toggleValue } from '../../logic/selection';
import { OptionBadge } from './OptionBadge';
import type { PickerProps } from './PickerProps';

const LARGE_FONT_SCALE = 1.3;

export function InterestPicker({ value, onChange }: PickerProps<Interest[]>): ReactElement {
  const styles = useStyles();
  const flexBasis = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? '45%' : '30%';
  return (
    <View role="group" aria-label="Interests" style={styles.grid}>
      {INTERESTS.map((interest) => {
        const { label, icon, tone } = INTEREST_OPTIONS[interest];
        const isSelected = value.includes(interest);
        return (
          <Touchable
            key={interest}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(toggleValue(value, interest));
            }}
            style={[styles.tile, { flexBasis }, isSelected && styles.selectedTile]}
          >
            <OptionBadge icon={icon} tone={tone} isSelected={isSelected} />
            <AppText variant="label" color={isSelected ? 'primary' : 'text'} isCentered>
              {label}
            </AppText>
            {isSelected && (
              <View style={styles.checkmark}>
                <Icon name="checkmark-circle" size={18} color="primary" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.button,
    borderWidth: 2,
    borderBottomWidth: sizes.buttonEdge,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.primaryTint },
  checkmark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
