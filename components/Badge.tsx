import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useColors } from './themedStyles';

interface BadgeProps {
  label: string;
  tone?: Tone | 'hero';
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactElement {
  const backgroundColor = useColors()[tone === 'hero' ? 'heroTile' : (`${tone}Tint` as const)];
  const color = tone === 'hero' ? 'onHero' : tone;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="captionBold" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
