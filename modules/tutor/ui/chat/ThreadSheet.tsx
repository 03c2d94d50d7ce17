import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ErrorNotice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';

import { useChatThreads } from '../../data/chat.queries';

interface ThreadSheetProps {
  onChoose: (threadId: string) => void;
  onClose: () => void;
}

export function ThreadSheet({ onChoose, onClose }: ThreadSheetProps): ReactElement {
  const { data: threads, error, refetch } = useChatThreads();
  return (
    <Sheet label="Past conversations" onClose={onClose}>
      <SectionHeader title="Past conversations" />
      {!threads &&
        (error ? <ErrorNotice error={error} onRetry={refetch} /> : <Skeleton heights={[60, 60]} />)}
      {threads?.length === 0 && (
        <AppText color="textMuted">
          Send your tutor a message, and the conversation will be kept here.
        </AppText>
      )}
      {threads && threads.length > 0 && (
        <ListCard>
          {threads.map(({ id, lessonId, title, updatedAt }) => (
            <Touchable key={id} onPress={() => onChoose(id)} style={styles.row}>
              <IconTile icon={lessonId ? 'camera' : 'chatbubble'} size={40} />
              <View style={styles.text}>
                <AppText variant="label" numberOfLines={1}>
                  {title}
                </AppText>
                <AppText variant="caption" color="textMuted">
                  {format(updatedAt, 'd MMM, HH:mm')}
                </AppText>
              </View>
            </Touchable>
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
