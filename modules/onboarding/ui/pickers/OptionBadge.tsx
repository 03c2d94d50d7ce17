import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useColors } from '@/components/themedStyles';
import { type ColorName, radii, sizes, type Tone } from '@/constants/theme';

type OptionBadgeProps = { isSelected: boolean; tone?: Tone } & (
  { text: string } | { icon: IconName }
);

/** The circle at the start of an option. It fills when the option is selected. */
export function OptionBadge({ isSelected, tone, ...content }: OptionBadgeProps): ReactElement {
  const { background, foreground } = getPalette(isSelected, tone);
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {'icon' in content ? (
        <Icon name={content.icon} color={foreground} />
      ) : (
        <AppText variant="label" color={foreground} maxFontSizeMultiplier={1.3}>
          {content.text}
        </AppText>
      )}
    </View>
  );
}

function getPalette(
  isSelected: boolean,
  tone?: Tone,
): Record<'background' | 'foreground', ColorName> {
  if (isSelected) return { background: 'primary', foreground: 'onPrimary' };
  if (tone) return { background: `${tone}Tint`, foreground: tone };
  return { background: 'surfaceMuted', foreground: 'textMuted' };
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
