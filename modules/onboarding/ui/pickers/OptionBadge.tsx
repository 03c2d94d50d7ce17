import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { createThemedStyles } from '@/components/themedStyles';
import { radii, sizes } from '@/constants/theme';

type OptionBadgeProps = { isSelected: boolean } & ({ text: string } | { icon: IconName });

/** The circle at the start of an option. It fills when the option is selected. */
export function OptionBadge({ isSelected, ...content }: OptionBadgeProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textMuted';
  return (
    <View style={[styles.badge, isSelected && styles.selectedBadge]}>
      {'icon' in content ? (
        <Icon name={content.icon} color={color} />
      ) : (
        <AppText variant="label" color={color} maxFontSizeMultiplier={1.3}>
          {content.text}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedBadge: { backgroundColor: colors.primary },
}));
