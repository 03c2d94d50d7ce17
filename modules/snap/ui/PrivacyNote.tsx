import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { spacing } from '@/constants/theme';

export function PrivacyNote(): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="shield-checkmark" size={15} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        Your photo is sent to the AI tutor.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
  },
  text: { flexShrink: 1 },
});
