import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { createThemedStyles, useColors } from '@/components/themedStyles';
import { radii, shadows } from '@/constants/theme';
import type { TopicSummary } from '@/lib/api/schema';

import { TilePattern } from './TilePattern';

const EMBLEM_SIZE = 56;

interface TopicCoverProps {
  topic: Pick<TopicSummary, 'id' | 'title' | 'status' | 'photo'>;
  /** Must give the cover a size. */
  style: StyleProp<ViewStyle>;
}

/** A built-in topic's photo, or a custom topic's tiles with its initial or its status. */
export function TopicCover({ topic, style }: TopicCoverProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.cover, style]}>
      {topic.photo ? (
        <>
          <Icon name="image-outline" size={28} color="textMuted" />
          <PhotoImage photo={topic.photo} isThumbnail style={StyleSheet.absoluteFill} />
        </>
      ) : (
        <>
          <TilePattern uuid={topic.id} />
          <View style={styles.emblem}>
            <Emblem topic={topic} />
          </View>
        </>
      )}
    </View>
  );
}

function Emblem({ topic }: Pick<TopicCoverProps, 'topic'>): ReactElement {
  const colors = useColors();
  if (topic.status === 'generating') return <ActivityIndicator color={colors.primary} />;
  if (topic.status === 'failed') return <Icon name="alert-circle" size={30} color="danger" />;
  const initial = /[\p{L}\p{N}]/u.exec(topic.title)?.[0];
  if (!initial) return <Icon name="sparkles" size={26} color="premium" />;
  return (
    <AppText variant="title" allowFontScaling={false}>
      {initial.toUpperCase()}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
