import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { spacing } from '@/constants/theme';
import type { GrammarTip } from '@/lib/api/schema';

export function GrammarTipCard({ tip }: { tip: GrammarTip }): ReactElement {
  return (
    <Card style={styles.card}>
      <Icon name="bulb" color="flame" />
      <View style={styles.text}>
        <AppText variant="row">{tip.title}</AppText>
        <AppText color="textMuted">{tip.text}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
});
