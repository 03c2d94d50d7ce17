import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/AppText';
import { createThemedStyles } from '@/components/themedStyles';
import { fonts } from '@/constants/theme';
import type { GapItem } from '@/lib/api/schema';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

import { fillGap } from '../../logic/grading';

const BLANK = '________';

interface GapSentenceProps {
  item: GapItem;
  draft: string;
  /** Fills the gap once the answer is checked. */
  solution: string | null;
  source: WordSource;
}

export function GapSentence({ item, draft, solution, source }: GapSentenceProps): ReactElement {
  const styles = useStyles();
  // An unanswered sentence must not reach the Word sheet, where it would give the answer away.
  const sentence = solution === null ? '' : fillGap(item, solution);
  const partProps = { isInline: true, sentence, source };

  return (
    <AppText variant="exercise" isSpanish>
      <SpanishText {...partProps} text={item.before} />
      {solution === null ? (
        <Text style={draft ? styles.draft : styles.blank}>{draft || BLANK}</Text>
      ) : (
        <SpanishText {...partProps} text={solution} style={styles.solution} />
      )}
      <SpanishText {...partProps} text={item.after} />
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative spacing joins the underscores into one line.
  blank: { color: colors.primary, letterSpacing: -2 },
  draft: { color: colors.info, textDecorationLine: 'underline' },
  solution: { fontFamily: fonts.heavy, color: colors.primary, textDecorationLine: 'underline' },
}));
