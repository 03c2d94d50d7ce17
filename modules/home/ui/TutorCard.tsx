import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { useMe } from '@/modules/auth/data/learner';
import { describeChatAllowance } from '@/modules/tutor/logic/chatHistory';

export function TutorCard(): ReactElement {
  const { remainingChatMessageCount } = useMe().quota;
  return (
    <Touchable onPress={() => router.navigate('/tutor')}>
      <Card style={styles.card}>
        <IconTile icon="chatbubbles" />
        <View style={styles.text}>
          <AppText variant="row">Talk to your tutor</AppText>
          <AppText variant="caption" color="textMuted">
            {describeChatAllowance(remainingChatMessageCount)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={20} color="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
