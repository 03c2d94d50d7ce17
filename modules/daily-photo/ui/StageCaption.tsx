import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { spacing } from '@/constants/theme';
import type { DailyPhotoDetail } from '@/lib/api/schema';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';

/** What the Explore and Find it stages have in common. */
export interface StageProps {
  dailyPhoto: DailyPhotoDetail;
  source: WordSource;
  header: ReactNode;
  /** Replaces the photo with a list of its objects, for screen readers and for small objects. */
  showsList: boolean;
  onToggleList: () => void;
  onContinue: () => void;
}

/** A line of text above the photo, with the button that switches to the list. */
export function StageCaption({
  showsList,
  onToggleList,
  children,
}: PropsWithChildren<Pick<StageProps, 'showsList' | 'onToggleList'>>): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>{children}</View>
      <IconButton
        icon={showsList ? 'image-outline' : 'list'}
        label={showsList ? 'Show the photo' : 'Show the objects as a list'}
        variant="tinted"
        onPress={onToggleList}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
