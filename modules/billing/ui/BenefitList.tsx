import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { spacing } from '@/constants/theme';

const BENEFITS: { icon: IconName; label: string }[] = [
  { icon: 'camera', label: 'Unlimited photo lessons' },
  { icon: 'albums', label: 'Unlimited words, every practice mode' },
  { icon: 'grid', label: 'All topics, and your own' },
  { icon: 'chatbubbles', label: 'Unlimited chat with your tutor' },
];

export function BenefitList(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, label }) => (
        <View key={label} style={styles.row}>
          <IconTile icon={icon} tone="premium" size={36} />
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
