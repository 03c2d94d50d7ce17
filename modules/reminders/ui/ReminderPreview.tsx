import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { REMINDER_MESSAGES } from '@/constants/reminderMessages';
import { shadows, spacing } from '@/constants/theme';
import { AppIcon } from '@/modules/auth/ui/AppIcon';

/** A picture of the first reminder, as it will arrive at `timeText`. */
export function ReminderPreview({ timeText }: { timeText: string }): ReactElement {
  const [{ title, body }] = REMINDER_MESSAGES;
  return (
    <Card aria-hidden style={styles.card}>
      <AppIcon />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="label" style={styles.text}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {timeText}
          </AppText>
        </View>
        <AppText variant="caption" color="textMuted">
          {body}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.sm,
    padding: spacing.md,
    boxShadow: shadows.card,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
});
