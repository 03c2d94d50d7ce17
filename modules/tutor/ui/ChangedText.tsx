import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/AppText';
import { createThemedStyles } from '@/components/themedStyles';
import { fonts, typography } from '@/constants/theme';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

import { buildCorrectionSegments } from '../logic/textChanges';

interface ChangedTextProps {
  original: string;
  text: string;
  source?: WordSource;
  /** `correction` strikes out removed words and highlights added ones; `suggestion` bolds those. */
  appearance: 'correction' | 'suggestion';
}

/** Tappable Spanish `text`, with its differences from `original` marked. */
export function ChangedText({
  original,
  text,
  source,
  appearance,
}: ChangedTextProps): ReactElement {
  const styles = useStyles();
  const isCorrection = appearance === 'correction';
  const segments = buildCorrectionSegments(original, text).filter(
    ({ kind }) => isCorrection || kind !== 'removed',
  );
  const addedStyle = isCorrection ? styles.added : styles.suggested;

  return (
    <AppText isSpanish variant="reading" style={isCorrection && styles.correction}>
      {segments.map((segment, index) =>
        segment.kind === 'removed' ? (
          <Fragment key={index}>
            {/\S$/.test(segments[index - 1]?.text ?? '') && ' '}
            <Text testID="removed-words" style={styles.removed}>
              {segment.text}
            </Text>{' '}
          </Fragment>
        ) : (
          <Text
            key={index}
            testID={`${segment.kind}-words`}
            style={segment.kind === 'added' && addedStyle}
          >
            <SpanishText isInline text={segment.text} source={source} sentence={segment.sentence} />
          </Text>
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  correction: { fontFamily: fonts.bold, fontSize: typography.heading.fontSize, lineHeight: 32 },
  removed: { color: colors.danger, textDecorationLine: 'line-through' },
  added: {
    fontFamily: fonts.heavy,
    color: colors.primary,
    backgroundColor: colors.highlight,
    textDecorationLine: 'underline',
  },
  suggested: { fontFamily: fonts.heavy },
}));
