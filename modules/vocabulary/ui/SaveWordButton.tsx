import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { createThemedStyles } from '@/components/themedStyles';
import { radii, sizes, spacing } from '@/constants/theme';
import { playOutcomeHaptic } from '@/lib/feedback/haptics';
import { useMe } from '@/modules/auth/data/learner';
import { openPaywall } from '@/modules/billing/ui/openPaywall';

import { useSavedWords } from '../data/useSavedWords';
import { useSaveWord } from '../data/useSaveWord';
import { findSavedWord, formatHeadword, isAtWordLimit } from '../logic/savedWord';
import type { SourceWord, WordSource } from '../logic/wordSource';
import { closeWordSheet } from './openWordSheet';
import { useWordDeletion } from './useWordDeletion';

interface SaveWordButtonProps {
  sense: SourceWord;
  source?: WordSource;
  /** `icon` is a bookmark that also removes a saved word; `button` is a full-width button. */
  variant?: 'icon' | 'button';
}

/** Saves a word, or opens the Paywall when the free plan's list is full. */
export function SaveWordButton({
  sense,
  source,
  variant = 'icon',
}: SaveWordButtonProps): ReactElement {
  const styles = useStyles();
  const { savedWordLimit } = useMe().quota;
  const { words = [] } = useSavedWords();
  const saveWord = useSaveWord();
  const { requestDeletion, confirmationSheet } = useWordDeletion();
  const savedWord = findSavedWord(words, sense);
  const headword = formatHeadword(sense);

  async function saveOrOpenPaywall(): Promise<void> {
    if ((await saveWord(sense, source)) === 'limit_reached') {
      closeWordSheet();
      openPaywall('words');
      return;
    }
    playOutcomeHaptic('correct');
    AccessibilityInfo.announceForAccessibility('Saved');
  }

  if (variant === 'icon') {
    return (
      <>
        <IconButton
          icon={savedWord ? 'bookmark' : 'bookmark-outline'}
          label={savedWord ? `Remove ${headword} from your words` : `Save ${headword}`}
          variant="plain"
          onPress={() => (savedWord ? requestDeletion(savedWord) : saveOrOpenPaywall())}
        />
        {confirmationSheet}
      </>
    );
  }

  if (savedWord) {
    return (
      <View style={styles.saved}>
        <Icon name="bookmark" size={20} color="primary" />
        <AppText variant="row" color="primary" style={styles.savedLabel}>
          {savedWord.translation === sense.translation
            ? 'Saved to your words'
            : `Saved as “${savedWord.translation}”`}
        </AppText>
      </View>
    );
  }

  const isAtLimit = isAtWordLimit(words.length, savedWordLimit);
  return (
    <View style={styles.action}>
      {isAtLimit && (
        <AppText variant="captionBold" color="premium" isCentered>
          Your {savedWordLimit} free words are saved. Premium has no limit.
        </AppText>
      )}
      <Button
        label="Save word"
        icon={isAtLimit ? 'sparkles' : 'bookmark-outline'}
        variant={isAtLimit ? 'premium' : 'primary'}
        onPress={saveOrOpenPaywall}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: { gap: spacing.sm },
  saved: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
  savedLabel: { flexShrink: 1 },
}));
