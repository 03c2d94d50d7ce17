import { router } from 'expo-router';
import { memo, type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/theme';

import { formatHeadword, type SavedWord } from '../logic/savedWord';
import { formatDueDate, isDue, LAST_BOX } from '../logic/wordStatus';
import { BoxMeter } from './BoxMeter';
import { WordThumbnail } from './WordThumbnail';

const DELETE_ACTION_WIDTH = 120;
const DELETE_SWIPE_DISTANCE = 90;
const LONG_LEMMA_LENGTH = 13;

interface WordRowProps {
  word: SavedWord;
  today: Date;
  /** The rows together draw one card, whose corners belong to the first and last. */
  isFirst: boolean;
  isLast: boolean;
  onDelete: (word: SavedWord) => void;
}

/** A tap opens the word. A swipe to the left deletes it. */
export const WordRow = memo(function WordRow({
  word,
  today,
  isFirst,
  isLast,
  onDelete,
}: WordRowProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  const headword = formatHeadword(word);
  const dueLabel = formatDueDate(word, today);
  const isWordDue = isDue(word, today);

  function openWord(): void {
    if (!isSwiping.current) router.navigate({ pathname: '/word/[id]', params: { id: word.id } });
  }

  return (
    <View style={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}>
      <Swipeable
        ref={swipeable}
        rightThreshold={DELETE_SWIPE_DISTANCE}
        overshootRight={false}
        renderRightActions={() => <DeleteAction />}
        onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
        onSwipeableClose={() => (isSwiping.current = false)}
        onSwipeableOpen={() => {
          swipeable.current?.close();
          onDelete(word);
        }}
        childrenContainerStyle={styles.surface}
      >
        <Touchable
          aria-label={`${headword}, ${word.translation}, ${dueLabel}, box ${word.box} of ${LAST_BOX}`}
          accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={() => onDelete(word)}
          onPress={openWord}
          style={styles.row}
        >
          <WordThumbnail word={word} />
          <View style={styles.text}>
            <AppText
              variant={word.lemma.length > LONG_LEMMA_LENGTH ? 'label' : 'row'}
              isSpanish
              numberOfLines={2}
            >
              {headword}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {word.translation}
            </AppText>
          </View>
          <View style={styles.progress}>
            <BoxMeter box={word.box} />
            <AppText
              variant={isWordDue ? 'captionBold' : 'caption'}
              color={isWordDue ? 'warning' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {dueLabel}
            </AppText>
          </View>
        </Touchable>
      </Swipeable>
      {!isLast && <View style={styles.divider} />}
    </View>
  );
});

function DeleteAction(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.deleteAction}>
      <Icon name="trash" size={20} color="surface" />
      <AppText variant="label" color="surface" maxFontSizeMultiplier={1.2}>
        Delete
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    marginHorizontal: spacing.screen,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstFrame: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastFrame: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  surface: { backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
  progress: { alignItems: 'flex-end', gap: spacing.xs },
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.border },
  deleteAction: {
    width: DELETE_ACTION_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.danger,
  },
}));
